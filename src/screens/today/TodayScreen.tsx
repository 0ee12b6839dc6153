import { Screen } from '../../components/ui/Screen';
import { SessionExpiredBanner } from '../sync/SessionExpiredBanner';
import { DayContent } from './DayContent';
import { TodayHeader } from './TodayHeader';
import { WeekStrip } from './WeekStrip';

/** Each part reads the selected day itself, so that a change of day renders only the parts. */
export function TodayScreen() {
  return (
    <Screen header={<TodayHeader />}>
      <SessionExpiredBanner />
      <WeekStrip />
      <DayContent />
    </Screen>
  );
}
