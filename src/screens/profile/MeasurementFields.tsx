import { useFormState, type UseFormTrigger } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../components/ui/FieldError';
import { FormTextField } from '../../components/ui/FormTextField';
import type { UnitSystem } from '../../domain/records';
import { WEIGHT_UNIT_SYMBOLS } from '../../domain/units';
import { strings } from '../../i18n';
import { spacing } from '../../theme/tokens';
import type { ProfileControl, ProfileFormValues } from './profileForm';

interface MeasurementFieldsProps {
  control: ProfileControl;
  trigger: UseFormTrigger<ProfileFormValues>;
  units: UnitSystem;
}

function ImperialHeightFields({
  control,
  trigger,
}: Omit<MeasurementFieldsProps, 'units'>) {
  const errors = useFormState({ control }).errors.height;
  const message = errors?.feet?.message ?? errors?.inches?.message;
  const sharedProps = {
    control,
    error: message,
    isErrorTextHidden: true,
    style: styles.part,
    // The form revalidates only the edited field, but either part can fix the error.
    onChangeText: () => message && trigger('height'),
  };
  return (
    <View style={styles.height}>
      <View style={styles.parts}>
        <FormTextField
          {...sharedProps}
          name="height.feet"
          label={strings.profile.heightFeet}
          keyboardType="number-pad"
        />
        <FormTextField
          {...sharedProps}
          name="height.inches"
          label={strings.profile.heightInches}
          keyboardType="decimal-pad"
        />
      </View>
      {!!message && <FieldError message={message} />}
    </View>
  );
}

export function MeasurementFields({ control, trigger, units }: MeasurementFieldsProps) {
  return (
    <View style={styles.fields}>
      {units === 'metric' ? (
        <FormTextField
          control={control}
          name="height.cm"
          label={strings.profile.heightCm}
          keyboardType="decimal-pad"
        />
      ) : (
        <ImperialHeightFields control={control} trigger={trigger} />
      )}
      <FormTextField
        control={control}
        name="weight"
        label={strings.weight.fieldLabel(WEIGHT_UNIT_SYMBOLS[units])}
        keyboardType="decimal-pad"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 10 },
  height: { gap: spacing.sm },
  parts: { flexDirection: 'row', gap: spacing.sm },
  part: { flex: 1 },
});
