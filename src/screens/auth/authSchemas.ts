import { z } from 'zod';

import { EARLIEST_BIRTH_YEAR, isUnderage, parseBirthYear } from '../../domain/ageGate';
import {
  isPasswordLongEnough,
  isPasswordWithinByteLimit,
  isValidEmail,
  isValidResetCode,
  normalizeEmail,
  normalizeResetCode,
  PASSWORD_MAX_BYTES,
  PASSWORD_MIN_LENGTH,
} from '../../domain/credentials';
import { strings } from '../../i18n';

const { errors } = strings.auth;

const getCurrentYear = () => new Date().getFullYear();

const email = z.string().overwrite(normalizeEmail).refine(isValidEmail, errors.email);

const newPassword = z
  .string()
  .refine(isPasswordLongEnough, errors.passwordTooShort(PASSWORD_MIN_LENGTH))
  .refine(isPasswordWithinByteLimit, errors.passwordTooLong(PASSWORD_MAX_BYTES));

const birthYear = z
  .string()
  .transform((text) => parseBirthYear(text, getCurrentYear()))
  .pipe(z.number(errors.birthYear(EARLIEST_BIRTH_YEAR)))
  .refine((year) => !isUnderage(year, getCurrentYear()), errors.underage);

export const signUpSchema = z.object({ email, password: newPassword, birthYear });

export const signInSchema = z.object({
  email,
  password: z.string().min(1, errors.passwordMissing),
});

export const birthYearSchema = z.object({ birthYear });

export const resetRequestSchema = z.object({ email });

export const resetConfirmationSchema = z.object({
  code: z.string().overwrite(normalizeResetCode).refine(isValidResetCode, errors.code),
  password: newPassword,
});
