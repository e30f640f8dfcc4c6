import type { Mail } from "../mail/mailer";
import type { ChallengePurpose } from "./challengeStore";

export const CODE_LIFETIME_MINUTES = 10;

const FOOTER = "If you didn't ask for this, you can ignore this email.";

const INSTRUCTIONS: Record<ChallengePurpose, string> = {
  signUp: "Welcome to Wheypoint. Enter this code in the app to finish creating your account:",
  signIn: "Enter this code in Wheypoint to sign in:",
  passwordReset: "Enter this code in Wheypoint to choose a new password:",
  platformSignIn:
    "Enter this code in Wheypoint to use your Apple or Google sign-in with this address:",
};

const REPEATED_SIGN_UP_INSTRUCTION =
  "You already have a Wheypoint account. If it has a password, that password stays as it is. " +
  "Enter this code in the app to sign in:";

const NO_ACCOUNT_TEXT =
  "Someone asked for a Wheypoint code for this address, but it has no account. " +
  "Try another address, or create an account in the app.";

type ChallengeMailOptions = {
  to: string;
  purpose: ChallengePurpose;
  code: string;
  hasAccount: boolean;
};

/** Only the owner of the address learns, from this mail, whether it has an account. */
export function composeChallengeMail({
  to,
  purpose,
  code,
  hasAccount,
}: ChallengeMailOptions): Mail {
  const needsAccount = purpose === "signIn" || purpose === "passwordReset";
  if (needsAccount && !hasAccount) {
    return {
      to,
      subject: "No Wheypoint account for this address",
      text: `${NO_ACCOUNT_TEXT}\n\n${FOOTER}`,
    };
  }
  const paragraphs = [
    hasAccount && purpose === "signUp" ? REPEATED_SIGN_UP_INSTRUCTION : INSTRUCTIONS[purpose],
    code,
    `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
    FOOTER,
  ];
  return { to, subject: `${code} is your Wheypoint code`, text: paragraphs.join("\n\n") };
}
