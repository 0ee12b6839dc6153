import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import {
  STAND_IN_SETTINGS_KEY,
  standInSettingsSchema,
  type StandInSettings,
} from './standInSettings';

export const useStandInSettings = create<StandInSettings>(() =>
  standInSettingsSchema.parse({}),
);

export const getStandInSettings = useStandInSettings.getState;

/** In a browser, AsyncStorage reads and writes localStorage under the same key. */
export async function loadStandInSettings(): Promise<void> {
  const json = await AsyncStorage.getItem(STAND_IN_SETTINGS_KEY);
  const result = standInSettingsSchema.safeParse(JSON.parse(json ?? '{}'));
  if (result.success) {
    useStandInSettings.setState(result.data);
  } else {
    console.error(`Ignoring invalid ${STAND_IN_SETTINGS_KEY}: ${result.error.message}`);
  }
}

export async function saveStandInSettings(
  changes: Partial<StandInSettings>,
): Promise<void> {
  useStandInSettings.setState(changes);
  await AsyncStorage.setItem(STAND_IN_SETTINGS_KEY, JSON.stringify(getStandInSettings()));
}
