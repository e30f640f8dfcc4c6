import {
  expectProtein,
  fillFields,
  findButton,
  findEntryRows,
  findField,
  findSegment,
  quickAdd,
  waitForSheet,
} from "../support/appActions";
import { expect, test } from "./fixtures";

test.use({ contextOptions: { reducedMotion: "no-preference" } });

test.describe("search", () => {
  test.beforeEach(async ({ page, signInToNewAccount }) => {
    await signInToNewAccount();
    await findButton(page, "Add food to Breakfast").click();
  });

  test("acceptance 4: one tap logs a 30 g default portion", async ({ page }) => {
    await findField(page, "Search foods").fill("whey");
    await findButton(page, /^Log Whey protein powder, .*, 30 g$/).click();
    await expect(page.getByRole("status")).toContainText("Logged Whey protein powder, 30 g");
    await findButton(page, "Done").click();

    await expect(findEntryRows(page)).toHaveText([/Whey protein powder.*1 scoop, 30 g/]);
  });

  test("a double tap logs once", async ({ page }) => {
    await findField(page, "Search foods").fill("whey");
    await findButton(page, /^Log Whey protein powder, .*, 30 g$/).dblclick();
    await findButton(page, "Done").click();

    await expect(findEntryRows(page)).toHaveCount(1);
  });

  test("undo removes the logged entry", async ({ page }) => {
    await findButton(page, /^Log /).first().click();
    await findButton(page, "Undo").click();

    await expect(page.getByText("150 g protein and")).toBeVisible();
  });

  test("an amount in the query sets the portion", async ({ page }) => {
    await findField(page, "Search foods").fill("3 eggs");
    await findButton(page, /^Log Egg/)
      .first()
      .click();
    await findButton(page, "Done").click();

    await expect(findEntryRows(page)).toHaveText([/3 eggs, 150 g/]);
  });

  test("a long press opens Portion, which previews and logs servings", async ({ page }) => {
    await findField(page, "Search foods").fill("boiled egg");
    await findButton(page, /^Log Egg, hard-boiled/).hover();
    await page.mouse.down();
    await page.getByRole("dialog", { name: "Portion" }).waitFor();
    await page.mouse.up();
    await findField(page, /^Amount/).fill("2");
    await expect(page.getByRole("group", { name: "Protein: 13.5 g" })).toBeVisible();
    await findButton(page, "Add to Breakfast").click();

    await expect(page.getByText("137 g protein and")).toBeVisible();
  });

  test("logging through Portion clears the search for the next food", async ({ page }) => {
    await findField(page, "Search foods").fill("whey");
    await findButton(page, /^Change amount of Whey protein powder/).click();
    await findButton(page, "Add to Breakfast").click();

    await expect(findField(page, "Search foods")).toHaveValue("");
  });

  test("a long list of results is collapsed above the product search", async ({ page }) => {
    await findField(page, "Search foods").fill("chicken");
    await expect(findButton(page, "Search packaged products")).toBeInViewport();
    await findButton(page, "Show 15 more").click();

    await expect(findButton(page, /^Log /)).toHaveCount(20);
  });

  test("Portion refuses an amount out of range", async ({ page }) => {
    await findButton(page, /^Change amount of /)
      .first()
      .click();
    await findField(page, /^Amount/).fill("5001 g");
    await findButton(page, "Add to Breakfast").click();

    await expect(page.getByRole("alert")).toHaveText("Enter 1 to 5,000 g");
  });
});

test.describe("quick add", () => {
  test.beforeEach(({ signInToNewAccount }) => signInToNewAccount());

  test("blank calories follow from the macros", async ({ page }) => {
    await quickAdd(page, { "Protein (g)": "30,5", "Fat (g)": "10" });

    await expect(findEntryRows(page)).toHaveText([/Quick add.*212 kcal.*30\.5 g/]);
  });

  test("a double tap on the button saves once", async ({ page }) => {
    await findButton(page, "Quick add").click();
    await fillFields(page, { "Protein (g)": "30" });
    await findButton(page, /^Add to /).dblclick();
    await expect(page.getByRole("status")).toContainText("Logged");
    await page.goto("/");

    await expectProtein(page, 30);
  });

  test("typed values survive a visit to another tab", async ({ page }) => {
    await findButton(page, "Quick add").click();
    await fillFields(page, { Name: "Canteen lunch" });
    await findSegment(page, "Search").click();
    await findSegment(page, "Quick add").click();

    await expect(findField(page, "Name")).toHaveValue("Canteen lunch");
  });
});

test("a link to a future or hidden date logs into today", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount();
  await page.goto("/add?date=2199-01-01&meal=dinner&tab=quick");
  await waitForSheet(page);
  await fillFields(page, { "Protein (g)": "30" });
  await findButton(page, "Add to Dinner").click();

  await expectProtein(page, 30);
});
