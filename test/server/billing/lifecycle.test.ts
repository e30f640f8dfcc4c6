import { describe, expect, it } from "vitest";
import { PLANS, PRODUCT_IDS } from "@/domain/billing/plans";
import { MS_PER_DAY } from "@/domain/calendarDate";
import { FREE_ENTITLEMENT } from "@/domain/entitlement";
import { expectApiError } from "../support/assertions";
import { describeOnBothStores } from "../support/contractSuite";
import { PERIOD_DAYS, setUpBillingScenario } from "./billingScenario";
import { startMockAppStore } from "./mockAppStore";
import { startMockPlayStore } from "./mockPlayStore";

const MOCK_STORES = { apple: startMockAppStore, google: startMockPlayStore };

describeOnBothStores("the life of a purchase", (api) => {
  describe.each(Object.entries(MOCK_STORES))("%s", (storeName, startStore) => {
    const scenario = setUpBillingScenario(api, storeName, startStore);
    const { advanceDays, buyPlan, createUser, fetchEntitlement, fetchTier, submitReceipt } =
      scenario;

    it.each(PLANS)("grants the %s plan", async (plan) => {
      const { purchase, response } = await buyPlan({ plan });
      const renewal =
        plan === "lifetime"
          ? { expiresAt: null, willRenew: false, manageUrl: null }
          : {
              expiresAt: purchase.expiresAt,
              willRenew: true,
              manageUrl: expect.stringContaining(`${storeName}.com/`),
            };
      expect(response.json()).toEqual({
        status: "active",
        entitlement: { tier: "paid", tierSource: plan, ...renewal },
      });
    });

    it.each([
      { dayCount: 6.9, tier: "paid" },
      { dayCount: 7, tier: "free" },
    ])("is $tier $dayCount days after a test purchase of lifetime", async ({ dayCount, tier }) => {
      await buyPlan({ plan: "lifetime", isTest: true });
      advanceDays(dayCount);
      expect(await fetchTier()).toBe(tier);
    });

    it("does not extend a test purchase of lifetime when its receipt is sent again", async () => {
      const { receipt } = await buyPlan({ plan: "lifetime", isTest: true });
      advanceDays(8);
      expect((await submitReceipt(receipt)).json().entitlement.tier).toBe("free");
    });

    it("stores a receipt once when it is sent twice at the same time", async () => {
      const receipt = await scenario.store.sellPurchase(scenario.buildPurchase());
      const responses = await Promise.all([submitReceipt(receipt), submitReceipt(receipt)]);
      expect(responses.map((response) => response.statusCode)).toEqual([200, 200]);
      const { purchases } = api.dependencies.stores;
      expect(await purchases.listPurchases(scenario.user.account.id)).toHaveLength(1);
    });

    it("refuses a token that the store did not issue", async () => {
      const receipt = { store: storeName, productId: PRODUCT_IDS.yearly, token: "a.b.c" };
      expectApiError(await submitReceipt(receipt), 400, "invalid_receipt");
    });

    it("refuses a subscription's token sent as a lifetime purchase", async () => {
      const { receipt } = await buyPlan();
      const response = await submitReceipt({ ...receipt, productId: PRODUCT_IDS.lifetime });
      expectApiError(response, 400, "invalid_receipt");
    });

    it("takes the plan from the store, not from the receipt", async () => {
      const { receipt } = await buyPlan();
      await submitReceipt({ ...receipt, productId: PRODUCT_IDS.yearly });
      expect((await fetchEntitlement()).tierSource).toBe("monthly");
    });

    it("follows a renewal", async () => {
      const { purchase } = await buyPlan();
      purchase.expiresAt += PERIOD_DAYS * MS_PER_DAY;
      advanceDays(PERIOD_DAYS);
      expect(await fetchEntitlement()).toMatchObject({
        tier: "paid",
        expiresAt: purchase.expiresAt,
      });
    });

    it("keeps a cancelled subscription until the end of its period", async () => {
      const { purchase } = await buyPlan();
      purchase.state = "cancelled";
      advanceDays(PERIOD_DAYS - 0.25);
      expect(await fetchEntitlement()).toMatchObject({ tier: "paid", willRenew: false });
      advanceDays(0.25);
      expect(await fetchEntitlement()).toEqual(FREE_ENTITLEMENT);
    });

    it("keeps access during the grace period", async () => {
      const { purchase } = await buyPlan();
      purchase.state = "inGracePeriod";
      purchase.expiresAt += 6 * MS_PER_DAY;
      advanceDays(PERIOD_DAYS + 1);
      expect(await fetchEntitlement()).toMatchObject({
        tier: "paid",
        expiresAt: purchase.expiresAt,
      });
    });

    it("suspends access after a failed renewal, until the payment recovers", async () => {
      const { purchase } = await buyPlan();
      purchase.state = "onHold";
      advanceDays(PERIOD_DAYS);
      expect(await fetchTier()).toBe("free");
      Object.assign(purchase, scenario.buildPurchase());
      advanceDays(1);
      expect(await fetchTier()).toBe("paid");
    });

    it.each(PLANS)("notices a refund of the %s plan within a day", async (plan) => {
      const { purchase } = await buyPlan({ plan });
      purchase.state = "refunded";
      advanceDays(1);
      expect(await fetchEntitlement()).toEqual(FREE_ENTITLEMENT);
    });

    it("grants nothing for a receipt kept from before a refund", async () => {
      const { purchase, receipt } = await buyPlan({ plan: "lifetime" });
      purchase.state = "refunded";
      expect((await submitReceipt(receipt)).json()).toEqual({
        status: "ended",
        entitlement: FREE_ENTITLEMENT,
      });
    });

    it("ends a purchase that the store has removed", async () => {
      const { purchase } = await buyPlan();
      purchase.isRemoved = true;
      advanceDays(1);
      expect(await fetchTier()).toBe("free");
    });

    it("does not ask the store between checks", async () => {
      await buyPlan({ isAcknowledged: true });
      scenario.store.controls.requestCount = 0;
      advanceDays(0.5);
      await fetchEntitlement();
      expect(scenario.store.controls.requestCount).toBe(0);
    });

    describe("while the store fails", () => {
      it.each([400, 401, 404, 429, 503])(
        "keeps the plan past its renewal date on a %i",
        async (statusCode) => {
          await buyPlan();
          scenario.store.controls.failure = { statusCode, urlPart: "subscriptions" };
          advanceDays(PERIOD_DAYS + 10);
          expect(await fetchTier()).toBe("paid");
        },
      );

      it("ends an expired plan once the store answers again", async () => {
        await buyPlan({ state: "cancelled" });
        scenario.store.controls.failure = { statusCode: 503 };
        advanceDays(PERIOD_DAYS);
        await fetchEntitlement();
        scenario.store.controls.failure = null;
        advanceDays(0.125);
        expect(await fetchTier()).toBe("free");
      });

      it("asks once for concurrent requests", async () => {
        await buyPlan();
        Object.assign(scenario.store.controls, { failure: { statusCode: 503 }, requestCount: 0 });
        advanceDays(1);
        await Promise.all([fetchTier(), fetchTier(), fetchTier()]);
        expect(scenario.store.controls.requestCount).toBe(1);
      });

      it("asks for a new receipt to be sent again", async () => {
        scenario.store.controls.failure = { statusCode: 503 };
        const { receipt, response } = await buyPlan();
        expectApiError(response, 503, "store_unavailable");
        scenario.store.controls.failure = null;
        expect((await submitReceipt(receipt)).json().status).toBe("active");
      });

      it("logs the status and not the token", async () => {
        scenario.store.controls.failure = { statusCode: 502 };
        const { receipt } = await buyPlan();
        expect(api.logLines.join()).toContain("HTTP_502");
        expect(api.logLines.join()).not.toContain(receipt.token);
      });
    });

    describe("ownership", () => {
      it("credits the buyer when another account sends the receipt first", async () => {
        const otherUser = await createUser();
        const receipt = await scenario.store.sellPurchase(scenario.buildPurchase());
        expectApiError(await submitReceipt(receipt, otherUser), 409, "purchase_in_use");
        expect([await fetchTier(), await fetchTier(otherUser)]).toEqual(["paid", "free"]);
      });

      it("gives a purchase made outside the app to its first claimant", async () => {
        const otherUser = await createUser();
        const { receipt } = await buyPlan({ accountId: undefined });
        expectApiError(await submitReceipt(receipt, otherUser), 409, "purchase_in_use");
        expect([await fetchTier(), await fetchTier(otherUser)]).toEqual(["paid", "free"]);
      });

      it("lets one new account restore the purchase of a deleted account", async () => {
        const { receipt } = await buyPlan({ plan: "lifetime" });
        await scenario.user.request("DELETE", "/v1/account");
        expect((await submitReceipt(receipt, await createUser())).json().status).toBe("active");
        expectApiError(await submitReceipt(receipt, await createUser()), 409, "purchase_in_use");
      });
    });
  });
});
