import { z } from 'zod';

import type { Account } from '../api/apiTypes';
import type { KeyValueStorage } from '../services/storage';
import { decodeValue, encodeValue } from './storageFormat';
import { SESSION_KEY } from './storageKeys';

/** The part of a session that is not secret. The token is in the keychain. */
export interface StoredSession {
  account: Account;
  tokenIssuedAtMs: number;
}

const storedSessionSchema: z.ZodType<StoredSession> = z.object({
  account: z.object({
    id: z.string(),
    email: z.string().optional(),
    birthYear: z.number(),
    freeEstimateUsed: z.boolean(),
    entitlement: z.object({
      pro: z.boolean(),
      plan: z.enum(['monthly', 'yearly']).optional().catch(undefined),
      expiresAt: z.string().optional(),
    }),
  }),
  tokenIssuedAtMs: z.number(),
});

export async function readStoredSession(storage: KeyValueStorage) {
  return decodeValue(await storage.getItem(SESSION_KEY), storedSessionSchema);
}

export function writeStoredSession(storage: KeyValueStorage, session: StoredSession) {
  return storage.setItem(SESSION_KEY, encodeValue(session));
}
