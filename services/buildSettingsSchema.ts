import { z } from "zod";

const buildSettingsSchema = z.object({
  apiUrl: z
    .url({
      protocol: /^https?$/,
      error: "Set API_URL to the server's origin, such as https://api.example.com",
    })
    .transform((url) => url.replace(/\/$/, "")),
  contactEmail: z.email("Set CONTACT_EMAIL to the operator's email address"),
  googleWebClientId: z.string().optional(),
});

export type BuildSettings = z.infer<typeof buildSettingsSchema>;

/** Runs in prebuild, so that a missing setting fails the build, and again in the app. */
export function parseBuildSettings(values: unknown): BuildSettings {
  const result = buildSettingsSchema.safeParse(values);
  if (result.success) return result.data;
  const messages = result.error.issues.map((issue) => issue.message);
  throw new Error(`Invalid build settings (see docs/phone-builds.md):\n${messages.join("\n")}`);
}
