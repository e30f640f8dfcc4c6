import { randomUUID } from "node:crypto";
import { test } from "../e2e/fixtures";
import {
  fillFields,
  findButton,
  findField,
  findSegment,
  openSearch,
  openTab,
} from "../support/appActions";
import { createNumberedFoodChanges, createSavedMealChange } from "../support/myFoodsRecords";
import {
  buildFood,
  buildQuickEntry,
  createEntryChange,
  createFoodChange,
  getTableFood,
  LONG_FOOD_NAME,
} from "../support/records";
import { getDateDaysAgo } from "../support/seededAccount";
import { captureScreen, scrollDown } from "./captureScreen";

test.use({ allowsNetworkErrors: true });

test("no foods or meals yet", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount();
  await openSearch(page);
  await findSegment(page, "Meals").click();
  await captureScreen(page, "meals-tab-empty");
  await findButton(page, "Done").click();
  await openTab(page, "My foods");
  await captureScreen(page, "foods-empty");
  await findButton(page, "Create a food").click();
  await captureScreen(page, "food-editor-new");
  await findSegment(page, "Per serving").click();
  await findButton(page, "Save food").click();
  await captureScreen(page, "food-editor-errors");
  await findButton(page, "Close").click();
  await findButton(page, "Discard").click();
  await findSegment(page, "Meals").click();
  await captureScreen(page, "meals-empty");
  await findButton(page, "Create a meal").click();
  await findButton(page, "Save meal").click();
  await captureScreen(page, "meal-editor-errors");
  await page.goto(`/custom-food?id=${randomUUID()}`);
  await findButton(page, "Go back").waitFor();
  await captureScreen(page, "food-editor-deleted");
});

test("foods and meals at the free limit, offline", async ({ page, signInToNewAccount }) => {
  const longFood = buildFood({ name: `A ${LONG_FOOD_NAME}`, brand: "Northfield Farms" });
  const bar = buildFood({
    name: "Crunch bar",
    brand: "Ironleaf",
    barcode: "2000000000022",
    kcal100: 214 / 0.6,
    protein100: 20 / 0.6,
    defaultPortionG: 60,
    serving: { name: "bar", grams: 60 },
  });
  const whey = { food: getTableFood("Whey protein powder"), grams: 30 };
  const eggs = { food: getTableFood("Egg, hard-boiled"), grams: 100 };
  await signInToNewAccount({
    records: [
      ...[longFood, bar].map(createFoodChange),
      ...createNumberedFoodChanges(8),
      createSavedMealChange("Post-workout", [whey, eggs, { food: bar, grams: 60 }]),
      createSavedMealChange(LONG_FOOD_NAME, [{ food: longFood, grams: 4555 }]),
      createSavedMealChange("Protein pancakes", [whey, eggs], { servingCount: 2 }),
      createEntryChange(buildQuickEntry(getDateDaysAgo(0))),
    ],
  });
  await openTab(page, "My foods");
  await findButton(page, /^Edit Crunch bar/).click();
  await page.context().setOffline(true);
  await findButton(page, "Delete food").waitFor();
  await scrollDown(page);
  await captureScreen(page, "food-editor");
  await fillFields(page, { "Carbs (g)": "18", "Fat (g)": "7" });
  await findButton(page, "Save food").click();
  await captureScreen(page, "foods");
  await findField(page, "Filter foods").fill("tofu");
  await captureScreen(page, "foods-no-match");
  await findButton(page, "New food").click();
  await captureScreen(page, "food-editor-limit");
  await findButton(page, "Close").click();

  await findSegment(page, "Meals").click();
  await captureScreen(page, "meals");
  await findButton(page, /^Edit Post-workout/).click();
  await captureScreen(page, "meal-editor");
  await findButton(page, /^Edit Whey/).click();
  await captureScreen(page, "meal-amount");
  await findButton(page, "Set amount").click();
  await findButton(page, "Add food").click();
  await captureScreen(page, "meal-food");
  await findButton(page, "Done").click();
  await findButton(page, "Save meal").click();

  await openTab(page, "Today");
  await openSearch(page);
  await findSegment(page.getByRole("dialog"), "Meals").click();
  await findButton(page, /^Log Post-workout/).click();
  await captureScreen(page, "meals-tab");
  await findButton(page, /^Change amount of Post-workout/).click();
  await findSegment(page, "Half").click();
  await page.getByRole("checkbox", { name: /Crunch bar/ }).click();
  await captureScreen(page, "meal-portion");
  await findButton(page, "Add to Lunch").click();
  await findButton(page, "Done").click();
  await findButton(page, "Lunch menu").click();
  await findButton(page, "Save as a meal").click();
  await captureScreen(page, "meal-editor-from-diary");
});
