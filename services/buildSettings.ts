import Constants from "expo-constants";
import { z } from "zod";

const buildSettingsSchema = z.object({
  apiUrl: z
    .url("Set API_URL to the server's origin when building the app")
    .transform((url) => url.replace(/\/$/, "")),
  contactEmail: z.email("Set CONTACT_EMAIL when building the app"),
  googleWebClientId: z.string().optional(),
});

export type BuildSettings = z.infer<typeof buildSettingsSchema>;

/** The values that `app.config.ts` took from the environment at build time. */
export function readBuildSettings(): BuildSettings {
  return buildSettingsSchema.parse(Constants.expoConfig?.extra);
}
