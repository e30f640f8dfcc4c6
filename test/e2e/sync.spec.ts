import type { Page } from "@playwright/test";
import { withConnection } from "@/server/database/connection";
import {
  expectProtein,
  findButton,
  findEntryRows,
  findField,
  openSettings,
  quickAdd,
  signIn,
  submitSignIn,
  waitUntilSynced,
} from "../support/appActions";
import { seedAccount } from "../support/seededAccount";
import {
  blockRequests,
  corruptPushes,
  holdRequests,
  LATER_PULL_PAGES,
} from "../sync/support/browserNetwork";
import { createLongHistory } from "../sync/support/longHistory";
import { expect, test } from "./fixtures";

test.use({ allowsNetworkErrors: true });

function addShake(page: Page): Promise<void> {
  return quickAdd(page, { "Protein (g)": "42" });
}

test("acceptance 9: an offline entry is pending, then reaches a second device", async ({
  page,
  context,
  signInToNewAccount,
  openOtherDevice,
}) => {
  const account = await signInToNewAccount();
  await context.setOffline(true);
  await addShake(page);
  await expect(findEntryRows(page)).toContainText("Pending");

  await context.setOffline(false);
  await expect(findEntryRows(page)).not.toContainText("Pending");
  const otherDevice = await openOtherDevice();
  await signIn(otherDevice, account);
  await expect(findEntryRows(otherDevice)).toContainText("42 g");
});

test("an app started with the API unreachable opens straight to its diary", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount();
  await blockRequests(page);
  await addShake(page);
  await page.reload();

  await expectProtein(page, 42);
  await expect(findEntryRows(page)).toContainText("Pending");
});

test("a new device waits for its profile and never shows Onboarding", async ({ page, stores }) => {
  const visitedUrls: string[] = [];
  page.on("framenavigated", (frame) => visitedUrls.push(frame.url()));
  const unblockRequests = await blockRequests(page, "**/v1/sync/**");
  await page.goto("/");
  await submitSignIn(page, await seedAccount(stores));
  await expect(page.getByText("Your diary couldn’t be fetched")).toBeVisible();

  await unblockRequests();
  await expectProtein(page, 0);
  expect(visitedUrls.join()).toContain("first-sync");
  expect(visitedUrls.join()).not.toContain("onboarding");
});

test("a new device shows Today and its progress while history loads", async ({
  page,
  signInToNewAccount,
}) => {
  const releaseRequests = await holdRequests(page, LATER_PULL_PAGES);
  await signInToNewAccount({ records: createLongHistory() });
  const progressBar = page.getByRole("progressbar", { name: "Fetching your history" });
  await expect(progressBar).toHaveAttribute("aria-valuenow", "80");
  await expectProtein(page, 30);

  releaseRequests();
  await expect(progressBar).toBeHidden();
});

test("a 401 keeps an unsent entry from another account and sends it later", async ({
  page,
  stores,
  signInToNewAccount,
}) => {
  const account = await signInToNewAccount();
  await waitUntilSynced(page);
  const releaseRequests = await holdRequests(page, "**/v1/**");
  await addShake(page);
  await withConnection(process.env.E2E_DATABASE_URL!, (client) =>
    client.query("delete from sessions where account_id = $1", [account.id]),
  );
  releaseRequests();
  await expect(page.getByText("You’ve been signed out.")).toBeVisible();

  await submitSignIn(page, await seedAccount(stores));
  await expectProtein(page, 0);
  await openSettings(page, /^Sign out/);

  await submitSignIn(page, account);
  await expectProtein(page, 42);
  await expect.poll(() => stores.records.listLatestRecords(account.id, "entry", 9)).toHaveLength(1);
});

test.describe("an entry that the server rejects", () => {
  test.beforeEach(async ({ page, signInToNewAccount }) => {
    await signInToNewAccount();
    const stopCorrupting = await corruptPushes(page);
    await addShake(page);
    await expect(findEntryRows(page)).toContainText("Sync failed");
    await stopCorrupting();
    await findButton(page, "Review").click();
    await expect(page.getByText("Enter 0 to 10,000 kcal", { exact: true })).toBeVisible();
  });

  test("syncs once it is fixed", async ({ page }) => {
    await findButton(page, /^Fix /).click();
    await findField(page, "Calories (kcal)").fill("170");
    await findButton(page, "Save").click();
    await expect(page.getByText("Everything is synced").filter({ visible: true })).toBeVisible();
  });

  test("leaves the diary once it is discarded", async ({ page }) => {
    await findButton(page, /^Discard /).click();
    await findButton(page, "Discard").click();
    await findButton(page, "Back").click();
    await expectProtein(page, 0);
  });
});

test("a second tab waits for the first to close, and then has its entries", async ({
  page,
  context,
  signInToNewAccount,
}) => {
  await signInToNewAccount();
  await blockRequests(page);
  const secondTab = await context.newPage();
  await secondTab.goto("/");
  await expect(secondTab.getByText("Wheypoint is open in another tab.")).toBeVisible();

  await page.bringToFront();
  await addShake(page);
  await page.close();
  await expectProtein(secondTab, 42);
});
