import { authStrings } from './auth';
import { captureStrings } from './capture';
import { common } from './common';
import { deviceStrings } from './device';
import { exportStrings } from './export';
import { favoritesStrings } from './favorites';
import { journalStrings } from './journal';
import { mealStrings } from './meal';
import { onboardingStrings } from './onboarding';
import { paywallStrings } from './paywall';
import { profileStrings } from './profile';
import { settingsStrings } from './settings';
import { syncStrings } from './sync';
import { targetsStrings } from './targets';
import { todayStrings } from './today';
import { trendsStrings } from './trends';
import { weightStrings } from './weight';

/** Every text that users see, by area. */
export const strings = {
  common,
  auth: authStrings,
  capture: captureStrings,
  device: deviceStrings,
  export: exportStrings,
  favorites: favoritesStrings,
  journal: journalStrings,
  meal: mealStrings,
  onboarding: onboardingStrings,
  paywall: paywallStrings,
  profile: profileStrings,
  settings: settingsStrings,
  sync: syncStrings,
  targets: targetsStrings,
  today: todayStrings,
  trends: trendsStrings,
  weight: weightStrings,
};
