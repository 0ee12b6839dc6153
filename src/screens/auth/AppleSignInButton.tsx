import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { hasErrorCode } from '../../api/ApiError';
import { signInWithApple } from '../../api/auth';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { showErrorToast } from '../../components/ui/toast';
import { strings } from '../../i18n';
import type { AppleCredential } from '../../services/appleSignIn';
import { useServices } from '../../services/ServicesContext';
import { useApi, useSessionActions } from '../../store/sessionHooks';
import { useTheme } from '../../theme/theme';
import { radii, sizes } from '../../theme/tokens';
import { AppleBirthYearForm } from './AppleBirthYearForm';

/** "Continue with Apple", where the system offers it. A new account adds its birth year. */
export function AppleSignInButton() {
  const { appleSignIn } = useServices();
  const { colorScheme } = useTheme();
  const api = useApi();
  const { startSession } = useSessionActions();
  const [newAccountCredential, setNewAccountCredential] = useState<AppleCredential>();
  const closeSheet = () => setNewAccountCredential(undefined);

  const { data: isAvailable } = useQuery({
    queryKey: ['isAppleSignInAvailable'],
    queryFn: () => appleSignIn.isAvailable(),
  });
  const { mutate: startSignIn, isPending } = useMutation({
    async mutationFn() {
      const credential = await appleSignIn.requestCredential();
      if (!credential) return;
      try {
        await startSession(await signInWithApple(api, credential));
      } catch (error) {
        if (!hasErrorCode(error, 'birth_year_required')) throw error;
        setNewAccountCredential(credential);
      }
    },
    onError: showErrorToast,
  });

  if (!isAvailable) return null;
  if (isPending) {
    return (
      <Button
        label={strings.auth.apple.pending}
        variant="secondary"
        isLoading
        style={{ minHeight: sizes.button }}
        onPress={startSignIn}
      />
    );
  }
  return (
    <>
      <appleSignIn.Button
        colorScheme={colorScheme}
        height={sizes.button}
        cornerRadius={radii.button}
        onPress={() => startSignIn()}
      />
      {newAccountCredential && (
        <Sheet
          isOpen
          title={strings.auth.apple.title}
          subtitle={strings.auth.apple.subtitle}
          onClose={closeSheet}
        >
          <AppleBirthYearForm credential={newAccountCredential} onExpire={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
