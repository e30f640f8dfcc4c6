import { expect, type Locator, type Page } from "@playwright/test";
import { BILLING_STORAGE_KEY, type BillingFlags } from "@/dev/standIns/storedFlagBilling";
import { PLAN_NAMES, type Plan } from "@/domain/billing/plans";
import { findButton } from "./appActions";

export function findPaywall(page: Page): Locator {
  return page.getByRole("heading", { name: "Wheypoint Pro", exact: true });
}

/** On the Paywall: chooses `plan` and presses the main button. */
export async function startPurchase(page: Page, plan: Plan = "yearly"): Promise<void> {
  await page.getByRole("radio", { name: PLAN_NAMES[plan] }).click();
  await findButton(page, /^(Subscribe|Buy) for /).click();
}

/** On the Paywall: buys `plan`, and waits for the return to the calling screen. */
export async function buyPlan(page: Page, plan?: Plan): Promise<void> {
  await startPurchase(page, plan);
  await expect(findPaywall(page)).toBeHidden();
}

/** Changes the stand-in store, as the developer panel does. */
export async function setBillingFlags(page: Page, flags: Partial<BillingFlags>): Promise<void> {
  await page.evaluate(
    ([key, changedFlags]) => {
      const storedFlags = JSON.parse(localStorage.getItem(key) ?? "{}");
      localStorage.setItem(key, JSON.stringify({ ...storedFlags, ...changedFlags }));
      window.dispatchEvent(new Event(key));
    },
    [BILLING_STORAGE_KEY, flags] as const,
  );
}

/** Ends the account's purchases in the stand-in store, then brings the app to the foreground. */
export async function lapsePlan(page: Page, accountId: string): Promise<void> {
  await expect(await page.request.post("/dev/billing/lapse", { data: { accountId } })).toBeOK();
  await setBillingFlags(page, { receipt: null });
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}
