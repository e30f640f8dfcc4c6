import type { Page } from "@playwright/test";
import { formatCalendarDate } from "@/domain/calendarDate";
import { getMonthRange } from "@/domain/month";
import { createWeighInChange } from "@/domain/sync/recordChanges";
import {
  expectProtein,
  findButton,
  findEntryRows,
  findField,
  findSegment,
  openTab,
  signIn,
  swipeRow,
} from "../support/appActions";
import { buyPlan, findPaywall, lapsePlan } from "../support/billingActions";
import { buildCutRecords, buildFallingWeighIns, buildIntakeDays } from "../support/progressData";
import { buildQuickEntry, createEntryChange } from "../support/records";
import { getDateDaysAgo } from "../support/seededAccount";
import { expect, test } from "./fixtures";

function findWeightChart(page: Page) {
  return page.getByRole("img", { name: /^Weight chart: / });
}

test("acceptance 10: 28 days of 2,500 kcal and a trend falling 0.05 kg a day show 2,885", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount({ tier: "paid", records: buildCutRecords(getDateDaysAgo(1)) });
  await openTab(page, "Progress");
  await expect(page.getByText("2,885", { exact: true })).toBeVisible();
  await expect(page.getByText("28 of 28 days")).toBeVisible();
  await expect(page.getByText("estimates and not medical advice")).toBeVisible();

  await test.step("a touch on each chart reads out the date and value", async () => {
    await findWeightChart(page).click({ position: { x: 5, y: 60 } });
    await expect(page.getByText(/: 88\.6 kg, trend 89 kg$/)).toBeVisible();
    await page
      .getByRole("img", { name: /^Expenditure and intake/ })
      .click({ position: { x: 310, y: 60 } });
    await expect(page.getByText("Today: burn 2,885, eat 2,500 kcal")).toBeVisible();
  });

  await test.step("a drag along the weight chart moves the reading to its last day", async () => {
    const chart = findWeightChart(page);
    await chart.dragTo(chart, {
      sourcePosition: { x: 5, y: 60 },
      targetPosition: { x: 320, y: 60 },
      steps: 8,
    });
    await expect(page.getByText("Today: trend 84.5 kg")).toBeVisible();
  });
});

test("a partly logged day left out of expenditure is left out on another device", async ({
  page,
  signInToNewAccount,
  openOtherDevice,
}) => {
  const days = [
    ...buildIntakeDays(getDateDaysAgo(2), 27),
    ...buildIntakeDays(getDateDaysAgo(1), 1, 600),
  ];
  const account = await signInToNewAccount({
    tier: "paid",
    records: buildCutRecords(getDateDaysAgo(1), { days }),
  });
  await openTab(page, "Progress");
  await expect(page.getByText("2,817", { exact: true })).toBeVisible();
  await page.getByRole("checkbox", { name: /^Leave out .* 600 kcal$/ }).click();
  await expect(page.getByText("2,885", { exact: true })).toBeVisible();

  const otherPage = await openOtherDevice();
  await signIn(otherPage, account);
  await openTab(otherPage, "Progress");
  await expect(otherPage.getByRole("checkbox", { name: /^Leave out / })).toBeChecked();
});

test("a weigh-in in pounds is backdated, edited, deleted and restored", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount({
    profile: { units: "imperial" },
    records: [createWeighInChange({ date: getDateDaysAgo(0), kg: 100.2 })],
  });
  await openTab(page, "Progress");
  await findButton(page, "Add weight").click();
  await findField(page, "Weight (lb)").fill("233");
  await findButton(page, "Previous day").click();
  await findButton(page, "Save").click();
  await findButton(page, "Yes, keep it").click();
  await expect(findWeightChart(page)).toHaveAccessibleName(/2 weigh-ins .* Trend from 233 lb/);

  await findButton(page, /^Weigh-ins/).click();
  const rows = findEntryRows(page);
  await rows.filter({ hasText: "233 lb" }).click();
  await expect(findField(page, "Weight (lb)")).toHaveValue("233");
  await findField(page, "Weight (lb)").fill("231,5");
  await findButton(page, "Next day").click();
  await expect(page.getByText("Saving replaces this day’s 220.9 lb.")).toBeVisible();
  await findButton(page, "Save").click();
  await expect(rows).toHaveText([/231\.5 lb/]);
  await findButton(page, "Undo").last().click();
  await expect(rows).toHaveText([/220\.9 lb/, /233 lb/]);

  await swipeRow(rows.first(), "left");
  await expect(rows).toHaveText([/233 lb/]);
  await rows.click();
  await findButton(page, "Delete").click();
  await expect(page.getByText("No weigh-ins to show.")).toBeVisible();
});

