import { View } from 'react-native';

import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { LocalDate } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useSelectionHandler } from '../../hooks/useSelectionHandler';
import { strings } from '../../i18n';
import { createStyles } from '../../theme/createStyles';
import { radii, sizes, spacing } from '../../theme/tokens';

/** From this many weeks ago, a date without its year is ambiguous. */
const YEAR_LABEL_WEEK_COUNT = 26;

interface WeekHeaderProps {
  startDate: LocalDate;
  endDate: LocalDate;
  /** 0 is the current week. */
  weeksAgo: number;
  onChange: (weeksAgo: number) => void;
}

/** The title and the week selector, which wraps below it when space is short. */
export function WeekHeader({ startDate, endDate, weeksAgo, onChange }: WeekHeaderProps) {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const selectWeek = useSelectionHandler(onChange);
  const rangeText = strings.trends.weekRange(
    formatDate(startDate, 'short'),
    formatDate(endDate, weeksAgo >= YEAR_LABEL_WEEK_COUNT ? 'shortWithYear' : 'short'),
  );

  return (
    <View style={styles.header}>
      <Text role="heading" variant="title">
        {strings.trends.title}
      </Text>
      <View style={styles.selector}>
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={strings.trends.previousWeek}
          onPress={() => selectWeek(weeksAgo + 1)}
        />
        <Touchable
          label={weeksAgo === 0 ? rangeText : strings.trends.showCurrentWeek(rangeText)}
          onPress={() => selectWeek(0)}
          style={styles.range}
        >
          <Text variant="captionStrong" isCentered>
            {rangeText}
          </Text>
        </Touchable>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={strings.trends.nextWeek}
          disabled={weeksAgo === 0}
          onPress={() => selectWeek(weeksAgo - 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingVertical: 10,
  },
  selector: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
  // The minimum width keeps the arrows still while the user pages through weeks.
  range: {
    flexShrink: 1,
    minWidth: 106,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
  },
}));
