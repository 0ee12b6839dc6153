import { z } from 'zod';

const httpUrl = z.url({ protocol: /^https?$/ });

const appConfigSchema = z.object({
  apiUrl: httpUrl.transform((url) => url.replace(/\/+$/, '')),
  termsUrl: httpUrl,
  privacyUrl: httpUrl,
  /** The store page on which a subscription is changed or cancelled. */
  manageSubscriptionUrl: httpUrl,
  /** The recipient of meal text, photos and recordings, as the consent sheet names it. */
  aiProviderName: z.string().trim().min(1),
  appVersion: z.string().min(1),
});

export type AppConfig = z.infer<typeof appConfigSchema>;

/** Validates the build's settings. The error names every missing or invalid one. */
export function parseAppConfig(
  values: Record<keyof AppConfig, string | undefined>,
): AppConfig {
  const result = appConfigSchema.safeParse(values);
  if (!result.success) {
    throw new Error(`Invalid app configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
