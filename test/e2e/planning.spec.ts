import type { Page } from "@playwright/test";
import { formatRelativeDay } from "@/domain/calendarDate";
import type { Meal } from "@/domain/meal";
import {
  expectProtein,
  findButton,
  findEntryRows,
  findSegment,
  openTab,
  quickAdd,
} from "../support/appActions";
import {
  buildFood,
  buildQuickEntry,
  buildWeighedEntry,
  createEntryChange,
} from "../support/records";
import { getDateDaysAgo } from "../support/seededAccount";
import { expect, test } from "./fixtures";

function createMealChange(daysAhead: number, meal: Meal, nameSnapshot: string, proteinG: number) {
  const date = getDateDaysAgo(-daysAhead);
  return createEntryChange(buildQuickEntry(date, { meal, nameSnapshot, proteinG }));
}

function findCopyTarget(page: Page, daysAhead: number) {
  const dayName = formatRelativeDay(getDateDaysAgo(-daysAhead), getDateDaysAgo(0));
  return page.getByRole("checkbox", { name: `${dayName}, ` });
}

test.describe("with breakfast and lunch today, and soup planned for tomorrow", () => {
  test.beforeEach(({ signInToNewAccount }) =>
    signInToNewAccount({
      records: [
        createMealChange(0, "breakfast", "Shake", 30),
        createMealChange(0, "lunch", "Chili", 54),
        createMealChange(0, "lunch", "Rice", 8),
        createMealChange(1, "lunch", "Soup", 10),
      ],
    }),
  );

  test("a meal is copied to several days, which show what they hold", async ({ page }) => {
    await findButton(page, "Lunch menu").click();
    await expect(findCopyTarget(page, 0)).toBeDisabled();
    await expect(findCopyTarget(page, 1)).toContainText("10 g protein · Soup");
    await findCopyTarget(page, 1).click();
    await findCopyTarget(page, 2).click();
    await findButton(page, "Copy to 2 days").click();

    await findButton(page, "Next day").click();
    await expectProtein(page, 72);
    await findButton(page, "Next day").click();
    await expectProtein(page, 62);
  });

  test("a day is copied with its meals", async ({ page }) => {
    await findButton(page, "Copy this day").click();
    await findCopyTarget(page, 1).click();
    await findButton(page, "Copy to Tomorrow").click();
    await findButton(page, "Next day").click();

    await expect(page.getByRole("img", { name: "Lunch: 72 g protein" })).toBeVisible();
    await expect(page.getByRole("img", { name: "Breakfast: 30 g protein" })).toBeVisible();
  });

  test("a meal is moved with one undo", async ({ page }) => {
    await findButton(page, "Lunch menu").click();
    await findButton(page, "Move").click();
    await findSegment(page, "Breakfast").click();
    await findButton(page, "Move to Breakfast").click();
    await expect(page.getByRole("img", { name: "Breakfast: 92 g protein" })).toBeVisible();
    await findButton(page, "Undo").click();

    await expect(page.getByRole("img", { name: "Lunch: 62 g protein" })).toBeVisible();
  });

  test("a meal is cleared with one undo, which survives opening an entry", async ({ page }) => {
    await findButton(page, "Lunch menu").click();
    await findButton(page, "Clear").click();
    await expectProtein(page, 30);
    await findEntryRows(page, "Shake").click();
    await findButton(page.getByRole("dialog"), "Undo").click();
    await findButton(page, "Close").click();

    await expectProtein(page, 92);
  });
});

test("food is planned up to 7 days ahead, and the tab returns to today", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount();
  for (let dayCount = 0; dayCount < 7; dayCount++) await findButton(page, "Next day").click();
  await expect(findButton(page, "Next day")).toBeDisabled();
  await quickAdd(page, { "Protein (g)": "40" });
  await expectProtein(page, 40);
  await expect(page.getByRole("heading", { name: "Today" })).toBeHidden();
  await openTab(page, "Today");

  await expectProtein(page, 0);
});

test("planned food touches no streak, habit or report", async ({ page, signInToNewAccount }) => {
  const steak = { food: buildFood({ name: "Steak", source: "usda", protein100: 30 }), grams: 590 };
  await signInToNewAccount({
    tier: "paid",
    records: [
      createMealChange(0, "breakfast", "Shake", 150),
      createEntryChange(buildWeighedEntry({ date: getDateDaysAgo(-1), meal: "lunch" }, steak)),
    ],
  });

  await expect(page.getByRole("img", { name: /day streak/ })).toHaveAccessibleName("1 day streak");
  await expect(findButton(page, /^Lunch: add Steak/)).toBeHidden();
  await openTab(page, "Reports");
  const chart = page.getByLabel(/^Protein by/);
  await expect(chart).toHaveAccessibleName(/150 g/);
  await expect(chart).not.toHaveAccessibleName(/177 g/);
});
