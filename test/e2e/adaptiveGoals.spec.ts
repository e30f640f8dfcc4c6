import type { Page } from "@playwright/test";
import { addCalendarDays } from "@/domain/calendarDate";
import { getWeekStart } from "@/domain/week";
import { expectProtein, findButton, openSettings, waitUntilSynced } from "../support/appActions";
import { findPaywall } from "../support/billingActions";
import { buildCutRecords, buildIntakeDays } from "../support/progressData";
import { getDateDaysAgo } from "../support/seededAccount";
import { expect, test } from "./fixtures";

const LAST_SUNDAY = addCalendarDays(getWeekStart(getDateDaysAgo(0)), -1);
const ADJUSTMENT_TEXT =
  "Your goals have adapted: protein from 150 g to 169 g, calories from 2,400 kcal to 2,385 kcal.";

function listDeliveredTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const { delivered } = JSON.parse(localStorage["wheypoint.notifier"]).state;
    return delivered.map(({ text }: { text: string }) => text);
  });
}

test("turning adaptive goals on adjusts them once, with a notification and a notice", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount({ tier: "paid", records: buildCutRecords(LAST_SUNDAY) });
  await openSettings(page);
  await page.getByRole("switch", { name: "Adaptive goals" }).click();
  await findButton(page, "Turn on").click();
  await findButton(page, "Close").click();
  await expectProtein(page, 0, 169);
  await expect(page.getByText(ADJUSTMENT_TEXT).first()).toBeVisible();

  await findButton(page, "Dismiss goals notice").click();
  await expect(findButton(page, "Dismiss goals notice")).toBeHidden();
  await page.reload();
  await waitUntilSynced(page);
  await expect(findButton(page, "Dismiss goals notice")).toBeHidden();
  expect(await listDeliveredTexts(page)).toEqual([ADJUSTMENT_TEXT]);
});

test("turning adaptive goals on shows the change first, keeps today met and can be undone", async ({
  page,
  signInToNewAccount,
}) => {
  const days = [...buildIntakeDays(LAST_SUNDAY), ...buildIntakeDays(getDateDaysAgo(0), 1)];
  await signInToNewAccount({ tier: "paid", records: buildCutRecords(LAST_SUNDAY, { days }) });
  await waitUntilSynced(page);
  await openSettings(page);
  await page.getByRole("switch", { name: "Adaptive goals" }).click();
  await expect(page.getByRole("dialog")).toContainText(/150 g to 169 g.* start tomorrow/);
  await findButton(page, "Turn on").click();
  await findButton(page, "Close").click();
  await expect(findButton(page, "Undo goal change")).toBeVisible();
  await expectProtein(page, 150, 150);

  await findButton(page, "Undo goal change").click();
  await expect(page.getByText("Goals set to 150 g protein and 2,400 kcal.")).toBeVisible();
  await expect(findButton(page, "Undo goal change")).toBeHidden();
});

test("adaptive goals hold, and say why, for someone who logs only protein", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount({
    tier: "paid",
    profile: { adaptiveGoals: true },
    records: buildCutRecords(LAST_SUNDAY, { days: buildIntakeDays(LAST_SUNDAY, 28, 600) }),
  });
  await expect(page.getByText(/on hold: .* below what you burn at rest/)).toBeVisible();
  await expectProtein(page, 0, 150);
});

test("adaptive goals do not run on the free tier", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount({
    profile: { adaptiveGoals: true },
    records: buildCutRecords(LAST_SUNDAY),
  });
  await waitUntilSynced(page);
  await expectProtein(page, 0, 150);
  await openSettings(page, /^Adaptive goals/);
  await expect(findPaywall(page)).toBeVisible();
});
