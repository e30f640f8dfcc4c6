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

const releaseSettingsSchema = buildSettingsSchema.refine(
  ({ apiUrl }) => apiUrl.startsWith("https://"),
  "Set API_URL to an https origin for a release build",
);

export type BuildSettings = z.infer<typeof buildSettingsSchema>;

/** Runs in prebuild and in Metro, so that a bad setting fails the build, and again in the app. */
export function parseBuildSettings(values: unknown, { isRelease = false } = {}): BuildSettings {
  const result = (isRelease ? releaseSettingsSchema : buildSettingsSchema).safeParse(values);
  if (result.success) return result.data;
  const messages = result.error.issues.map((issue) => issue.message);
  throw new Error(`Invalid build settings (see docs/phone-builds.md):\n${messages.join("\n")}`);
}
