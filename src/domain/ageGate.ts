const MINIMUM_AGE = 18;
export const EARLIEST_BIRTH_YEAR = 1900;

/** Returns the year in `text`, or null unless it is a four-digit year in the valid range. */
export function parseBirthYear(text: string, currentYear: number): number | null {
  const digits = text.normalize('NFKC').trim();
  if (!/^\d{4}$/.test(digits)) return null;
  const year = Number(digits);
  return year >= EARLIEST_BIRTH_YEAR && year <= currentYear ? year : null;
}

/** False in the year of the 18th birthday, for which the server requires a confirmation. */
export function isUnderage(birthYear: number, currentYear: number): boolean {
  return currentYear - birthYear < MINIMUM_AGE;
}
