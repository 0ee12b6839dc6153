import { MenuRow } from '../../components/ui/MenuRow';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { formatRejection } from '../../i18n/formatRejection';
import { useAppNavigation } from '../../navigation/routes';
import type { RejectedRecord } from '../../store/sessionHooks';

const { sync } = strings.settings;

const EDITOR_ROUTES = {
  favorites: 'Favorites',
  weights: 'Weight',
  targets: 'Targets',
  profiles: 'Profile',
} as const;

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
