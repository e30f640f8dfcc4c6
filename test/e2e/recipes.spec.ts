import type { Page } from "@playwright/test";
import {
  fillFields,
  findButton,
  findEntryRows,
  findField,
  findSegment,
  openSearch,
  openTab,
} from "../support/appActions";
import { createSavedMealChange } from "../support/myFoodsRecords";
import { buildFood } from "../support/records";
import { expect, test } from "./fixtures";

/** 338 g of protein. */
const INGREDIENTS = [
  { food: buildFood({ name: "Beef and beans", protein100: 16.9 }), grams: 2000 },
];

async function openMyRecord(page: Page, segmentName: string): Promise<void> {
  await openTab(page, "My foods");
  await findSegment(page, segmentName).click();
  await findButton(page, /^Edit Sunday chili/).click();
}

test("a saved meal becomes a recipe, which logs any grams as one entry", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount({ records: [createSavedMealChange("Sunday chili", INGREDIENTS)] });
  await openMyRecord(page, "Meals");
  await findButton(page, "Make it a recipe").click();
  await findButton(page, "Save recipe").click();
  await expect(page.getByRole("alert")).toHaveText("Enter a weight, servings or both");
  await fillFields(page, { "Cooked weight (g)": "2,500" });
  await findButton(page, "Save recipe").click();

  await openTab(page, "Today");
  await openSearch(page);
  await findField(page, "Search foods").fill("sunday chili 400g");
  await findButton(page, /^Log Sunday chili,/).click();
  await findButton(page, "Done").click();
  await expect(findEntryRows(page)).toHaveText([/Sunday chili.*400 g.*54.1 g/]);
});

test("cooking a recipe again leaves its past entries alone", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount({
    records: [createSavedMealChange("Sunday chili", INGREDIENTS, { servingCount: 4 })],
  });
  async function logOneServing() {
    await openTab(page, "Today");
    await openSearch(page);
    await findSegment(page.getByRole("dialog"), "Meals").click();
    await findButton(page, /^Log Sunday chili,/).click();
    await findButton(page, "Done").click();
  }

  await logOneServing();
  await openMyRecord(page, "Recipes");
  await fillFields(page, { Servings: "10" });
  await findButton(page, "Save recipe").click();
  await logOneServing();

  await expect(findEntryRows(page)).toHaveText([/84.5 g/, /33.8 g/]);
});

test("Done asks before it discards a pasted list of ingredients", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount({
    records: [createSavedMealChange("Sunday chili", INGREDIENTS, { servingCount: 4 })],
  });
  await openMyRecord(page, "Recipes");
  await findButton(page, "Type or paste ingredients").click();
  await findField(page, "Search foods").fill("2 onions\n3 carrots");
  await findButton(page, "Add 2 foods").waitFor();
  await findButton(page, "Done").click();
  await findButton(page, "Keep editing").click();
  await findButton(page, "Add 2 foods").click();

  await expect(page.getByRole("dialog", { name: "Add ingredients" })).toBeHidden();
  await expect(page.getByText("Carrot, raw")).toBeVisible();
});

test("the Meals tab offers a recipe at the amount last logged", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount({
    records: [createSavedMealChange("Sunday chili", INGREDIENTS, { cookedGrams: 2500 })],
  });
  await openSearch(page);
  await findField(page, "Search foods").fill("sunday chili 350g");
  await findButton(page, /^Log Sunday chili,.* 350 g$/).click();
  await findSegment(page.getByRole("dialog"), "Meals").click();

  await expect(findButton(page, /^Log Sunday chili,.* 350 g$/)).toBeVisible();
});
