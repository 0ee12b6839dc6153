import type { Rejection } from '../domain/records';
import { settingsStrings } from './settings';

const { sync } = settingsStrings;

/** Says why the server refused a record, and what to do about it. */
export function formatRejection(rejection: Rejection | undefined): string {
  // A path such as `items.0.kcal` ends with the field's name.
  const field = rejection?.fields?.[0]?.split('.').at(-1) ?? '';
  if (field === 'photoPath' || rejection?.code === 'invalid_photo')
    return sync.photoRejected;
  const fieldName = sync.fieldNames[field];
  return fieldName ? sync.fieldRejected(fieldName) : sync.recordRejected;
}
