import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { TranscriptScreen } from '../screens/capture/TranscriptScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { FavoritesScreen } from '../screens/favorites/FavoritesScreen';
import { AddMealScreen } from '../screens/meal/AddMealScreen';
import { MealDetailScreen } from '../screens/meal/MealDetailScreen';
import { ReviewScreen } from '../screens/meal/ReviewScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { SyncStatusScreen } from '../screens/settings/SyncStatusScreen';
import { useDailyReminder } from '../screens/settings/useDailyReminder';
import { TargetsScreen } from '../screens/targets/TargetsScreen';
import { WeightScreen } from '../screens/weight/WeightScreen';
import { usePreferences } from '../store/journalHooks';
import { useSession } from '../store/sessionHooks';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

// These screens look like modals but stay in the stack: a native modal would cover the
// sheets and toasts of the OverlayHost.
const SLIDE_UP = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
  gestureEnabled: false,
} as const;

export function RootNavigator() {
  const { status } = useSession();
  const isOnboarded = usePreferences().disclaimerAcceptedAt !== undefined;
  const isJournalOpen = status !== 'signedOut';
  useDailyReminder();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {!isJournalOpen && (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
        </>
      )}
      {isJournalOpen && !isOnboarded && (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {isJournalOpen && isOnboarded && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="AddMeal" component={AddMealScreen} options={SLIDE_UP} />
          <Stack.Screen name="Paywall" component={PaywallScreen} options={SLIDE_UP} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="Transcript" component={TranscriptScreen} />
          <Stack.Screen name="MealDetail" component={MealDetailScreen} />
          <Stack.Screen name="Favorites" component={FavoritesScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="Targets" component={TargetsScreen} />
          <Stack.Screen name="Weight" component={WeightScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </>
      )}
      {status !== 'signedIn' && (
        <Stack.Group navigationKey={status}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
