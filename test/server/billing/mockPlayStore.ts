import { generateKeyPairSync, randomUUID } from "node:crypto";
import { jwtVerify } from "jose";
import { PRODUCT_IDS } from "@/domain/billing/plans";
import { createPlayClient } from "@/server/billing/playClient";
import { APP_ID, createMockServer, type MockPurchase, type MockStore } from "./mockStore";

const CLIENT_EMAIL = "billing@example.test";
const TOKEN_LIFETIME_SECONDS = 3599;
const PURCHASES_PATH = `/androidpublisher/v3/applications/${APP_ID}/purchases`;

const SUBSCRIPTION_STATES: Record<MockPurchase["state"], string> = {
  pending: "PENDING",
  paid: "ACTIVE",
  cancelled: "CANCELED",
  inGracePeriod: "IN_GRACE_PERIOD",
  onHold: "ON_HOLD",
  refunded: "EXPIRED",
};

function serializeSubscription({
  plan,
  accountId,
  state,
  expiresAt,
  isAcknowledged,
}: MockPurchase) {
  return {
    kind: "androidpublisher#subscriptionPurchaseV2",
    subscriptionState: `SUBSCRIPTION_STATE_${SUBSCRIPTION_STATES[state]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? "ACKNOWLEDGED" : "PENDING"}`,
    externalAccountIdentifiers: accountId && { obfuscatedExternalAccountId: accountId },
    lineItems: [
      {
        productId: PRODUCT_IDS[plan],
        expiryTime: state === "pending" ? undefined : new Date(expiresAt).toISOString(),
        // Google's JSON omits a boolean that is false.
        autoRenewingPlan: state === "cancelled" ? {} : { autoRenewEnabled: true },
      },
    ],
  };
}

function serializeProductPurchase(purchase: MockPurchase) {
  const { accountId, state, purchasedAt, isTest, isAcknowledged } = purchase;
  return {
    kind: "androidpublisher#productPurchase",
    purchaseState: ["paid", "refunded", "pending"].indexOf(state),
    purchaseTimeMillis: String(purchasedAt),
    purchaseType: isTest ? 0 : undefined,
    consumptionState: 0,
    acknowledgementState: Number(isAcknowledged),
    obfuscatedExternalAccountId: accountId,
  };
}

/** Google's OAuth token endpoint and the Play Developer API's purchase calls. */
export async function startMockPlayStore(getNowMs: () => number): Promise<MockStore> {
  const { server, controls, listen } = createMockServer();
  const { publicKey, privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const accessTokenExpiries = new Map<string, number>();
  const purchasesByRequestLine = new Map<string, MockPurchase>();

  server.addContentTypeParser(
    "application/x-www-form-urlencoded",
    { parseAs: "string" },
    async (_request: unknown, body: string) => new URLSearchParams(body),
  );
  server.post<{ Body: URLSearchParams }>("/token", async ({ body }, reply) => {
    const claims = { issuer: CLIENT_EMAIL, audience: tokenUrl };
    const { payload } = await jwtVerify(String(body.get("assertion")), publicKey, claims);
    const isValid =
      body.get("grant_type") === "urn:ietf:params:oauth:grant-type:jwt-bearer" &&
      payload.scope === "https://www.googleapis.com/auth/androidpublisher";
    if (!isValid) return reply.code(400).send({ error: "invalid_grant" });

    const accessToken = randomUUID();
    accessTokenExpiries.set(`Bearer ${accessToken}`, getNowMs() + TOKEN_LIFETIME_SECONDS * 1000);
    return { access_token: accessToken, expires_in: TOKEN_LIFETIME_SECONDS, token_type: "Bearer" };
  });

  server.all<{ Params: { "*": string } }>(`${PURCHASES_PATH}/*`, async (request, reply) => {
    const sendError = (code: number, reason: string) =>
      reply.code(code).send({ error: { code, errors: [{ reason }] } });
    const accessTokenExpiry = accessTokenExpiries.get(String(request.headers.authorization)) ?? 0;
    if (accessTokenExpiry <= getNowMs()) return sendError(401, "authError");

    const purchase = purchasesByRequestLine.get(`${request.method} ${request.params["*"]}`);
    if (!purchase) return sendError(400, "invalid");
    if (purchase.isRemoved) return sendError(410, "purchaseTokenNoLongerValid");
    if (request.method === "POST") {
      purchase.isAcknowledged = true;
      return reply.code(204).send();
    }
    return purchase.plan === "lifetime"
      ? serializeProductPurchase(purchase)
      : serializeSubscription(purchase);
  });

  const apiOrigin = await listen();
  const tokenUrl = `${apiOrigin}/token`;
  const credentials = { packageName: APP_ID, email: CLIENT_EMAIL, privateKey };
  return {
    client: createPlayClient(credentials, getNowMs, { apiOrigin, tokenUrl }),
    controls,
    async sellPurchase(purchase) {
      const token = `abcdefgh.AO-J1${randomUUID()}`;
      const productId = PRODUCT_IDS[purchase.plan];
      const [readPath, acknowledgePath] =
        purchase.plan === "lifetime"
          ? [`products/${productId}`, `products/${productId}`]
          : ["subscriptionsv2", `subscriptions/${productId}`];
      purchasesByRequestLine.set(`GET ${readPath}/tokens/${token}`, purchase);
      purchasesByRequestLine.set(`POST ${acknowledgePath}/tokens/${token}:acknowledge`, purchase);
      return { store: "google", productId, token };
    },
    close: () => server.close(),
  };
}
