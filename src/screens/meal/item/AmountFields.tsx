import { useFormState } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '../../../components/ui/Banner';
import { Chip } from '../../../components/ui/Chip';
import { FieldError } from '../../../components/ui/FieldError';
import { FormTextField } from '../../../components/ui/FormTextField';
import { Text } from '../../../components/ui/Text';
import { getKcalHint } from '../../../domain/kcalHint';
import { NUTRIENTS, type Nutrients } from '../../../domain/nutrition';
import { useFormatters } from '../../../hooks/useFormatters';
import { strings } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import type { ItemFormTexts } from './itemFormSchema';
import type { ItemFormState } from './useItemForm';

const NUTRIENT_LABELS = { kcal: strings.common.kcal, ...strings.common.macros };
const NUTRIENT_PAIRS = [
  ['kcal', 'proteinG'],
  ['carbsG', 'fatG'],
] as const;
/** Below this width per pair, a four-digit value would be clipped, so the pairs stack. */
const MIN_PAIR_WIDTH = 160;

interface AmountFieldsProps {
  itemForm: ItemFormState;
}

export function AmountFields({ itemForm }: AmountFieldsProps) {
  const { control } = itemForm.form;
  const { errors } = useFormState({ control });
  const { fontScale } = useWindowDimensions();
  const { formatKcal, formatNumber } = useFormatters();
  const text = strings.meal.item;
  const hintKcal = getKcalHint(itemForm.amounts);
  const fieldProps = { control, isErrorTextHidden: true, style: styles.field };
  const numberProps = {
    ...fieldProps,
    inputMode: 'decimal',
    selectTextOnFocus: true,
  } as const;

  const renderErrors = (fields: readonly (keyof ItemFormTexts)[]) =>
    fields.map((field) => {
      const message = errors[field]?.message;
      return !!message && <FieldError key={field} message={message} />;
    });

  const renderNutrientField = (field: keyof Nutrients) => (
    <FormTextField
      key={field}
      {...numberProps}
      name={field}
      label={NUTRIENT_LABELS[field]}
      placeholder={field === 'kcal' ? undefined : '0'}
      onChangeText={(value) => itemForm.handleNutrientChange(field, value)}
    />
  );

  return (
    <>
      <View style={styles.pair}>
        <FormTextField
          {...fieldProps}
          name="portionText"
          label={text.portion}
          autoCapitalize="none"
          onChangeText={itemForm.handlePortionTextChange}
        />
        <FormTextField
          {...numberProps}
          name="grams"
          label={text.grams}
          onChangeText={itemForm.handleGramsChange}
        />
      </View>
      {renderErrors(['portionText', 'grams'])}
      {itemForm.scaleToPortion && (
        <Banner
          tone="info"
          message={text.portionHint}
          action={{ label: text.scaleToPortion, onPress: itemForm.scaleToPortion }}
        />
      )}
      <View style={styles.wrappingRow}>
        <Text variant="caption" color="textMuted" style={styles.grow}>
          {text.scale}
        </Text>
        {text.multipliers.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            onPress={() => itemForm.multiplyAmounts(value)}
          />
        ))}
      </View>
      <View style={styles.wrappingRow}>
        {NUTRIENT_PAIRS.map((fields) => (
          <View
            key={fields[0]}
            style={[styles.pair, styles.grow, { flexBasis: MIN_PAIR_WIDTH * fontScale }]}
          >
            {fields.map(renderNutrientField)}
          </View>
        ))}
      </View>
      {renderErrors(NUTRIENTS)}
      {hintKcal !== undefined && (
        <Banner
          message={text.kcalHint(formatKcal(hintKcal))}
          action={{
            label: text.useKcal(formatNumber(hintKcal)),
            onPress: () => itemForm.setKcal(hintKcal),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.sm },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  field: { flex: 1 },
  grow: { flexGrow: 1, flexShrink: 1 },
});
