import { ApiError, hasErrorCode } from '../../api/ApiError';
import type { AuthResponse } from '../../api/apiTypes';
import { requestConfirmation } from '../../components/ui/confirmation';
import { strings } from '../../i18n';

/**
 * Sends `createAccount`, and sends it again with the user's confirmation when the server
 * answers that they turn 18 this year. Rejects with `underage` if they are not 18 yet.
 */
export async function submitWithAgeConfirmation(
  createAccount: (isAdultConfirmed?: true) => Promise<AuthResponse>,
): Promise<AuthResponse> {
  try {
    return await createAccount();
  } catch (error) {
    if (!hasErrorCode(error, 'age_confirmation_required')) throw error;
  }
  const { title, message, confirm, cancel } = strings.auth.ageConfirmation;
  const isAdult = await requestConfirmation({
    title,
    message,
    confirmLabel: confirm,
    cancelLabel: cancel,
  });
  if (!isAdult) throw new ApiError('underage');
  return createAccount(true);
}
