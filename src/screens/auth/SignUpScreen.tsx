import { useFormState } from 'react-hook-form';

import { signUp } from '../../api/auth';
import { TextButton } from '../../components/ui/TextButton';
import { strings } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useApi, useSessionActions } from '../../store/sessionHooks';
import { submitWithAgeConfirmation } from './ageConfirmation';
import { BirthYearField, EmailField, PasswordField } from './AuthFields';
import { signUpSchema } from './authSchemas';
import { AuthScreen } from './AuthScreen';
import { LegalNotice } from './LegalNotice';
import { useAuthForm } from './useAuthForm';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const api = useApi();
  const { startSession } = useSessionActions();
  const form = useAuthForm({
    schema: signUpSchema,
    defaultValues: { email: '', password: '', birthYear: '' },
    fieldsByErrorCode: { email_taken: 'email', underage: 'birthYear' },
    async onSubmit(values) {
      const response = await submitWithAgeConfirmation((isAdultConfirmed) =>
        signUp(api, { ...values, isAdultConfirmed }),
      );
      await startSession(response);
    },
  });
  const { errors } = useFormState({ control: form.control, name: 'email' });

  return (
    <AuthScreen
      title={strings.auth.signUp.title}
      subtitle={strings.auth.signUp.subtitle}
      submitLabel={strings.auth.createAccount}
      form={form}
      endContent={<LegalNotice />}
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      {errors.email?.type === 'email_taken' && (
        <TextButton
          label={strings.auth.signUp.signInInstead}
          isCompact
          style={{ alignSelf: 'flex-start' }}
          onPress={() => navigation.replace('SignIn', { email: form.getValues('email') })}
        />
      )}
      <PasswordField
        control={form.control}
        name="password"
        isNew
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('birthYear')}
      />
      <BirthYearField
        control={form.control}
        name="birthYear"
        onSubmitEditing={form.submit}
      />
    </AuthScreen>
  );
}