test("a heatmap day opens its diary", async ({ page, signInToNewAccount }) => {
  const date = getMonthRange(getDateDaysAgo(0), -1).from;
  await signInToNewAccount({
    tier: "paid",
    records: [createEntryChange(buildQuickEntry(date, { proteinG: 155 }))],
  });
  await openTab(page, "Progress");
  await findButton(page, "Previous month").click();
  await findButton(page, `${formatCalendarDate(date, "EEEE d MMMM yyyy")}, goal met`).click();
  await expectProtein(page, 155);
});

test("old weights and paid figures show only while the plan lasts", async ({
  page,
  signInToNewAccount,
}) => {
  const account = await signInToNewAccount({ records: buildCutRecords(getDateDaysAgo(1)) });
  await openTab(page, "Progress");
  await expect(findWeightChart(page)).toHaveAccessibleName(
    /30 weigh-ins .* from 85.9 kg to 84.5 kg/,
  );
  await expect(page.getByText(/2,885|75 kg by/)).toHaveCount(0);

  await findSegment(page, "All").click();
  await buyPlan(page);
  await expect(findWeightChart(page)).toHaveAccessibleName(/120 weigh-ins/);
  await expect(page.getByText(/2,885|75 kg by/)).toHaveCount(2);

  await lapsePlan(page, account.id);
  await expect(findWeightChart(page)).toHaveAccessibleName(/30 weigh-ins/);
  await findButton(page, /^Expenditure/).click();
  await expect(findPaywall(page)).toBeVisible();
  await page.goto(`/weigh-in?date=${getDateDaysAgo(31)}`);
  await expect(findButton(page, "See your full history")).toBeVisible();
  await expect(findField(page, "Weight (kg)")).toHaveCount(0);
});

test("a likely typo is queried before it is saved", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount({ records: [createWeighInChange({ date: getDateDaysAgo(1), kg: 84 })] });
  await openTab(page, "Progress");
  await findButton(page, "Add weight").click();
  await findField(page, "Weight (kg)").fill("48.2");
  await findButton(page, "Save").click();
  await expect(page.getByRole("dialog", { name: "Is 48.2 kg right?" })).toContainText("84 kg");

  await findButton(page, "Correct it").click();
  await findField(page, "Weight (kg)").fill("84.2");
  await findButton(page, "Save").click();
  await expect(findButton(page, /^Weigh-ins Latest: 84.2 kg/)).toBeVisible();
});

test("an old trend says so, and a fresh one that has passed the target has reached it", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount({
    tier: "paid",
    profile: { targetWeightKg: 84 },
    records: buildFallingWeighIns(getDateDaysAgo(20)).map(createWeighInChange),
  });
  await openTab(page, "Progress");
  await expect(findWeightChart(page)).toHaveAccessibleName(/72 weigh-ins/);
  await expect(page.getByText("No weigh-in for 20 days")).toBeVisible();
  await expect(page.getByText(/kg a week|84 kg by/)).toHaveCount(0);

  await findButton(page, "Add weight").click();
  await findField(page, "Weight (kg)").fill("83");
  await findButton(page, "Save").click();
  await expect(page.getByText("Target reached")).toBeVisible();
  await findButton(page, "Set your next target").click();
  await findField(page, "Target weight (kg)").fill("86");
  await findButton(page, "Save").click();
  await expect(page.getByText("Keep weighing in to get a target date")).toBeVisible();
});

test("after a purchase, the card that was tapped is in view", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount({ records: buildCutRecords(getDateDaysAgo(1)) });
  await openTab(page, "Progress");
  await findButton(page, /^Consistency/).click();
  await buyPlan(page);

  await expect(page.getByText(/^You hit your protein goal/)).toBeInViewport();
});
