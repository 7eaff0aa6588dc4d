import Constants from 'expo-constants';
import { z } from 'zod';

/** Written by app.config.ts. An unset client id is an empty string. */
const buildSettingsSchema = z.object({
  apiUrl: z.string(),
  appId: z.string(),
  googleIosClientId: z.string(),
  googleAndroidClientId: z.string(),
  hasAndroidMapsKey: z.boolean(),
  hasFirebase: z.boolean(),
});
export type BuildSettings = z.infer<typeof buildSettingsSchema>;

export function readBuildSettings(): BuildSettings {
  return buildSettingsSchema.parse(Constants.expoConfig?.extra?.buildSettings);
}
