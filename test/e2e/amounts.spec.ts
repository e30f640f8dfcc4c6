import { COOKIES, createLoggedFoodChanges, MUESLI } from "../support/amountFoods";
import {
  expectProtein,
  fillFields,
  findButton,
  findEntryRows,
  findField,
  findSegment,
  openSettings,
  openTab,
} from "../support/appActions";
import { expect, test } from "./fixtures";

test.describe("an entry of a food with measures", () => {
  test.beforeEach(({ signInToNewAccount }) =>
    signInToNewAccount({ records: createLoggedFoodChanges(MUESLI) }),
  );

  test("takes a fraction of a measure, which Portion then remembers", async ({ page }) => {
    await findEntryRows(page).click();
    await findSegment(page, "Cups").click();
    await findField(page, /^Amount/).fill("1 1/2");
    await expect(page.getByText("Weighs 120 g · 12 g fibre")).toBeVisible();
    await findButton(page, "Save").click();
    await expect(findEntryRows(page)).toHaveText([/1\.5 cups, 120 g/]);
    await findButton(page, "Add food to Lunch").click();
    await findButton(page, /^Change amount of House muesli/).click();

    await expect(findField(page, "Amount (cups)")).toHaveValue("1.5");
  });

  test("closes without a question after a change of unit alone", async ({ page }) => {
    await findEntryRows(page).click();
    await findSegment(page, "Cups").click();
    await findButton(page, "Close").click();

    await expect(page.getByRole("dialog")).toHaveCount(0);
  });

  test("stays in grams when the body is weighed in stone", async ({ page }) => {
    await openSettings(page);
    await findSegment(page, "st").click();
    await findButton(page, /^Profile.*11 st 11\.3 lb/).click();
    await fillFields(page, { "Target weight (st)": "12", "Target weight (lb)": "7" });
    await findButton(page, "Save").click();
    await expect(findButton(page, /^Profile.*12 st 7 lb/)).toBeVisible();
    await findButton(page, "Close").click();

    await expect(findEntryRows(page)).toHaveText([/50 g · 185 kcal/]);
  });
});

test("an entry of a food without a weight is edited in its own unit", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount({ records: createLoggedFoodChanges(COOKIES) });
  await findEntryRows(page).click();
  await expect(page.getByRole("radiogroup", { name: "Unit" }).getByRole("radio")).toHaveText([
    "Cookies",
    "Servings",
  ]);
  await findField(page, "Amount (cookies)").fill("3");
  await findButton(page, "Save").click();

  await expect(findEntryRows(page)).toHaveText([/3 cookies · 450 kcal/]);
});

test("a corrected serving size is what the next tap logs", async ({ page, signInToNewAccount }) => {
  const bar = {
    ...MUESLI,
    name: "Crunch bar",
    defaultPortionG: 60,
    serving: { name: "bar", grams: 60 },
  };
  await signInToNewAccount({ records: createLoggedFoodChanges(bar) });
  await openTab(page, "My foods");
  await findButton(page, /^Edit Crunch bar, 12 g protein/).click();
  await fillFields(page, { "Default portion (g)": "45" });
  await findButton(page, "Save food").click();
  await openTab(page, "Today");
  await findButton(page, "Add food to Lunch").click();
  await findField(page, "Search foods").fill("crunch bar");
  await findButton(page, /^Log Crunch bar, 9 g protein/).click();
  await expect(page.getByText(/^Logged Crunch bar/)).toBeVisible();
  await page.goto("/");

  await expect(findEntryRows(page)).toHaveText([/1 bar, 60 g/, /1 bar, 45 g/]);
});

test("a quick add with too few calories is queried", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount();
  await findButton(page, "Quick add").click();
  await fillFields(page, { "Protein (g)": "300", "Calories (kcal)": "30" });
  await findButton(page, /^Add to /).click();
  await expect(page.getByRole("dialog", { name: "Only 30 kcal?" })).toContainText("1,200 kcal");
  await findButton(page, "Check values").click();
  await fillFields(page, { "Protein (g)": "30", "Calories (kcal)": "300" });
  await findButton(page, /^Add to /).click();

  await expectProtein(page, 30);
});
