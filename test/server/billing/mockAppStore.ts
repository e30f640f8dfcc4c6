import { generateKeyPairSync } from "node:crypto";
import { jwtVerify } from "jose";
import { PRODUCT_IDS } from "@/domain/billing/plans";
import { createAppStoreClient } from "@/server/billing/appStoreClient";
import { createAppleSigner } from "./appleSigner";
import { APP_ID, createMockServer, type MockPurchase, type MockStore } from "./mockStore";

const ISSUER_ID = "test-issuer";
const NOT_FOUND_BODY = { errorCode: 4040010, errorMessage: "Transaction id not found." };

type Sale = { id: string; environment: string; purchase: MockPurchase };
type RouteTypes = { Params: { environment: string; resource: string; id: string } };

function getStatusNumber({ state, expiresAt }: MockPurchase, nowMs: number): number {
  if (state === "refunded") return 5;
  if (state === "inGracePeriod") return 4;
  if (state === "onHold") return 3;
  return expiresAt > nowMs ? 1 : 2;
}

/** Get Transaction Info and Get All Subscription Statuses, in both environments. */
export async function startMockAppStore(getNowMs: () => number) {
  const { server, controls, listen } = createMockServer();
  const { rootCertificate, signPayload } = createAppleSigner();
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const sales = new Map<string, Sale>();

  function signTransaction({ id, environment, purchase }: Sale): Promise<string> {
    const isLifetime = purchase.plan === "lifetime";
    return signPayload({
      transactionId: isLifetime ? id : `${id}1`,
      originalTransactionId: id,
      bundleId: APP_ID,
      environment,
      productId: PRODUCT_IDS[purchase.plan],
      type: isLifetime ? "Non-Consumable" : "Auto-Renewable Subscription",
      purchaseDate: purchase.purchasedAt,
      appAccountToken: purchase.accountId,
      expiresDate: isLifetime ? undefined : getPaidPeriodEnd(purchase),
      revocationDate: purchase.state === "refunded" ? getNowMs() : undefined,
    });
  }

  function getPaidPeriodEnd({ state, expiresAt }: MockPurchase): number {
    return state === "inGracePeriod" ? getNowMs() - 1 : expiresAt;
  }

  async function createStatusResponse(sale: Sale) {
    const { id, environment, purchase } = sale;
    const lastTransaction = {
      originalTransactionId: id,
      status: getStatusNumber(purchase, getNowMs()),
      signedTransactionInfo: await signTransaction(sale),
      signedRenewalInfo: await signPayload({
        originalTransactionId: id,
        environment,
        autoRenewStatus: purchase.state === "cancelled" ? 0 : 1,
        gracePeriodExpiresDate: purchase.state === "inGracePeriod" ? purchase.expiresAt : undefined,
      }),
    };
    const group = { subscriptionGroupIdentifier: "1", lastTransactions: [lastTransaction] };
    return { environment, bundleId: APP_ID, data: purchase.plan === "lifetime" ? [] : [group] };
  }

  server.get<RouteTypes>("/:environment/inApps/v1/:resource/:id", async (request, reply) => {
    const token = String(request.headers.authorization).replace("Bearer ", "");
    const claims = { issuer: ISSUER_ID, audience: "appstoreconnect-v1" };
    const verified = await jwtVerify(token, publicKey, claims).catch(() => null);
    if (verified?.payload.bid !== APP_ID) return reply.code(401).send();

    const { environment, resource, id } = request.params;
    const sale = sales.get(id);
    if (sale?.environment !== environment || sale.purchase.isRemoved) {
      return reply.code(404).send(NOT_FOUND_BODY);
    }
    if (resource === "subscriptions") return createStatusResponse(sale);
    return { signedTransactionInfo: await signTransaction(sale) };
  });

  const url = await listen();
  const credentials = {
    bundleId: APP_ID,
    appAppleId: 1,
    issuerId: ISSUER_ID,
    keyId: "KEY",
    privateKey,
    rootCertificate,
  };
  return {
    client: createAppStoreClient(credentials, getNowMs, {
      Production: `${url}/Production`,
      Sandbox: `${url}/Sandbox`,
    }),
    controls,
    async sellPurchase(purchase: MockPurchase) {
      const environment = purchase.isTest ? "Sandbox" : "Production";
      const sale = { id: String(2_000_000_000 + sales.size), environment, purchase };
      sales.set(sale.id, sale);
      const token = await signTransaction(sale);
      return { store: "apple", productId: PRODUCT_IDS[purchase.plan], token };
    },
    close: () => server.close(),
  } satisfies MockStore;
}
