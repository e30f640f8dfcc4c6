import { test } from "../e2e/fixtures";
import { fillFields, findButton, findField, findSegment, openTab } from "../support/appActions";
import { createSavedMealChange } from "../support/myFoodsRecords";
import { buildFood, LONG_FOOD_NAME } from "../support/records";
import { captureScreen } from "./captureScreen";

test("recipes", async ({ page, signInToNewAccount }) => {
  const items = [
    { food: buildFood({ name: "Ground beef, 93% lean, raw", category: "meat" }), grams: 1360 },
    { food: buildFood({ name: LONG_FOOD_NAME, category: "legume" }), grams: 510 },
  ];
  await signInToNewAccount({
    records: [createSavedMealChange("Sunday chili", items, { cookedGrams: 2500, servingCount: 6 })],
  });
  await openTab(page, "My foods");
  await findSegment(page, "Recipes").click();
  await captureScreen(page, "recipes");
  await findButton(page, /^Edit Sunday chili/).click();
  await captureScreen(page, "recipe-editor");
  await findButton(page, "Close").click();
  await findButton(page, "New recipe").click();
  await findButton(page, "Save recipe").click();
  await captureScreen(page, "recipe-editor-errors");
  await fillFields(page, { Name: "Weeknight chili", "Cooked weight (g)": "2,500", Servings: "6" });
  await findButton(page, "Type or paste ingredients").click();
  await findField(page, "Search foods").fill(
    "3 lb 93% lean ground beef\n2 cans kidney beans\n28 oz crushed tomatoes\n2 onions",
  );
  await findButton(page, "Add 4 foods").waitFor();
  await captureScreen(page, "recipe-ingredients");
  await findButton(page, "Add 4 foods").click();
  await captureScreen(page, "recipe-pasted");
});
