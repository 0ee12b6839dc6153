import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../theme/tokens';

interface AuthScreenProps {
  title: string;
  subtitle: string;
  submitLabel: string;
  form: { submit: () => void; isSubmitting: boolean; errorText?: string };
  onBack?: () => void;
  /** Sits at the end of the scrolling content, so the keyboard leaves room for the fields. */
  endContent?: ReactNode;
  children: ReactNode;
}

/** The layout of every account form. */
export function AuthScreen({
  title,
  subtitle,
  submitLabel,
  form,
  onBack,
  endContent,
  children,
}: AuthScreenProps) {
  return (
    <Screen
      header={<ScreenHeader onLeadingPress={onBack} />}
      footer={
        <>
          {!!form.errorText && <Banner tone="danger" message={form.errorText} />}
          <Button
            label={submitLabel}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textMuted">{subtitle}</Text>
      </View>
      {children}
      <View style={styles.end}>{endContent}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
  end: { marginTop: 'auto' },
});
