import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { LocalDate } from '../domain/dates';
import type { Recording } from '../domain/recording';
import type { MealType } from '../domain/records';

export type TabParams = {
  Today: undefined;
  Journal: undefined;
  Trends: undefined;
  Settings: undefined;
};

export type StackParams = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: { email?: string } | undefined;
  PasswordReset: { email?: string } | undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  AddMeal: { date?: LocalDate } | undefined;
  Review: undefined;
  Transcript: { recording: Recording; maxLength: number };
  Paywall: undefined;
  MealDetail: { mealId: string };
  /** With `pickFor`, a tap logs the favorite there and returns to the tabs. */
  Favorites: { pickFor?: { date: LocalDate; mealType: MealType } } | undefined;
  Profile: undefined;
  Targets: undefined;
  Weight: undefined;
  Export: undefined;
  SyncStatus: undefined;
  About: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
