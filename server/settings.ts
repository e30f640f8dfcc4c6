import { homedir } from "node:os";
import path from "node:path";
import { z } from "zod";
import { DEFAULT_RATE_LIMIT_RULES } from "./rateLimits/rateLimitRules";
import {
  certificateSchema,
  es256KeySchema,
  limitSchema,
  rsaKeySchema,
  textSchema,
} from "./settingSchemas";

/** Each optional feature takes all of its settings or none. */
const SETTINGS_BY_FEATURE = {
  "Sign in with Apple": [
    "APPLE_BUNDLE_ID",
    "APPLE_TEAM_ID",
    "APPLE_SIGN_IN_KEY_ID",
    "APPLE_SIGN_IN_PRIVATE_KEY",
  ],
  "App Store purchases": [
    "APP_STORE_BUNDLE_ID",
    "APP_STORE_APP_ID",
    "APP_STORE_ISSUER_ID",
    "APP_STORE_KEY_ID",
    "APP_STORE_PRIVATE_KEY",
    "APP_STORE_ROOT_CERTIFICATE",
  ],
  "Google Play purchases": ["PLAY_PACKAGE_NAME", "PLAY_CLIENT_EMAIL", "PLAY_PRIVATE_KEY"],
} as const;

const settingsSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "Expected a postgres:// URL" }),
    SERVER_SECRET: z.string("Required").min(32, "Expected at least 32 random characters"),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: "Expected an smtp:// or smtps:// URL" }),
    MAIL_FROM: z.email("Expected an email address"),
    OPERATOR_NAME: textSchema,
    OPERATOR_ADDRESS: textSchema,
    OPERATOR_EMAIL: z.email("Expected an email address"),
    REVOCATION_LOG_DIRECTORY: textSchema.default(() =>
      path.join(homedir(), ".local/state/wheypoint/revocations"),
    ),
    API_HOST: textSchema.default("127.0.0.1"),
    API_PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    TRUSTED_PROXIES: textSchema.default("loopback"),
    LOG_LEVEL: z.enum(["error", "warn", "info", "debug"]).default("info"),
    ACCOUNT_REQUEST_LIMIT: limitSchema.default(DEFAULT_RATE_LIMIT_RULES.accountRequests.limit),
    SIGN_IN_REQUEST_LIMIT: limitSchema.default(DEFAULT_RATE_LIMIT_RULES.signInRequests.limit),
    GOOGLE_CLIENT_ID: textSchema.optional(),
    APPLE_BUNDLE_ID: textSchema.optional(),
    APPLE_TEAM_ID: textSchema.optional(),
    APPLE_SIGN_IN_KEY_ID: textSchema.optional(),
    APPLE_SIGN_IN_PRIVATE_KEY: es256KeySchema.optional(),
    APP_STORE_BUNDLE_ID: textSchema.optional(),
    APP_STORE_APP_ID: z.coerce.number().int().positive().optional(),
    APP_STORE_ISSUER_ID: textSchema.optional(),
    APP_STORE_KEY_ID: textSchema.optional(),
    APP_STORE_PRIVATE_KEY: es256KeySchema.optional(),
    APP_STORE_ROOT_CERTIFICATE: certificateSchema.optional(),
    PLAY_PACKAGE_NAME: textSchema.optional(),
    PLAY_CLIENT_EMAIL: z.email("Expected an email address").optional(),
    PLAY_PRIVATE_KEY: rsaKeySchema.optional(),
  })
  .superRefine((settings, context) => {
    for (const [feature, names] of Object.entries(SETTINGS_BY_FEATURE)) {
      const missingNames = names.filter((name) => !settings[name]);
      if (missingNames.length === names.length) continue;
      for (const name of missingNames) {
        context.addIssue({ code: "custom", path: [name], message: `Required for ${feature}` });
      }
    }
  });

export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. The error names every invalid setting, without its value. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const definedEntries = Object.entries(environment).filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(definedEntries));
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join(".")}: ${issue.message}`);
  throw new Error(["Invalid settings (see docs/operating.md):", ...lines].join("\n"));
}
