export const MINIMUM_AGE = 18;
export const EARLIEST_BIRTH_YEAR = 1900;

export type AgeGateResult = 'adult' | 'confirmationRequired' | 'underage';

/** Returns the year in `text`, or null unless it is a four-digit year in the valid range. */
export function parseBirthYear(text: string, currentYear: number): number | null {
  const digits = text.normalize('NFKC').trim();
  if (!/^\d{4}$/.test(digits)) return null;
  const year = Number(digits);
  return year >= EARLIEST_BIRTH_YEAR && year <= currentYear ? year : null;
}

/** In the year of the 18th birthday, `birthYear` alone does not determine the age. */
export function checkAgeGate(birthYear: number, currentYear: number): AgeGateResult {
  const ageAtYearEnd = currentYear - birthYear;
  if (ageAtYearEnd < MINIMUM_AGE) return 'underage';
  return ageAtYearEnd === MINIMUM_AGE ? 'confirmationRequired' : 'adult';
}
