import { ApiError, type ApiErrorCode } from '../api/ApiError';

export const ESTIMATE_FAILED_TEXT = 'Couldn’t estimate — try again or log manually';
const GENERIC_TEXT = 'Something went wrong. Please try again.';
const SERVER_TEXT = 'Mealjot is having trouble right now. Please try again in a moment.';

const TEXT_BY_CODE: Partial<Record<ApiErrorCode, string>> = {
  network: 'Couldn’t reach Mealjot. Check your connection and try again.',
  timeout: 'That took too long. Please try again.',
  invalid_request: 'Some details weren’t accepted. Check them and try again.',
  invalid_photo: 'That photo couldn’t be used. Please pick another one.',
  invalid_reset_code: 'That code is wrong or has expired.',
  unauthorized: 'Please sign in again. Your journal is safe on this phone.',
  account_deleted: 'This account has been deleted.',
  invalid_credentials: 'That email and password don’t match.',
  invalid_apple_token: 'Apple couldn’t confirm your sign-in. Please try again.',
  subscription_required: 'This needs Mealjot Pro.',
  underage: 'Mealjot is for adults aged 18 and over.',
  age_confirmation_required: 'Please confirm that you’re 18 or older.',
  birth_year_required: 'Please enter your year of birth.',
  photo_not_found: 'That photo is no longer available. Please add it again.',
  email_taken: 'There’s already an account with this email.',
  estimate_in_progress: 'Your estimate is still on its way. Try again in a moment.',
  payload_too_large:
    'That’s too large to send. Photos can be up to 5 MB and recordings 3 MB.',
  unsupported_media_type: 'That kind of file isn’t supported.',
  no_speech: 'We couldn’t hear anything. Try again a little closer to the microphone.',
  estimate_failed: ESTIMATE_FAILED_TEXT,
  transcription_failed: 'Couldn’t turn that into text. Try again or type it instead.',
  internal_error: SERVER_TEXT,
  service_unavailable: SERVER_TEXT,
};

function formatRetryDelay(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  if (minutes <= 1) return 'a minute';
  return minutes <= 90 ? `${minutes} minutes` : `${Math.ceil(minutes / 60)} hours`;
}

/** The one function that turns an error into the user's words. */
export function getErrorText(error: unknown): string {
  if (!(error instanceof ApiError)) return GENERIC_TEXT;
  if (error.code === 'rate_limited') {
    const delay = formatRetryDelay(error.retryAfterSeconds ?? 0);
    return `That’s too many tries for now. Try again in ${delay}.`;
  }
  return TEXT_BY_CODE[error.code] ?? GENERIC_TEXT;
}
