import { beforeAll, beforeEach } from "vitest";
import type { Receipt } from "@/domain/billing/receipt";
import { MS_PER_DAY } from "@/domain/calendarDate";
import { entitlementSchema } from "@/domain/entitlement";
import { runMaintenance } from "@/server/operations/maintenance";
import { startSession } from "@/server/sessions/sessions";
import { generateEmail, type TestApi, type TestUser } from "../support/testApi";
import type { MockPurchase, MockStore } from "./mockStore";

export const PERIOD_DAYS = 30;

/** Connects `api` to a mock store, and signs in a new user before each test. */
export function setUpBillingScenario<Store extends MockStore>(
  api: TestApi,
  storeName: string,
  startStore: (getNowMs: () => number) => Promise<Store>,
) {
  const scenario = {
    store: {} as Store,
    user: {} as TestUser,

    async createUser(): Promise<TestUser> {
      const account = await api.dependencies.stores.accounts.findOrCreate(generateEmail(), null);
      const session = await startSession(api.dependencies, account);
      return api.createUser({ json: () => session });
    },

    buildPurchase: (fields: Partial<MockPurchase> = {}): MockPurchase => ({
      plan: "monthly",
      accountId: scenario.user.account.id,
      state: "paid",
      expiresAt: api.clock.nowMs + PERIOD_DAYS * MS_PER_DAY,
      purchasedAt: api.clock.nowMs,
      isTest: false,
      isAcknowledged: false,
      isRemoved: false,
      ...fields,
    }),

    submitReceipt: (receipt: Receipt, user: TestUser = scenario.user) =>
      user.request("POST", "/v1/purchases", receipt),

    /** Buys in the store and submits the receipt. */
    async buyPlan(fields?: Partial<MockPurchase>) {
      const purchase = scenario.buildPurchase(fields);
      const receipt = await scenario.store.sellPurchase(purchase);
      return { purchase, receipt, response: await scenario.submitReceipt(receipt) };
    },

    fetchEntitlement: async (user: TestUser = scenario.user) =>
      entitlementSchema.parse((await user.request("GET", "/v1/entitlement")).json()),
    fetchTier: async (user?: TestUser) => (await scenario.fetchEntitlement(user)).tier,
    advanceDays: (dayCount: number) => (api.clock.nowMs += dayCount * MS_PER_DAY),
    runMaintenance: () => runMaintenance(api.dependencies, api.server.log),
  };

  beforeAll(async () => {
    scenario.store = await startStore(() => api.clock.nowMs);
    api.dependencies.billingClients = new Map([[storeName, scenario.store.client]]);
    return scenario.store.close;
  });

  beforeEach(async () => {
    scenario.store.controls.failure = null;
    scenario.user = await scenario.createUser();
  });

  return scenario;
}
