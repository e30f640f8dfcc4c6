import type { Page } from "@playwright/test";
import {
  expectProtein,
  fillFields,
  findButton,
  findEntryRows,
  findField,
  findSegment,
  openSearch,
  openTab,
  quickAdd,
} from "../support/appActions";
import { createSavedMealChange } from "../support/myFoodsRecords";
import { buildFood, createFoodChange, getTableFood } from "../support/records";
import { expect, test } from "./fixtures";

async function logSavedMeal(page: Page, name: string): Promise<void> {
  await openTab(page, "Today");
  await openSearch(page);
  await findSegment(page.getByRole("dialog"), "Meals").click();
  await findButton(page, new RegExp(`^Log ${name},`)).click();
  await findButton(page, "Done").click();
}

test.beforeEach(({ signInToNewAccount }) => {
  const quark = buildFood({ name: "Quark", protein100: 12 });
  const items = [
    { food: quark, grams: 250 },
    { food: getTableFood("Egg, hard-boiled"), grams: 100 },
  ];
  return signInToNewAccount({
    records: [createFoodChange(quark), createSavedMealChange("Quark bowl", items)],
  });
});

test("a meal logs one entry per item, with one undo", async ({ page }) => {
  await logSavedMeal(page, "Quark bowl");
  await expect(findEntryRows(page)).toHaveCount(2);
  await findButton(page, "Undo").click();

  await expect(findEntryRows(page)).toHaveCount(0);
});

test("a meal logs its foods' current values", async ({ page }) => {
  await openTab(page, "My foods");
  await findButton(page, /^Edit Quark,/).click();
  await fillFields(page, { "Protein (g)": "10" });
  await findButton(page, "Save food").click();
  await logSavedMeal(page, "Quark bowl");

  await expectProtein(page, 38);
});

test("a meal keeps the latest values of a food that was corrected, then deleted", async ({
  page,
}) => {
  await openTab(page, "My foods");
  await findButton(page, /^Edit Quark,/).click();
  await fillFields(page, { Name: "Lean quark", "Protein (g)": "10" });
  await findButton(page, "Save food").click();
  await findButton(page, /^Edit Lean quark,/).click();
  await findButton(page, "Delete food").click();
  await logSavedMeal(page, "Quark bowl");

  await expect(findEntryRows(page, "Lean quark")).toContainText("25 g");
});

test("a meal logs at a double, without an unticked item", async ({ page }) => {
  await openSearch(page);
  await findSegment(page, "Meals").click();
  await findButton(page, /^Change amount of Quark bowl/).click();
  await findSegment(page, "Double").click();
  await page.getByRole("checkbox", { name: /Egg/ }).click();
  await findButton(page, "Add to Lunch").click();
  await findButton(page, "Done").click();

  await expect(findEntryRows(page)).toHaveText([/Quark.*500 g/]);
});

test("a logged meal is saved without its quick adds", async ({ page }) => {
  await logSavedMeal(page, "Quark bowl");
  await quickAdd(page, { "Protein (g)": "20" });
  await findButton(page, "Lunch menu").click();
  await findButton(page, "Save as a meal").click();
  await expect(page.getByText(/^1 quick add left out/)).toBeVisible();
  await fillFields(page, { Name: "Desk lunch" });
  await findButton(page, "Save meal").click();
  await openTab(page, "My foods");
  await findSegment(page, "Meals").click();

  await expect(findButton(page, /^Edit Desk lunch, .*, 43.5 g protein/)).toBeVisible();
});

test.describe("the editor", () => {
  test.beforeEach(async ({ page }) => {
    await openTab(page, "My foods");
    await findSegment(page, "Meals").click();
  });

  test("dismisses the Undo of a removed item on closing", async ({ page }) => {
    await findButton(page, /^Edit Quark bowl/).click();
    await findButton(page, /Egg, hard-boiled/).click();
    await findButton(page, "Remove").click();
    await findButton(page, "Save meal").click();

    // The timeout is shorter than a toast's own duration.
    await expect(page.getByRole("status")).toHaveText([/Saved Quark bowl/], { timeout: 3000 });
  });

  test("builds a meal from search results", async ({ page }) => {
    await findButton(page, "New meal").click();
    await fillFields(page, { Name: "Eggs" });
    await findButton(page, "Add food").click();
    await findField(page, "Search foods").fill("4 boiled eggs");
    await findButton(page, /^Add Egg, hard-boiled/).click();
    await findButton(page, "Done").click();
    await findButton(page, "Save meal").click();

    await expect(findButton(page, /^Edit Eggs, .*, 27 g protein/)).toBeVisible();
  });

  test("changes and removes items", async ({ page }) => {
    await findButton(page, /^Edit Quark bowl/).click();
    await findButton(page, /^Edit Quark,/).click();
    await findField(page, "Amount (g)").fill("500");
    await findButton(page, "Set amount").click();
    await findButton(page, /^Edit Egg,/).click();
    await findButton(page, "Remove").click();
    await findButton(page, "Save meal").click();

    await expect(findButton(page, /^Edit Quark bowl, Quark, 60 g protein/)).toBeVisible();
  });

  test("refuses an empty meal", async ({ page }) => {
    await findButton(page, "New meal").click();
    await findButton(page, "Save meal").click();

    await expect(page.getByRole("alert")).toHaveText(["Enter a name", "Add at least one food"]);
  });

  test("deletes a meal, with undo", async ({ page }) => {
    await findButton(page, /^Edit Quark bowl/).click();
    await findButton(page, "Delete meal").click();
    await expect(findButton(page, "Create a meal")).toBeVisible();
    await findButton(page, "Undo").click();

    await expect(findButton(page, /^Edit Quark bowl/)).toBeVisible();
  });
});
