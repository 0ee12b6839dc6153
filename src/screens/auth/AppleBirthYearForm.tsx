import { hasErrorCode } from '../../api/ApiError';
import { signInWithApple } from '../../api/auth';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { showErrorToast } from '../../components/ui/toast';
import { strings } from '../../i18n';
import type { AppleCredential } from '../../services/appleSignIn';
import { useApi, useSessionActions } from '../../store/sessionHooks';
import { submitWithAgeConfirmation } from './ageConfirmation';
import { BirthYearField } from './AuthFields';
import { birthYearSchema } from './authSchemas';
import { LegalNotice } from './LegalNotice';
import { useAuthForm } from './useAuthForm';

interface AppleBirthYearFormProps {
  credential: AppleCredential;
  /** Called when the server refuses `credential`, which Apple limits to five minutes. */
  onExpire: () => void;
}

export function AppleBirthYearForm({ credential, onExpire }: AppleBirthYearFormProps) {
  const api = useApi();
  const { startSession } = useSessionActions();
  const form = useAuthForm({
    schema: birthYearSchema,
    defaultValues: { birthYear: '' },
    fieldsByErrorCode: { underage: 'birthYear' },
    async onSubmit({ birthYear }) {
      try {
        const response = await submitWithAgeConfirmation((isAdultConfirmed) =>
          signInWithApple(api, { ...credential, birthYear, isAdultConfirmed }),
        );
        await startSession(response);
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_apple_token')) throw error;
        onExpire();
        showErrorToast(error);
      }
    },
  });

  return (
    <>
      <BirthYearField
        control={form.control}
        name="birthYear"
        autoFocus
        onSubmitEditing={form.submit}
      />
      {!!form.errorText && <Banner tone="danger" message={form.errorText} />}
      <LegalNotice />
      <Button
        label={strings.auth.createAccount}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
