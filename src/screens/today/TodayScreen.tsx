import { Banner } from '../../components/ui/Banner';
import { Screen } from '../../components/ui/Screen';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useSession } from '../../store/sessionHooks';
import { DayContent } from './DayContent';
import { TodayHeader } from './TodayHeader';
import { WeekStrip } from './WeekStrip';

/** Each part reads the selected day itself, so that a change of day renders only the parts. */
export function TodayScreen() {
  const navigation = useAppNavigation();
  const { status } = useSession();
  const { message, action } = strings.today.sessionExpired;

  return (
    <Screen header={<TodayHeader />}>
      {status === 'expired' && (
        <Banner
          icon="lock-closed"
          message={message}
          action={{ label: action, onPress: () => navigation.navigate('SignIn') }}
        />
      )}
      <WeekStrip />
      <DayContent />
    </Screen>
  );
}
