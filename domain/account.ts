import { z } from "zod";
import { idSchema } from "./ids";

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const CODE_LENGTH = 6;

const EMAIL_MESSAGE = "Enter an email address, such as name@example.com";

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer`);

const currentPasswordSchema = passwordSchema.min(1, "Enter your password");

/** The server also refuses the commonest passwords, with the error code `common_password`. */
export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

export const mailedCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ""))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits from the email`);

export const signUpRequestSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const signInRequestSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});
export const codeRequestSchema = z.object({ email: emailSchema });

/** Names one mailed code. The reply is the same whether or not the address has an account. */
export const challengeSchema = z.object({ challengeId: idSchema });
export const confirmCodeRequestSchema = challengeSchema.extend({ code: mailedCodeSchema });
export const resetPasswordRequestSchema = confirmCodeRequestSchema.extend({
  password: newPasswordSchema,
});
export const changePasswordRequestSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const nonceSchema = z.object({ nonce: z.string().min(1).max(128) });
export const platformSignInRequestSchema = nonceSchema.extend({
  provider: z.enum(["apple", "google"]),
  identityToken: z.string().min(1).max(8192),
  /** Apple only. The server exchanges it for the token that account deletion revokes. */
  authorizationCode: z.string().min(1).max(1024).optional(),
});

export const deviceTokenSchema = z.object({
  pushId: z.string().regex(/^[\x21-\x7e]{1,1024}$/),
  platform: z.enum(["ios", "android"]),
});

const accountSchema = z.object({
  id: idSchema,
  /** `null` when a platform sign-in supplied no verified address. */
  email: z.string().nullable(),
  hasPassword: z.boolean(),
});

export const sessionSchema = z.object({ token: z.string(), account: accountSchema });

export const confirmedSessionSchema = sessionSchema.extend({
  /** The code came from a sign-up with the address of an account that keeps its own password. */
  wasPasswordIgnored: z.boolean().default(false),
});

/** A session, or the code that was mailed to an address which the provider does not control. */
export const platformSignInReplySchema = z.union([
  sessionSchema,
  challengeSchema.extend({ email: emailSchema }),
]);

export const accountStatusRequestSchema = z.object({ accountId: idSchema });
/** An account that a restore from backup has lost is `unknown`. */
export const accountStatusReplySchema = z.object({
  status: z.enum(["active", "deleted", "unknown"]),
});

/** The body of every 4xx and 5xx reply. `message` is fit to show to the user. */
export const apiErrorBodySchema = z.object({ code: z.string(), message: z.string() });

export type Account = z.infer<typeof accountSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type DeviceToken = z.infer<typeof deviceTokenSchema>;
export type AccountStatus = z.infer<typeof accountStatusReplySchema>["status"];
