import type { Meal } from "@/domain/meal";
import {
  expectProtein,
  findButton,
  findEntryRows,
  findSegment,
  openSearch,
  quickAdd,
} from "../support/appActions";
import { buildWeighedEntry, createEntryChange, getTableFood } from "../support/records";
import { getDateDaysAgo } from "../support/seededAccount";
import { expect, test } from "./fixtures";

function createTableFoodChange(daysAgo: number, meal: Meal, name: string, grams: number) {
  return createEntryChange(
    buildWeighedEntry({ date: getDateDaysAgo(daysAgo), meal }, { food: getTableFood(name), grams }),
  );
}

test.beforeEach(({ signInToNewAccount }) =>
  signInToNewAccount({
    records: [
      createTableFoodChange(2, "lunch", "Chicken breast, grilled", 150),
      createTableFoodChange(1, "lunch", "Chicken breast, grilled", 170),
      createTableFoodChange(1, "breakfast", "Egg, hard-boiled", 100),
      createTableFoodChange(1, "breakfast", "Whey protein powder", 30),
    ],
  }),
);

test("a chip logs a usual food at its last amount and then goes", async ({ page }) => {
  const chip = findButton(page, /^Lunch: add Chicken breast, grilled, 170 g/);
  await chip.click();

  await expectProtein(page, 51);
  await expect(chip).toBeHidden();
});

test("an empty search lists the meal's usual foods first", async ({ page }) => {
  await openSearch(page);

  await expect(findButton(page, /^Log /).first()).toHaveAccessibleName(
    /^Log Chicken breast, grilled, .*, 170 g$/,
  );
});

test("Same as yesterday logs the whole meal with one undo", async ({ page }) => {
  await findButton(page, /^Breakfast: add Same as yesterday/).click();
  await expect(findEntryRows(page)).toHaveCount(2);
  await findButton(page, "Undo").click();

  await expect(findEntryRows(page)).toHaveCount(0);
});

test("a logged meal is copied to another day and meal", async ({ page }) => {
  await findButton(page, "Previous day").click();
  await findButton(page, "Lunch menu").click();
  await findSegment(page, "Breakfast").click();
  await findButton(page, "Copy to Today").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await findButton(page, "Next day").click();

  await expect(page.getByRole("img", { name: "Breakfast: 51.2 g protein" })).toBeVisible();
});

test("one tap on a suggestion closes the gap", async ({ page }) => {
  await quickAdd(page, { "Protein (g)": "84" });
  await findButton(page, /^66 g to go/).click();
  await expect(findButton(page, /^Log /)).toHaveCount(3);
  await findButton(page, "Log Chicken breast, grilled").click();

  await expect(page.getByText("Protein goal met", { exact: true })).toBeVisible();
});

test("a pair closes a gap that no single food can", async ({ page }) => {
  await quickAdd(page, { "Protein (g)": "55" });
  await findButton(page, /^95 g to go · .+ and .+ would do it$/).click();
  await findButton(page, /^Log /).first().click();

  await expect(page.getByText("Protein goal met", { exact: true })).toBeVisible();
});

test("a vegetarian is offered no meat or fish", async ({ page }) => {
  await quickAdd(page, { "Protein (g)": "100" });
  await findButton(page, /^50 g to go/).click();
  await findSegment(page, "Vegetarian").click();

  await expect(findButton(page, /^Log .*(chicken|turkey|beef|cod|tuna|salmon)/i)).toHaveCount(0);
  await expect(findButton(page, /^Log /)).toHaveCount(3);
});

test("a hidden food is not suggested until it is restored", async ({ page }) => {
  const suggestion = findButton(page, "Log Chicken breast, grilled");
  await quickAdd(page, { "Protein (g)": "84" });
  await findButton(page, /^66 g to go/).click();
  await findButton(page, "Don’t suggest this: Chicken breast, grilled").click();
  await findButton(page, "Show 1 hidden food").click();
  await expect(suggestion).toBeHidden();
  await findButton(page, /^Suggest again/).click();

  await expect(suggestion).toBeVisible();
});
