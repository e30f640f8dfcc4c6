import type { Page } from "@playwright/test";
import { createDevReceipt } from "@/dev/standIns/storedFlagBilling";
import { PRODUCT_IDS } from "@/domain/billing/plans";
import { MS_PER_DAY } from "@/domain/calendarDate";
import { test } from "../e2e/fixtures";
import { findButton, openSettings } from "../support/appActions";
import { buyPlan, lapsePlan, setBillingFlags, startPurchase } from "../support/billingActions";
import { seedAccount } from "../support/seededAccount";
import { captureScreen } from "./captureScreen";

test.use({ allowsNetworkErrors: true });

async function captureAtText(page: Page, text: string, name: string): Promise<void> {
  await page
    .getByText(text)
    .filter({ visible: true })
    .evaluate((element) => element.scrollIntoView({ block: "center" }));
  await captureScreen(page, name);
}

test("the Paywall", async ({ page, context, stores, signInToNewAccount }) => {
  await signInToNewAccount();
  await setBillingFlags(page, { storeState: "down" });
  await page.goto("/paywall?reason=history");
  await captureAtText(page, "prices couldn’t be loaded", "paywall-store-down");
  await findButton(page, "Restore purchases").click();
  await captureAtText(page, "Can’t reach the store", "paywall-restore-failed");

  await setBillingFlags(page, { storeState: "slow" });
  await page.reload();
  await page.getByLabel("Loading prices").waitFor();
  await captureScreen(page, "paywall-loading");
  await setBillingFlags(page, { storeState: "up" });
  await findButton(page, /^Subscribe for /).waitFor();
  await captureScreen(page, "paywall");
  await context.setOffline(true);
  await captureAtText(page, "Connect to see prices", "paywall-offline");
  await context.setOffline(false);

  for (const [nextOutcome, plan, text] of [
    ["cancelled", "monthly", "Purchase cancelled"],
    ["failed", "lifetime", "didn’t go through"],
  ] as const) {
    await setBillingFlags(page, { nextOutcome });
    await startPurchase(page, plan);
    await captureAtText(page, text, `paywall-${nextOutcome}`);
  }

  await findButton(page, "Restore purchases").click();
  await captureAtText(page, "no active purchase", "paywall-nothing-to-restore");
  await setBillingFlags(page, { nextOutcome: "cancelled" });
  await findButton(page, "Restore purchases").click();
  await captureAtText(page, "Restore cancelled", "paywall-restore-cancelled");
  const receipt = createDevReceipt(PRODUCT_IDS.yearly, (await seedAccount(stores)).id);
  await setBillingFlags(page, { receipt, isPending: false, nextOutcome: "purchased" });
  await findButton(page, "Restore purchases").click();
  await captureAtText(page, "another Wheypoint account", "paywall-other-account");
  await setBillingFlags(page, { receipt: { ...receipt, token: "unknown" } });
  await findButton(page, "Restore purchases").click();
  await captureAtText(page, "didn’t recognise", "paywall-refused");

  await page.route("**/v1/purchases", (route) => route.abort());
  await startPurchase(page);
  await captureAtText(page, "Your purchase is safe", "paywall-unconfirmed");
  await findButton(page, "Close").click();
  await openSettings(page);
  await captureAtText(page, "Your purchase is safe", "plan-unconfirmed");
});

test("a purchase that awaits approval", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount();
  await setBillingFlags(page, { nextOutcome: "pending" });
  await page.goto("/paywall");
  await startPurchase(page);
  await captureAtText(page, "is pending", "paywall-pending");
  await findButton(page, "Restore purchases").click();
  await captureAtText(page, "no active purchase", "paywall-pending-restore");
});

test("the plan in Settings", async ({ page, stores, signInToNewAccount }) => {
  const account = await signInToNewAccount();
  await openSettings(page);
  await captureAtText(page, "Free plan", "plan-free");
  await findButton(page, "Get or restore Pro").click();
  await buyPlan(page, "lifetime");
  await captureAtText(page, "Yours for good", "plan-lifetime");

  await lapsePlan(page, account.id);
  await findButton(page, "Get or restore Pro").click();
  await buyPlan(page);
  await captureAtText(page, "Renews on", "plan-yearly");
  await page.goto("/paywall");
  await captureAtText(page, "Everything is unlocked", "paywall-paid");

  await setBillingFlags(page, { receipt: null });
  for (const [expiresAt, text, name] of [
    [Date.now() + 9 * MS_PER_DAY, "Ends on", "plan-ending"],
    [Date.now(), "Waiting to hear from the store", "plan-renewal-unconfirmed"],
  ] as const) {
    for (const purchase of await stores.purchases.listPurchases(account.id))
      await stores.purchases.savePurchase({ ...purchase, expiresAt, willRenew: false });
    await page.goto("/settings");
    await captureAtText(page, text, name);
  }
});
