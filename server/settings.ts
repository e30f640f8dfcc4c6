import { createPrivateKey } from "node:crypto";
import { z } from "zod";
import { DEFAULT_RATE_LIMIT_RULES } from "./rateLimits/rateLimitRules";

const APPLE_SIGN_IN_SETTINGS = [
  "APPLE_BUNDLE_ID",
  "APPLE_TEAM_ID",
  "APPLE_SIGN_IN_KEY_ID",
  "APPLE_SIGN_IN_PRIVATE_KEY",
] as const;

const textSchema = z.string("Required").trim().min(1, "Required");
const limitSchema = z.coerce.number().int().min(1).max(1_000_000_000);

const es256KeySchema = z.string().transform((pem, context) => {
  try {
    const key = createPrivateKey(pem.replaceAll("\\n", "\n"));
    if (key.asymmetricKeyDetails?.namedCurve === "prime256v1") return key;
    context.addIssue("Expected a key on the P-256 curve");
  } catch {
    context.addIssue("Expected the PEM text of a .p8 private key");
  }
  return z.NEVER;
});

const settingsSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "Expected a postgres:// URL" }),
    SERVER_SECRET: z.string("Required").min(32, "Expected at least 32 random characters"),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: "Expected an smtp:// or smtps:// URL" }),
    MAIL_FROM: z.email("Expected an email address"),
    OPERATOR_NAME: textSchema,
    OPERATOR_ADDRESS: textSchema,
    OPERATOR_EMAIL: z.email("Expected an email address"),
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
  })
  .superRefine((settings, context) => {
    const missingNames = APPLE_SIGN_IN_SETTINGS.filter((name) => !settings[name]);
    if (missingNames.length === APPLE_SIGN_IN_SETTINGS.length) return;
    for (const name of missingNames) {
      context.addIssue({
        code: "custom",
        path: [name],
        message: "Required for Sign in with Apple",
      });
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
