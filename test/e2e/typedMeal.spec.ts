import type { Page } from "@playwright/test";
import { findButton, findEntryRows, findField, openSettings, openTab } from "../support/appActions";
import { createSavedMealChange } from "../support/myFoodsRecords";
import { buildFood, buildQuickEntry, createEntryChange } from "../support/records";
import { getDateDaysAgo } from "../support/seededAccount";
import { expect, test } from "./fixtures";

async function typeIntoBreakfast(page: Page, text: string) {
  await findButton(page, "Add food to Breakfast").click();
  await findField(page, "Search foods").fill(text);
}

test("a typed meal logs with one tap, and one Undo removes it", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount();
  await typeIntoBreakfast(page, "3 eggs, 2 slices of toast with butter and a large latte");
  await findButton(page, "Add 4 foods").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(findEntryRows(page)).toHaveText([/3 eggs/, /2 slices/, /Butter/, /Latte/]);

  await findButton(page, "Undo").click();
  await expect(findEntryRows(page)).toHaveCount(0);
});

test("a meal longer than the screen logs without scrolling", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount();
  const foods = "oats, milk, whey, banana, blueberries, honey, almonds, skyr, egg, toast, butter";
  await typeIntoBreakfast(page, foods);
  await expect(findButton(page, "Add all")).toBeInViewport();
  await findButton(page, "Add all").click();
  await expect(page.getByText("Logged 11 foods")).toBeVisible();
});

for (const [text, note] of [
  ["200g rice, 150g chicken xacuti", "Only similar"],
  ["200g rice, 150g chicken, no mayo", "Not counted separately"],
]) {
  test(`a meal with the note "${note}" has no Add all`, async ({ page, signInToNewAccount }) => {
    await signInToNewAccount();
    await typeIntoBreakfast(page, text);
    await expect(page.getByText(note)).toBeVisible();
    await expect(findButton(page, "Add all")).toBeHidden();
  });
}

test("changed, swapped and removed rows survive further typing", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount();
  await typeIntoBreakfast(page, "200g chicken, 150g rice, broccoli");
  await findButton(page, /^Change amount of Chicken/).click();
  await findField(page, /^Amount/).fill("220");
  await findButton(page, "Use this amount").click();
  await findButton(page, /^White rice/).click();
  await findField(page.getByRole("dialog", { name: "Swap food" }), "Search foods").fill("quinoa");
  await findButton(page, /^Use Quinoa, cooked/).click();
  await findButton(page, /^Broccoli/).click();
  await findButton(page, "Remove from this meal").click();
  await findField(page, "Search foods").fill("200g chicken, 150g rice, broccoli and an apple");
  await findButton(page, "Add 3 foods").click();

  await expect(findEntryRows(page)).toHaveText([/Chicken.*220 g/, /Quinoa.*150 g/, /Apple/]);
});

test("a named meal is logged into that meal, and saved on the way", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount();
  await typeIntoBreakfast(page, "For dinner I had an apple and a banana");
  await expect(page.getByRole("heading", { name: "Add to Dinner" })).toBeVisible();
  await findButton(page, "Add and save as a meal").click();
  await expect(findEntryRows(page)).toHaveCount(2);

  await openTab(page, "My foods");
  await page.getByRole("radio", { name: /meals/i }).click();
  await expect(page.getByText("Apple + Banana", { exact: true })).toBeVisible();
});

test("closing the sheet on a typed meal asks first", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount();
  await typeIntoBreakfast(page, "2 eggs and toast");
  await findButton(page, "Add 2 foods").waitFor();
  await findButton(page, "Done").click();

  await expect(page.getByText("Discard this meal?")).toBeVisible();
});

test("typed figures offer a quick add", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount();
  await typeIntoBreakfast(page, "40p 500 kcal");
  await findButton(page, "Quick add to Breakfast").click();

  await expect(findEntryRows(page)).toHaveText([/Quick add.*500 kcal.*40 g/]);
});

test("a similar food opens Portion instead of logging", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount();
  await typeIntoBreakfast(page, "chicken qwxzy");
  await expect(page.getByText("No exact match for “qwxzy”")).toBeVisible();
  await findButton(page, /^Open Chicken/)
    .first()
    .click();

  await expect(page.getByRole("dialog", { name: "Portion" })).toBeVisible();
});

test("search finds a saved meal and a named quick add", async ({ page, signInToNewAccount }) => {
  const foods = ["Isolate", "Jumbo oats"].map((name) => ({ food: buildFood({ name }), grams: 40 }));
  const quickEntry = buildQuickEntry(getDateDaysAgo(3), { nameSnapshot: "Canteen special" });
  await signInToNewAccount({
    records: [createSavedMealChange("Bulk blend", foods), createEntryChange(quickEntry)],
  });
  await typeIntoBreakfast(page, "bulk");
  await findButton(page, /^Log Bulk blend, Saved meal/).click();
  await findField(page, "Search foods").fill("canteen");
  await findButton(page, /^Log Canteen special, Quick add/).click();
  await findButton(page, "Done").click();

  await expect(findEntryRows(page)).toHaveText([/Isolate/, /Jumbo oats/, /Canteen special/]);
});

test("the region chosen in Settings sizes a pint", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount();
  await openSettings(page, /Food region/);
  await page.getByRole("radio", { name: /^Germany/ }).click();
  await findButton(page, "Back").click();
  await findButton(page, "Close").click();
  await typeIntoBreakfast(page, "a pint of water");

  await expect(findButton(page, /^Log /).first()).toHaveAccessibleName(/1 pint, 500 g$/);
});
