import { useState } from 'react';

import { requestPasswordReset } from '../../api/auth';
import { strings } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useApi } from '../../store/sessionHooks';
import { EmailField } from './AuthFields';
import { resetRequestSchema } from './authSchemas';
import { AuthScreen } from './AuthScreen';
import { ResetCodeForm } from './ResetCodeForm';
import { useAuthForm } from './useAuthForm';

export function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>) {
  const api = useApi();
  const [recipientEmail, setRecipientEmail] = useState<string>();
  const form = useAuthForm({
    schema: resetRequestSchema,
    defaultValues: { email: route.params?.email ?? '' },
    async onSubmit({ email }) {
      await requestPasswordReset(api, email);
      setRecipientEmail(email);
    },
  });

  if (recipientEmail) {
    return (
      <ResetCodeForm email={recipientEmail} onBack={() => setRecipientEmail(undefined)} />
    );
  }
  return (
    <AuthScreen
      title={strings.auth.reset.title}
      subtitle={strings.auth.reset.subtitle}
      submitLabel={strings.auth.reset.sendCode}
      form={form}
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </AuthScreen>
  );
}
