import {
  fillFields,
  findButton,
  findField,
  findSegment,
  openTab,
  swipeRow,
} from "../support/appActions";
import { buyPlan, findPaywall } from "../support/billingActions";
import { createNumberedFoodChanges, createSavedMealChange } from "../support/myFoodsRecords";
import { buildFood, createFoodChange } from "../support/records";
import { expect, test } from "./fixtures";

test.describe("with one food", () => {
  test.beforeEach(async ({ page, signInToNewAccount }) => {
    const food = buildFood({ name: "Crème quark", barcode: "0042000001007" });
    await signInToNewAccount({ records: [createFoodChange(food)] });
    await openTab(page, "My foods");
  });

  test("a label entered per serving is listed and reopened per serving", async ({ page }) => {
    await findButton(page, "New food").click();
    await findSegment(page, "Per serving").click();
    await fillFields(page, {
      Name: "Crunch bar",
      "Protein (g)": "20,5",
      "Calories (kcal)": "214",
      "Serving size (g)": "50",
      "Portion name": "bar",
    });
    await findButton(page, "Save food").click();
    await findButton(page, /^Edit Crunch bar, 20.5 g protein, 214 kcal, 50 g/).click();

    await expect(findField(page, "Protein (g)")).toHaveValue("20.5");
  });

  test("a serving can have a label's name and no weight", async ({ page }) => {
    await findButton(page, "New food").click();
    await findSegment(page, "Per serving").click();
    await fillFields(page, { Name: "Granola", "Protein (g)": "9", "Portion name": "3/4 cup" });
    await findButton(page, "Save food").click();

    await expect(findButton(page, /^Edit Granola, 9 g protein, 36 kcal, 3\/4 cup/)).toBeVisible();
  });

  test("changing the basis after an edit converts every value", async ({ page }) => {
    await findButton(page, /^Edit Crème quark/).click();
    await fillFields(page, { "Protein (g)": "12", "Default portion (g)": "250" });
    await findSegment(page, "Per serving").click();

    await expect(findField(page, "Protein (g)")).toHaveValue("30");
    await expect(findField(page, "Calories (kcal)")).toHaveValue("375");
  });

  test("an edit shows in the list", async ({ page }) => {
    await findButton(page, /^Edit Crème quark/).click();
    await fillFields(page, { "Protein (g)": "12" });
    await findButton(page, "Save food").click();

    await expect(findButton(page, /^Edit /)).toHaveText([/Crème quark.*12 g protein/]);
  });

  test("a deleted food comes back with Undo", async ({ page }) => {
    await swipeRow(findButton(page, /^Edit Crème quark/), "left");
    await expect(findButton(page, "Create a food")).toBeVisible();
    await findButton(page, "Undo").click();

    await expect(page.getByText("1 of 10 used")).toBeVisible();
  });

  test("two foods cannot share a barcode", async ({ page }) => {
    await findButton(page, "New food").click();
    await fillFields(page, { Name: "Other", "Protein (g)": "5", Barcode: "0 42000 00100 7" });
    await findButton(page, "Save food").click();

    await expect(page.getByRole("alert")).toHaveText(
      "Your food “Crème quark” already has this barcode",
    );
  });

  test("closing the editor asks before discarding a draft", async ({ page }) => {
    await findButton(page, "New food").click();
    await fillFields(page, { Name: "Half typed" });
    await findButton(page, "Close").click();
    await findButton(page, "Keep editing").click();

    await expect(findField(page, "Name")).toHaveValue("Half typed");
  });
});

test.describe("with 500 foods", () => {
  test.beforeEach(async ({ page, signInToNewAccount }) => {
    await signInToNewAccount({ tier: "paid", records: createNumberedFoodChanges(500) });
    await openTab(page, "My foods");
  });

  test("the filter finds one", async ({ page }) => {
    await findField(page, "Filter foods").fill("FOODS 437");

    await expect(findButton(page, /^Edit /)).toHaveText([/Food 437/]);
  });

  test("an editor leaves the list windowed and in place", async ({ page }) => {
    const mountedRows = page.locator('[aria-label^="Edit Food"]');
    await findButton(page, /^Edit Food 15,/).click();
    await fillFields(page, { Brand: "Fjordvik" });
    expect(await mountedRows.count()).toBeLessThan(80);
    await findButton(page, "Save food").click();

    await expect(findButton(page, /^Edit Food 15, Fjordvik/)).toBeInViewport();
    expect(await mountedRows.count()).toBeLessThan(80);
  });
});

test.describe("at the free limit", () => {
  test.beforeEach(async ({ page, signInToNewAccount }) => {
    const savedMeals = Array.from({ length: 5 }, (_, index) =>
      createSavedMealChange(`Meal ${index + 1}`, [{ food: buildFood(), grams: 100 }]),
    );
    await signInToNewAccount({ records: [...createNumberedFoodChanges(10), ...savedMeals] });
    await openTab(page, "My foods");
  });

  test("acceptance 7: an 11th custom food opens the Paywall", async ({ page }) => {
    await findButton(page, "New food").click();
    await fillFields(page, { Name: "Almond quark", "Protein (g)": "11" });
    await findButton(page, "Save food").click();
    await expect(findPaywall(page)).toBeVisible();
    await page.goto("/foods");

    await expect(page.getByText("10 of 10 used")).toBeVisible();
  });

  test("a purchase returns to the food's draft, which then saves", async ({ page }) => {
    await findButton(page, "New food").click();
    await fillFields(page, { Name: "Almond quark", "Protein (g)": "11" });
    await findButton(page, "Save food").click();
    await buyPlan(page);
    await findButton(page, "Save food").click();

    await expect(findButton(page, /^Edit Almond quark, 11 g protein/)).toBeVisible();
  });

  test("a purchase returns to the 6th meal's draft, which then saves", async ({ page }) => {
    await findSegment(page, "Meals").click();
    await findButton(page, "New meal").click();
    await fillFields(page, { Name: "Brunch" });
    await findButton(page, "Add food").click();
    await findButton(page, /^Add Food 3,/).click();
    await findButton(page, "Done").click();
    await findButton(page, "Save meal").click();
    await buyPlan(page);
    await findButton(page, "Save meal").click();

    await expect(findButton(page, /^Edit Brunch, Food 3,/)).toBeVisible();
  });

  test("existing foods can still be edited", async ({ page }) => {
    await findButton(page, /^Edit Food 1,/).click();
    await fillFields(page, { Name: "Almond quark" });
    await findButton(page, "Save food").click();

    await expect(findButton(page, /^Edit Almond quark/)).toBeVisible();
  });
});

test("an imperial user enters a serving in ounces", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount({ profile: { units: "imperial" } });
  await openTab(page, "My foods");
  await findButton(page, "New food").click();
  await findSegment(page, "Per serving").click();
  await fillFields(page, { Name: "Bison patty", "Protein (g)": "23", "Serving size (oz)": "4" });
  await findButton(page, "Save food").click();

  await expect(findButton(page, /^Edit Bison patty, 23 g protein, 92 kcal, 4 oz/)).toBeVisible();
});
