import { MenuRow } from '../../components/ui/MenuRow';
import type { Rejection } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import type { RejectedRecord } from '../../store/sessionHooks';

const { sync } = strings.settings;

const EDITOR_ROUTES = {
  favorites: 'Favorites',
  weights: 'Weight',
  targets: 'Targets',
  profiles: 'Profile',
} as const;

function formatRejection(rejection: Rejection | undefined): string {
  // A path such as `items.0.kcal` ends with the field's name.
  const field = rejection?.fields?.[0]?.split('.').at(-1) ?? '';
  if (field === 'photoPath' || rejection?.code === 'invalid_photo')
    return sync.photoRejected;
  const fieldName = sync.fieldNames[field];
  return fieldName ? sync.fieldRejected(fieldName) : sync.recordRejected;
}

/** A change that the server refused, with the reason. It opens the record's editor. */
export function RejectedRecordRow({ type, id, record, rejection }: RejectedRecord) {
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const typeName = sync.recordTypes[type];
  const date = record.localDate ?? record.date;
  const labelParts = [
    record.deletedAt ? sync.deletionOf(typeName) : typeName,
    'name' in record && String(record.name),
    date && formatDate(date, 'shortWithYear'),
  ];

  function getEditorOpener() {
    if (record.deletedAt || type === 'preferences' || type === 'consents')
      return undefined;
    if (type === 'meals') return () => navigation.navigate('MealDetail', { mealId: id });
    return () => navigation.navigate(EDITOR_ROUTES[type]);
  }

  return (
    <MenuRow
      label={labelParts.filter(Boolean).join(' · ')}
      description={formatRejection(rejection)}
      icon="alert-circle"
      iconColor="warning"
      onPress={getEditorOpener()}
    />
  );
}
