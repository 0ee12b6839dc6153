import { signIn } from '../../api/auth';
import { TextButton } from '../../components/ui/TextButton';
import { strings } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useApi, useSession, useSessionActions } from '../../store/sessionHooks';
import { AppleSignInButton } from './AppleSignInButton';
import { EmailField, PasswordField } from './AuthFields';
import { signInSchema } from './authSchemas';
import { AuthScreen } from './AuthScreen';
import { useAuthForm } from './useAuthForm';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const api = useApi();
  const { status, account } = useSession();
  const { startSession } = useSessionActions();
  const form = useAuthForm({
    schema: signInSchema,
    defaultValues: { email: route.params?.email ?? account?.email ?? '', password: '' },
    fieldsByErrorCode: { invalid_credentials: 'password' },
    onSubmit: async (values) => startSession(await signIn(api, values)),
  });
  const heading = status === 'expired' ? strings.auth.expired : strings.auth.returning;

  return (
    <AuthScreen
      {...heading}
      submitLabel={strings.auth.signIn}
      form={form}
      // Accounts are never merged, so Apple cannot renew an email account's session.
      endContent={!account?.email && <AppleSignInButton />}
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <TextButton
        label={strings.auth.forgotPassword}
        style={{ alignSelf: 'flex-start' }}
        onPress={() =>
          navigation.navigate('PasswordReset', { email: form.getValues('email') })
        }
      />
    </AuthScreen>
  );
}
