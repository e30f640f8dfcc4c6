import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { createDevReceipt } from "@/dev/standIns/storedFlagBilling";
import { PRODUCT_IDS } from "@/domain/billing/plans";
import { MS_PER_DAY } from "@/domain/calendarDate";
import { findButton, openSettings } from "../support/appActions";
import { buyPlan, findPaywall, setBillingFlags, startPurchase } from "../support/billingActions";
import { expect, test } from "./fixtures";

const openPaywallFromSettings = (page: Page) => openSettings(page, /^Get or restore Pro/);

test("cancelled, failed and pending purchases say so and leave the plan free", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount();
  await openPaywallFromSettings(page);
  for (const [nextOutcome, message] of [
    ["cancelled", "Purchase cancelled"],
    ["failed", "The purchase didn’t go through"],
    ["pending", "Your purchase is pending"],
  ] as const) {
    await setBillingFlags(page, { nextOutcome });
    await startPurchase(page, "monthly");
    await expect(page.getByText(message)).toBeVisible();
  }
  await findButton(page, "Close").click();
  await findButton(page, /^Get or restore Pro/).click();
  await expect(findButton(page, "Check again")).toBeVisible();
  await expect(findButton(page, /^Subscribe for /)).toBeHidden();
  await findButton(page, "Close").click();
  await expect(page.getByText("Free plan")).toBeVisible();

  await test.step("approving the pending purchase unlocks Pro on any screen", async () => {
    await setBillingFlags(page, { isPending: false });
    await expect(page.getByText(/^Monthly · Renews on /)).toBeVisible();
    await expect(findButton(page, "Manage subscription")).toBeVisible();
  });
});

test("reopening the Paywall during a slow purchase offers no second one", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount();
  // The request is never answered.
  await page.route("**/v1/purchases", () => undefined);
  await openPaywallFromSettings(page);
  await startPurchase(page);
  await findButton(page, "Close").click();
  await findButton(page, /^Get or restore Pro/).click();
  await page.getByRole("radio", { name: "Lifetime" }).click();

  await expect(findButton(page, /^Buy for /)).toBeDisabled();
});

test("restoring finds a purchase that the device did not list", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount();
  await openPaywallFromSettings(page);
  await findButton(page, "Restore purchases").click();
  await expect(page.getByText("no active purchase to restore")).toBeVisible();

  await setBillingFlags(page, {
    receipt: createDevReceipt(PRODUCT_IDS.lifetime, randomUUID()),
    needsRestore: true,
  });
  await findButton(page, "Restore purchases").click();
  await expect(page.getByText("Lifetime · Yours for good")).toBeVisible();
});

test.describe("with the server unreachable", () => {
  test.use({ allowsNetworkErrors: true });

  test("a paid purchase survives a restart and cannot be paid for twice", async ({
    page,
    signInToNewAccount,
  }) => {
    await signInToNewAccount();
    await page.route("**/v1/purchases", (route) => route.abort());
    await openPaywallFromSettings(page);
    await startPurchase(page);
    await expect(findButton(page, "Check again")).toBeVisible();

    await page.reload();
    await expect(findButton(page, "Check again")).toBeVisible();
    await expect(findButton(page, /^Subscribe for /)).toBeHidden();

    await page.context().setOffline(true);
    await page.unrouteAll();
    await page.context().setOffline(false);
    await expect(findPaywall(page)).toBeHidden();
    await openSettings(page);
    await expect(page.getByText(/^Yearly · Renews on /)).toBeVisible();
  });

  test("the plan holds for 7 days", async ({ page, signInToNewAccount }) => {
    await signInToNewAccount();
    await openPaywallFromSettings(page);
    await buyPlan(page);
    await page.route("**/v1/**", (route) => route.abort());

    await page.clock.setSystemTime(Date.now() + 6.9 * MS_PER_DAY);
    await page.goto("/settings");
    await expect(page.getByText(/^Yearly · Renews on /)).toBeVisible();

    await page.clock.fastForward(0.2 * MS_PER_DAY);
    await expect(page.getByText("Free plan")).toBeVisible();
  });
});
