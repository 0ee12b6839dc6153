import { NIL, v4, v5 } from 'uuid';

/** The ID of the record types that an account has once, such as its targets. */
export const SINGLETON_ID = NIL;

const WEIGHT_ID_NAMESPACE = '6f1d3c52-8a47-4b9e-9c35-2e7b5d0a41f8';

/** On Hermes, the entry point installs the `crypto.getRandomValues` that this needs. */
export function createId(): string {
  return v4();
}

/** Derives the ID from `date`, so that two devices write the same record for one date. */
export function getWeightId(date: string): string {
  return v5(date, WEIGHT_ID_NAMESPACE);
}
