import { ApiError } from '../api/ApiError';
import { getErrorText } from './errors';

test.each([
  [20, 'a minute'],
  [840, '14 minutes'],
  [36_000, '10 hours'],
])(
  'a rate limit of %i seconds asks the user to wait %s',
  (retryAfterSeconds, expected) => {
    const error = new ApiError('rate_limited', 'limit exceeded', { retryAfterSeconds });

    expect(getErrorText(error)).toContain(`Try again in ${expected}.`);
  },
);

test('a technical message is never shown', () => {
  expect(getErrorText(new Error('SQLITE_FULL'))).toBe(
    'Something went wrong. Please try again.',
  );
});
