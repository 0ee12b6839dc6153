import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { MenuGroup } from '../../components/ui/MenuGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Text } from '../../components/ui/Text';
import { showErrorToast, showToast } from '../../components/ui/toast';
import { areTargetsAllowed } from '../../domain/targetSuggestion';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { strings } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { usePreferences, useTargets } from '../../store/journalHooks';
import { spacing } from '../../theme/tokens';
import { MeasurementFields } from './MeasurementFields';
import { ChoiceRow, PregnancyField } from './ProfileFields';
import { createProfileFormSchema, createProfileFormValues } from './profileForm';
import { useProfileAnswers } from './useProfileAnswers';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { locale, haptics } = useServices();
  const { units } = usePreferences();
  const targets = useTargets();
  const { storedAnswers, saveAnswers } = useProfileAnswers();
  const options = { units, languageTag: locale.languageTag };

  const { control, handleSubmit, trigger, formState } = useForm({
    resolver: zodResolver(createProfileFormSchema(storedAnswers, options)),
    // Untouched fields follow changes that arrive from another phone.
    values: createProfileFormValues(storedAnswers, options),
    resetOptions: { keepDirtyValues: true },
  });
  const { skipConfirmation } = useDiscardConfirmation(formState.isDirty);
  const pregnantOrBreastfeeding = useWatch({ control, name: 'pregnantOrBreastfeeding' });
  const willClearTargets = !areTargetsAllowed(targets, { pregnantOrBreastfeeding });

  const save = handleSubmit(async (answers) => {
    try {
      await saveAnswers(answers);
      haptics.notifySuccess();
      showToast({
        message: willClearTargets
          ? strings.profile.targetsCleared
          : strings.profile.saved,
      });
      skipConfirmation();
      navigation.goBack();
    } catch (error) {
      showErrorToast(error);
    }
  });

  return (
    <Screen
      header={<ScreenHeader title={strings.profile.title} />}
      footer={
        <Button
          label={strings.profile.save}
          isLoading={formState.isSubmitting}
          onPress={save}
        />
      }
    >
      <Text color="textMuted">{strings.profile.intro}</Text>
      <MenuGroup>
        <ChoiceRow control={control} name="sex" />
        <ChoiceRow control={control} name="activity" />
      </MenuGroup>
      <PregnancyField control={control} />
      {willClearTargets && <Banner message={strings.profile.targetsWillClear} />}
      <View style={styles.section}>
        <SectionHeader title={strings.profile.measurements} />
        <MeasurementFields control={control} trigger={trigger} units={units} />
        <Text variant="caption" color="textMuted" style={styles.note}>
          {strings.profile.weightNote}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  note: { paddingHorizontal: spacing.xs },
});
