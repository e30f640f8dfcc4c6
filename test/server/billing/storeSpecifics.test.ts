import { describe, expect, it } from "vitest";
import { PLANS } from "@/domain/billing/plans";
import { describeOnBothStores } from "../support/contractSuite";
import { PERIOD_DAYS, setUpBillingScenario } from "./billingScenario";
import { startMockAppStore } from "./mockAppStore";
import { startMockPlayStore } from "./mockPlayStore";

describeOnBothStores("store-specific rules", (api) => {
  describe("the App Store", () => {
    const scenario = setUpBillingScenario(api, "apple", startMockAppStore);

    it("confirms App Review's sandbox purchase while production refuses an unreleased app", async () => {
      scenario.store.controls.failure = { statusCode: 401, urlPart: "/Production/" };
      const receipt = await scenario.store.sellPurchase(scenario.buildPurchase({ isTest: true }));
      expect((await scenario.submitReceipt(receipt)).json().status).toBe("active");
    });

    it("moves a lapsed subscription to the account that pays for it again", async () => {
      const { purchase, receipt } = await scenario.buyPlan({ state: "cancelled" });
      scenario.advanceDays(PERIOD_DAYS + 1);
      const newUser = await scenario.createUser();
      Object.assign(purchase, scenario.buildPurchase({ accountId: newUser.account.id }));
      await scenario.submitReceipt(receipt, newUser);
      expect([await scenario.fetchTier(), await scenario.fetchTier(newUser)]).toEqual([
        "free",
        "paid",
      ]);
    });
  });

  describe("Google Play", () => {
    const scenario = setUpBillingScenario(api, "google", startMockPlayStore);

    it.each(PLANS)("acknowledges the %s plan", async (plan) => {
      expect((await scenario.buyPlan({ plan })).purchase.isAcknowledged).toBe(true);
    });

    it("grants the plan although the acknowledgement fails", async () => {
      scenario.store.controls.failure = { statusCode: 503, urlPart: ":acknowledge" };
      expect((await scenario.buyPlan()).response.json().entitlement.tier).toBe("paid");
    });

    it("retries every failed acknowledgement without the app", async () => {
      scenario.store.controls.failure = { statusCode: 503, urlPart: ":acknowledge" };
      const sales = await Promise.all(Array.from({ length: 20 }, () => scenario.buyPlan()));
      scenario.store.controls.failure = null;
      scenario.advanceDays(0.125);
      await scenario.runMaintenance();
      expect(sales.filter(({ purchase }) => purchase.isAcknowledged)).toHaveLength(20);
    });

    it.each(PLANS)("neither grants nor acknowledges a pending %s plan", async (plan) => {
      const { purchase, response } = await scenario.buyPlan({ plan, state: "pending" });
      expect(response.json()).toMatchObject({ status: "pending", entitlement: { tier: "free" } });
      expect(purchase.isAcknowledged).toBe(false);
    });

    it("completes a pending purchase that is paid while the app stays closed", async () => {
      const { purchase } = await scenario.buyPlan({ plan: "lifetime", state: "pending" });
      purchase.state = "paid";
      scenario.advanceDays(0.125);
      await scenario.runMaintenance();
      expect(purchase.isAcknowledged).toBe(true);
      expect(await scenario.fetchTier()).toBe("paid");
    });
  });
});
