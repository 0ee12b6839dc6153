import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../components/ui/FieldError';
import { FormTextField } from '../../components/ui/FormTextField';
import type { UnitSystem } from '../../domain/records';
import { WEIGHT_UNIT_SYMBOLS } from '../../domain/units';
import { strings } from '../../i18n';
import { spacing } from '../../theme/tokens';
import type { ProfileControl } from './profileForm';

interface MeasurementFieldsProps {
  control: ProfileControl;
  units: UnitSystem;
}

function ImperialHeightFields({ control }: { control: ProfileControl }) {
  const errors = useFormState({ control }).errors.height;
  const message = errors?.feet?.message ?? errors?.inches?.message;
  const sharedProps = {
    control,
    error: message,
    isErrorTextHidden: true,
    style: styles.part,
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

export function MeasurementFields({ control, units }: MeasurementFieldsProps) {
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
        <ImperialHeightFields control={control} />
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
