import { z } from 'zod';

/** The storage key of the settings. Browser tests preset it in localStorage. */
export const STAND_IN_SETTINGS_KEY = 'mealjot.dev.settings';

const permission = z.enum(['granted', 'denied']).default('granted');

export const standInSettingsSchema = z.object({
  estimator: z.enum(['ok', 'fail', 'slow']).default('ok'),
  transcriber: z.enum(['ok', 'fail', 'slow', 'silent']).default('ok'),
  plans: z.enum(['available', 'none', 'fail', 'slow']).default('available'),
  purchase: z.enum(['purchased', 'refused', 'cancelled', 'slow']).default('purchased'),
  restore: z.enum(['nothing', 'subscription']).default('nothing'),
  cameraPermission: permission,
  microphonePermission: permission,
  notificationPermission: permission,
  appleButton: z.enum(['hidden', 'shown']).default('hidden'),
  safeArea: z.enum(['none', 'phone']).default('none'),
  menuButton: z.enum(['shown', 'hidden']).default('shown'),
});

export type StandInSettings = z.infer<typeof standInSettingsSchema>;

export type GetStandInSettings = () => StandInSettings;
