import { z } from 'zod';

/** Each version has a fixture in `__fixtures__` that a test opens. */
export const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Returns undefined when `text` is absent or corrupt. Throws when a newer app wrote it,
 * because treating that as corrupt would overwrite valid data.
 */
export function decodeValue<Value>(
  text: string | null,
  schema: z.ZodType<Value>,
): Value | undefined {
  const envelope = envelopeSchema.safeParse(parseJson(text ?? '')).data;
  if (!envelope) return undefined;
  if (envelope.version > FORMAT_VERSION) {
    throw new Error(`format version ${envelope.version} is newer than ${FORMAT_VERSION}`);
  }
  return schema.safeParse(envelope.data).data;
}
