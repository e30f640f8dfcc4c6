import { createProductionBillingClients } from "./billing/productionBillingClients";
import type { Dependencies, Stores } from "./dependencies";
import { createSmtpMailer } from "./mail/smtpMailer";
import { createAppleTokenClient, type AppleCredentials } from "./platformSignIn/appleTokenClient";
import { createIdentityProvider } from "./platformSignIn/identityTokens";
import {
  ACTIVE_REQUEST_LIMIT,
  CONCURRENT_REQUEST_LIMIT,
  DEFAULT_RATE_LIMIT_RULES,
} from "./rateLimits/rateLimitRules";
import { openFileRevocationLog } from "./revocations/fileRevocationLog";
import type { Settings } from "./settings";

function getAppleCredentials({
  APPLE_BUNDLE_ID: bundleId,
  APPLE_TEAM_ID: teamId,
  APPLE_SIGN_IN_KEY_ID: keyId,
  APPLE_SIGN_IN_PRIVATE_KEY: privateKey,
}: Settings): AppleCredentials | null {
  if (!bundleId || !teamId || !keyId || !privateKey) return null;
  return { bundleId, teamId, keyId, privateKey };
}

export async function createProductionDependencies(
  settings: Settings,
  stores: Stores,
): Promise<Dependencies> {
  const apple = getAppleCredentials(settings);
  const googleClientId = settings.GOOGLE_CLIENT_ID;
  const { accountRequests, signInRequests } = DEFAULT_RATE_LIMIT_RULES;

  return {
    stores,
    revocationLog: await openFileRevocationLog(settings.REVOCATION_LOG_DIRECTORY),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    identityProviders: {
      apple: apple ? createIdentityProvider("apple", apple.bundleId) : undefined,
      google: googleClientId ? createIdentityProvider("google", googleClientId) : undefined,
    },
    appleTokenClient: apple && createAppleTokenClient(apple),
    billingClients: createProductionBillingClients(settings),
    rateLimitRules: {
      ...DEFAULT_RATE_LIMIT_RULES,
      accountRequests: { ...accountRequests, limit: settings.ACCOUNT_REQUEST_LIMIT },
      signInRequests: { ...signInRequests, limit: settings.SIGN_IN_REQUEST_LIMIT },
    },
    concurrentRequestLimit: CONCURRENT_REQUEST_LIMIT,
    activeRequestLimit: ACTIVE_REQUEST_LIMIT,
    operator: {
      name: settings.OPERATOR_NAME,
      postalAddress: settings.OPERATOR_ADDRESS,
      email: settings.OPERATOR_EMAIL,
    },
    secret: settings.SERVER_SECRET,
    getNowMs: Date.now,
  };
}
