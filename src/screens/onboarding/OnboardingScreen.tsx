import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { TouchBlocker } from '../../components/ui/TouchBlocker';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { strings } from '../../i18n';
import { spacing } from '../../theme/tokens';
import { OnboardingHeader } from './OnboardingHeader';
import { StepContent } from './StepContent';
import { BASE_STEPS, type Onboarding, useOnboarding } from './useOnboarding';

const text = strings.onboarding;

function StepActions({ onboarding }: { onboarding: Onboarding }) {
  const { step, suggestion, isSaving, acceptNotice, finish, submitAnswer } = onboarding;
  if (step === 'notice') {
    return (
      <Button label={text.notice.accept} isLoading={isSaving} onPress={acceptNotice} />
    );
  }
  if (step === 'targets') {
    return (
      <>
        <Button
          label={text.acceptTargets}
          isLoading={isSaving}
          onPress={() => finish(suggestion?.targets)}
        />
        <TextButton
          label={text.declineTargets}
          disabled={isSaving}
          onPress={() => finish()}
        />
      </>
    );
  }
  return <Button label={strings.common.continue} onPress={submitAnswer} />;
}

export function OnboardingScreen() {
  const onboarding = useOnboarding();
  const { step, canGoBack, goBack, skipQuestions } = onboarding;
  const { title, subtitle } = text.steps[step];
  const isQuestion = step !== 'notice' && step !== 'targets';
  useAndroidBack(goBack, canGoBack);
  useAnnouncement(title);

  return (
    // The key resets the scroll position and the TouchBlocker for each step.
    <Screen
      key={step}
      header={
        <OnboardingHeader
          stepNumber={
            step === 'targets' ? BASE_STEPS.length : BASE_STEPS.indexOf(step) + 1
          }
          stepCount={BASE_STEPS.length}
          onBack={canGoBack ? goBack : undefined}
          onSkip={isQuestion ? skipQuestions : undefined}
        />
      }
      footer={
        <>
          <StepActions onboarding={onboarding} />
          <TouchBlocker />
        </>
      }
    >
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textMuted">{subtitle}</Text>
      </View>
      <StepContent onboarding={onboarding} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs, marginVertical: spacing.sm },
});
