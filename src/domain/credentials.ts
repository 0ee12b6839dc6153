import { z } from 'zod';

import { countCodePoints } from './records';

export const PASSWORD_MIN_LENGTH = 8;
/** bcrypt's limit. */
export const PASSWORD_MAX_BYTES = 72;
const RESET_CODE_LENGTH = 6;

// Accepts non-ASCII addresses, which zod's default pattern refuses.
const emailSchema = z.email({ pattern: /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/ }).max(254);

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

export function isValidEmail(email: string): boolean {
  return emailSchema.safeParse(email).success;
}

export function isPasswordLongEnough(password: string): boolean {
  return countCodePoints(password) >= PASSWORD_MIN_LENGTH;
}

export function isPasswordWithinByteLimit(password: string): boolean {
  return new TextEncoder().encode(password).length <= PASSWORD_MAX_BYTES;
}

/** Removes the spaces and hyphens that come with a code copied from an email. */
export function normalizeResetCode(text: string): string {
  return text.normalize('NFKC').replace(/[\s-]/g, '');
}

export function isValidResetCode(code: string): boolean {
  return code.length === RESET_CODE_LENGTH && /^\d+$/.test(code);
}
