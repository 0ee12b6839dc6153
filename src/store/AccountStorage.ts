import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '../services/storage';
import { decodeValue, encodeValue } from './storageFormat';
import { getValueKey } from './storageKeys';
import { createTaskQueue } from './taskQueue';

export interface AccountValueDefinition<Value> {
  name: string;
  schema: z.ZodType<Value>;
}

/** Values that belong to one account on this device and never sync, such as the draft. */
export class AccountStorage {
  /** The values that have been read or written, by name. */
  readonly cache = createStore<Record<string, unknown>>(() => ({}));
  private readonly queue = createTaskQueue();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly accountId: string,
  ) {}

  /** The value as last read or written; undefined before the first read. */
  getCached<Value>({ name }: AccountValueDefinition<Value>): Value | undefined {
    return this.cache.getState()[name] as Value | undefined;
  }

  /** Resolves to undefined when the value is absent or does not match its schema. */
  read<Value>(definition: AccountValueDefinition<Value>): Promise<Value | undefined> {
    const { name, schema } = definition;
    return this.queue(async () => {
      if (!(name in this.cache.getState())) {
        const text = await this.storage.getItem(getValueKey(this.accountId, name));
        // A write during the read takes precedence.
        this.cache.setState((values) => ({
          [name]: decodeValue(text, schema),
          ...values,
        }));
      }
      return this.getCached(definition);
    });
  }

  /** Writing undefined removes the value. */
  write<Value>({ name }: AccountValueDefinition<Value>, value: Value | undefined) {
    this.cache.setState({ [name]: value });
    return this.queue(async () => {
      // A delayed write after sign-out must not leave data behind.
      if (this.isClosed) return;
      const key = getValueKey(this.accountId, name);
      if (value === undefined) await this.storage.removeItem(key);
      else await this.storage.setItem(key, encodeValue(value));
    });
  }

  /** Waits for the queued writes and ignores later ones. */
  close(): Promise<void> {
    return this.queue(() => {
      this.isClosed = true;
    });
  }
}
