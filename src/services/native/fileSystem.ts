import type { Directory, File } from 'expo-file-system';

/** `delete()` throws for a missing path. */
export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
