import { useMutation } from '@tanstack/react-query';

import { confirmPasswordReset, requestPasswordReset } from '../../api/auth';
import { FormTextField } from '../../components/ui/FormTextField';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { showErrorToast, showToast } from '../../components/ui/toast';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { strings } from '../../i18n';
import { useApi, useSessionActions } from '../../store/sessionHooks';
import { PasswordField } from './AuthFields';
import { resetConfirmationSchema } from './authSchemas';
import { AuthScreen } from './AuthScreen';
import { useAuthForm } from './useAuthForm';

interface ResetCodeFormProps {
  email: string;
  onBack: () => void;
}

/** The second step of a password reset. A valid code also signs the user in. */
export function ResetCodeForm({ email, onBack }: ResetCodeFormProps) {
  const { reset, fields } = strings.auth;
  const api = useApi();
  const { startSession } = useSessionActions();
  const form = useAuthForm({
    schema: resetConfirmationSchema,
    defaultValues: { code: '', password: '' },
    fieldsByErrorCode: { invalid_reset_code: 'code' },
    onSubmit: async (values) =>
      startSession(await confirmPasswordReset(api, { email, ...values })),
  });
  const resend = useMutation({
    mutationFn: () => requestPasswordReset(api, email),
    onSuccess: () => showToast({ message: reset.resent }),
    onError: showErrorToast,
  });
  useAndroidBack(onBack);

  return (
    <AuthScreen
      title={reset.codeTitle}
      subtitle={reset.codeSubtitle(email)}
      submitLabel={reset.submit}
      form={form}
      onBack={onBack}
      endContent={
        <Text variant="small" color="textMuted" isCentered>
          {reset.otherPhones}
        </Text>
      }
    >
      <FormTextField
        control={form.control}
        name="code"
        label={fields.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={fields.newPassword}
        isNew
        onSubmitEditing={form.submit}
      />
      <TextButton
        label={reset.resend}
        disabled={resend.isPending}
        style={{ alignSelf: 'flex-start' }}
        onPress={resend.mutate}
      />
    </AuthScreen>
  );
}
