import Fastify from "fastify";
import type { Plan } from "@/domain/billing/plans";
import type { Receipt } from "@/domain/billing/receipt";
import type { BillingClient } from "@/server/billing/billingClient";

export const APP_ID = "app.wheypoint";

/** A purchase as a store knows it. A test changes its fields to simulate the store's events. */
export type MockPurchase = {
  plan: Plan;
  accountId: string | undefined;
  state: "pending" | "paid" | "cancelled" | "inGracePeriod" | "onHold" | "refunded";
  /** In the grace period, the end of that period. Ignored for a lifetime purchase. */
  expiresAt: number;
  purchasedAt: number;
  /** Bought in the sandbox, or by a licence tester. */
  isTest: boolean;
  isAcknowledged: boolean;
  /** The store no longer has a record of it. */
  isRemoved: boolean;
};

export type MockStore = {
  client: BillingClient;
  controls: ReturnType<typeof createMockServer>["controls"];
  sellPurchase(purchase: MockPurchase): Promise<Receipt>;
  close(): Promise<void>;
};

export function createMockServer() {
  const server = Fastify({ forceCloseConnections: true });
  const controls = {
    requestCount: 0,
    /** Requests whose URL contains `urlPart` get `statusCode`. */
    failure: null as { statusCode: number; urlPart?: string } | null,
  };
  server.addHook("onRequest", async (request, reply) => {
    controls.requestCount += 1;
    const { failure } = controls;
    if (failure && request.url.includes(failure.urlPart ?? "")) {
      return reply.code(failure.statusCode).send();
    }
  });
  return { server, controls, listen: () => server.listen({ host: "127.0.0.1", port: 0 }) };
}
