import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NutritionSummary } from '../../components/nutrition/NutritionSummary';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/FieldError';
import { FormTextField } from '../../components/ui/FormTextField';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { showErrorToast, showToast } from '../../components/ui/toast';
import { MACROS, NUTRIENTS, type Nutrients } from '../../domain/nutrition';
import type { AvailableSuggestion } from '../../domain/targetSuggestion';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useJournalActions, usePreferences, useTargets } from '../../store/journalHooks';
import { spacing } from '../../theme/tokens';
import { useProfileAnswers } from '../profile/useProfileAnswers';
import { SuggestionBreakdown } from './SuggestionBreakdown';
import { SuggestionCard } from './SuggestionCard';
import {
  areTargetsEqual,
  createTargetsFormSchema,
  createTargetsFormValues,
} from './targetsForm';

/** At the default text size; with larger text the macro fields wrap. */
const MIN_MACRO_FIELD_WIDTH = 80;

export function TargetsScreen({ navigation }: ScreenProps<'Targets'>) {
  const { locale, haptics } = useServices();
  const { fontScale } = useWindowDimensions();
  const { units } = usePreferences();
  const { saveTargets } = useJournalActions();
  const storedTargets = useTargets();
  const { storedAnswers, getSuggestion } = useProfileAnswers();
  const suggestion = getSuggestion(storedAnswers);
  const [appliedSuggestion, setAppliedSuggestion] = useState<AvailableSuggestion>();

  const schema = createTargetsFormSchema(locale.languageTag, useFormatters());
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(schema),
    // Untouched fields follow changes that arrive from another phone.
    values: createTargetsFormValues(storedTargets, locale.languageTag),
    resetOptions: { keepDirtyValues: true },
  });
  const { skipConfirmation } = useDiscardConfirmation(formState.isDirty);
  const typedValues = useWatch({ control });
  const previewTargets: Partial<Nutrients> = Object.fromEntries(
    NUTRIENTS.map((name) => [name, schema.shape[name].safeParse(typedValues[name]).data]),
  );
  const isSuggested =
    suggestion.status === 'available' &&
    appliedSuggestion !== undefined &&
    areTargetsEqual(previewTargets, appliedSuggestion.targets);

  function applySuggestion() {
    if (suggestion.status !== 'available') return;
    const values = createTargetsFormValues(suggestion.targets, locale.languageTag);
    for (const name of NUTRIENTS) {
      setValue(name, values[name], { shouldDirty: true, shouldValidate: true });
    }
    setAppliedSuggestion(suggestion);
  }

  const save = handleSubmit(async (targets) => {
    try {
      if (!areTargetsEqual(targets, storedTargets)) {
        await saveTargets({ ...targets, source: isSuggested ? 'suggested' : 'manual' });
      }
      haptics.notifySuccess();
      showToast({ message: strings.targets.saved });
      skipConfirmation();
      navigation.goBack();
    } catch (error) {
      showErrorToast(error);
    }
  });

  const getFieldProps = (name: keyof Nutrients) =>
    ({
      control,
      name,
      label: strings.targets.fields[name],
      placeholder: strings.targets.optional,
      keyboardType: 'number-pad',
    }) as const;

  return (
    <Screen
      header={<ScreenHeader title={strings.targets.title} />}
      footer={
        <Button
          label={strings.targets.save}
          isLoading={formState.isSubmitting}
          onPress={save}
        />
      }
    >
      <NutritionSummary
        nutrients={previewTargets}
        kcalCaption={strings.targets.kcalCaption}
      />
      <FormTextField {...getFieldProps('kcal')} />
      <View style={styles.macros}>
        {MACROS.map((macro) => (
          <FormTextField
            key={macro}
            {...getFieldProps(macro)}
            isErrorTextHidden
            style={{ flexGrow: 1, flexBasis: MIN_MACRO_FIELD_WIDTH * fontScale }}
          />
        ))}
      </View>
      {MACROS.flatMap((macro) => formState.errors[macro]?.message ?? []).map(
        (message) => (
          <FieldError key={message} message={message} />
        ),
      )}
      {isSuggested ? (
        <SuggestionBreakdown suggestion={appliedSuggestion} units={units} />
      ) : (
        <SuggestionCard suggestion={suggestion} onSuggest={applySuggestion} />
      )}
      <Text variant="caption" color="textMuted" style={styles.note}>
        {strings.targets.disclaimer}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  macros: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  note: { paddingHorizontal: spacing.xs },
});
