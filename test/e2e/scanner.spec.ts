import type { Page } from "@playwright/test";
import { PRODUCT_FIXTURES, UNKNOWN_BARCODE } from "@/dev/standIns/productFixtures";
import {
  expectProtein,
  fillFields,
  findButton,
  findEntryRows,
  findField,
  findSegment,
  openSearch,
} from "../support/appActions";
import { test, toggleDevSwitch, typeBarcode } from "./cameraFixtures";
import { expect } from "./fixtures";

const { skyr, proteinPudding, withoutProtein, doubtfulCalories } = PRODUCT_FIXTURES;

const findPortionSheet = (page: Page) => page.getByRole("dialog", { name: "Portion" });

test.beforeEach(({ signInToNewAccount }) => signInToNewAccount());

test("acceptance 2: a scanned product opens Portion, and saving adds to the rings", async ({
  page,
  showBarcode,
}) => {
  await showBarcode(skyr.code);
  await findButton(page, "Scan").click();
  await expect(findPortionSheet(page)).toContainText(
    "Per 100 g: 10.4 g protein · 74 kcal · 7.5 g carbs · 0.2 g fat",
  );
  await findField(page, "Amount (g)").fill("250");
  await findButton(page, "Add to Lunch").click();

  await expectProtein(page, 26);
  await expect(findEntryRows(page)).toHaveText([/Vanilla skyr.*250 g · 185 kcal/]);
});

test("a scanned product becomes a recipe's ingredient", async ({ page, showBarcode }) => {
  await showBarcode(skyr.code);
  await page.goto("/saved-meal?kind=recipe");
  await findButton(page, "Type or paste ingredients").click();
  await findSegment(page, "Scan").click();
  await findField(page, "Amount (g)").fill("900");
  await findButton(page, "Add").click();
  await findButton(page, "Done").click();

  await expect(findButton(page, /^Edit Vanilla skyr, .*666 kcal, 900 g$/)).toBeVisible();
});

test("acceptance 3: an unknown barcode opens Custom Food prefilled", async ({
  page,
  showBarcode,
}) => {
  await showBarcode(UNKNOWN_BARCODE);
  await findButton(page, "Scan").click();

  await expect(page.getByText("Product not found — create it?")).toBeVisible();
  await expect(findField(page, "Barcode")).toHaveValue(UNKNOWN_BARCODE);
});

for (const { symbology, digits, name } of [
  { symbology: "ean8", digits: proteinPudding.code, name: "Chocolate protein pudding" },
  { symbology: "upca", digits: "042000001007", name: "Strawberry protein shake" },
  { symbology: "upce", digits: "04210007", name: "Strawberry protein shake" },
] as const) {
  test(`the camera reads ${symbology}`, async ({ page, showBarcode }) => {
    await showBarcode(digits, symbology);
    await findButton(page, "Scan").click();

    await expect(findPortionSheet(page)).toContainText(name);
  });
}

test("a food created from a scan continues to Portion for that meal", async ({
  page,
  showBarcode,
}) => {
  await showBarcode(UNKNOWN_BARCODE);
  await findButton(page, "Add food to Breakfast").click();
  await findSegment(page, "Scan").click();
  await fillFields(page, { Name: "Quark", "Protein (g)": "12", "Default portion (g)": "250" });
  await findButton(page, "Save food").click();
  await findButton(page, "Add to Breakfast").click();

  await expect(page.getByRole("img", { name: "Breakfast: 30 g protein" })).toBeVisible();
});

test("the camera is off under Portion, and a pack still in view does not reopen it", async ({
  page,
  showBarcode,
}) => {
  await showBarcode(skyr.code);
  await findButton(page, "Scan").click();
  await findPortionSheet(page).waitFor();
  await expect(page.locator("video")).toHaveCount(0);
  await findButton(page, "Close").click();
  await page.waitForFunction(() => (document.querySelector("video")?.currentTime ?? 0) > 1.5);

  await expect(findPortionSheet(page)).toBeHidden();
});

test("a rescan makes no duplicate", async ({ page, showBarcode }) => {
  await showBarcode(skyr.code);
  await findButton(page, "Scan").click();
  await findButton(page, "Close").click();
  await findButton(page, "Open the last scan again").click();
  await findButton(page, "Close").click();
  await findSegment(page, "Search").click();
  await findField(page, "Search foods").fill("vanilla skyr");

  await expect(findButton(page, /^Log Vanilla skyr, Fjordvik/)).toHaveCount(1);
});

test("a corrected product wins for its barcode", async ({ page, showBarcode }) => {
  await showBarcode(skyr.code);
  await findButton(page, "Scan").click();
  await findButton(page, "Correct values").click();
  await fillFields(page, { "Protein (g)": "12" });
  await findButton(page, "Save food").click();
  await findButton(page, "Add to Lunch").click();
  await expectProtein(page, 18);
  await findButton(page, "Scan").click();

  await expect(findPortionSheet(page)).toContainText("Per 100 g: 12 g protein · 74 kcal");
});

test("a correction keeps the typed amount and replaces the product's row", async ({ page }) => {
  await findButton(page, "Scan").click();
  await typeBarcode(page, skyr.code);
  await findButton(page, "Close").click();
  await findSegment(page, "Search").click();
  await findButton(page, /^Change amount of Vanilla skyr/).click();
  await findField(page, "Amount (g)").fill("275");
  await findButton(page, "Correct values").click();
  await fillFields(page, { "Protein (g)": "12" });
  await findButton(page, "Save food").click();
  await expect(page.getByRole("group", { name: "Protein: 33 g" })).toBeVisible();
  await findButton(page, "Close").click();

  await expect(findButton(page, /^Log Vanilla skyr/)).toHaveText([/18 g protein/]);
});

test("a scan beside an unfinished quick add logs once and keeps the draft", async ({ page }) => {
  await findButton(page, "Quick add").click();
  await fillFields(page, { "Protein (g)": "20" });
  await findSegment(page, "Scan").click();
  await typeBarcode(page, skyr.code);
  await findButton(findPortionSheet(page), "Add to Lunch").click();
  await expect(findField(page, "Protein (g)")).toHaveValue("20");
  await findButton(page, "Add to Lunch").click();

  await expect(findEntryRows(page)).toHaveText([/Vanilla skyr/, /Quick add/]);
});

test("a wrong check digit is named before any lookup", async ({ page }) => {
  await findButton(page, "Scan").click();
  await typeBarcode(page, "2000000000016");
  await expect(page.getByRole("alert")).toHaveText(/seems to have a typo/);
  await findButton(page, "Look up anyway").click();

  await expect(page.getByText(/typo.*\sProduct not found/)).toBeInViewport();
});

test("without camera access, the barcode can be typed", async ({ page }) => {
  await findButton(page, "Scan").click();
  await expect(findButton(page, "Open settings")).toBeVisible();
  await typeBarcode(page, "0 421000 7");

  await expect(findPortionSheet(page)).toContainText("Strawberry protein shake");
});

test("a product without protein opens Custom Food with what is known", async ({ page }) => {
  await findButton(page, "Scan").click();
  await typeBarcode(page, withoutProtein.code);

  await expect(findField(page, "Name")).toHaveValue("Cloudy lemonade");
  await expect(findField(page, "Calories (kcal)")).toHaveValue("42");
  await expect(findField(page, "Protein (g)")).toHaveValue("");
});

test("a doubtful value is marked", async ({ page }) => {
  await findButton(page, "Scan").click();
  await typeBarcode(page, doubtfulCalories.code);

  await expect(page.getByText("Check this value")).toHaveCount(1);
});

test("a failed lookup can be tried again", async ({ page, showBarcode }) => {
  await toggleDevSwitch(page, "Lookups fail");
  await showBarcode(skyr.code);
  await findButton(page, "Scan").click();
  await expect(page.getByText("Lookup unavailable")).toBeVisible();
  await toggleDevSwitch(page, "Lookups fail");
  await findButton(page, "Try again").click();

  await expect(findPortionSheet(page)).toContainText("Vanilla skyr");
});

test("a lookup slower than the timeout is unavailable", async ({ page }) => {
  await toggleDevSwitch(page, "Lookups take 10 s");
  await findButton(page, "Scan").click();
  await typeBarcode(page, skyr.code);

  await expect(page.getByText("Lookup unavailable")).toBeVisible();
});

test.describe("offline", () => {
  test.use({ allowsNetworkErrors: true });

  test("a new barcode leads to quick add", async ({ page, context }) => {
    await context.setOffline(true);
    await findButton(page, "Scan").click();
    await typeBarcode(page, skyr.code);
    await expect(page.getByText("Offline — try quick add")).toBeVisible();
    await findButton(page, "Use quick add").click();

    await expect(findField(page, "Protein (g)")).toBeFocused();
  });

  test("a product of the bundled table opens", async ({ page, context }) => {
    await context.setOffline(true);
    await findButton(page, "Scan").click();
    await typeBarcode(page, "073731071601");

    await expect(findPortionSheet(page)).toContainText("Mission · USDA");
  });

  test("a product scanned before still opens", async ({ page, context, showBarcode }) => {
    await showBarcode(skyr.code);
    await findButton(page, "Scan").click();
    await findButton(page, "Add to Lunch").click();
    await context.setOffline(true);
    await findButton(page, "Scan").click();

    await expect(findPortionSheet(page)).toContainText("Vanilla skyr");
  });
});

test.describe("product search", () => {
  test.beforeEach(({ page }) => openSearch(page));

  test("runs on request, and logs the amount in the query", async ({ page }) => {
    await findField(page, "Search foods").fill("ironleaf bar 120g");
    await findButton(page, "Search packaged products").click();
    await findButton(page, /^Log Peanut & caramel protein bar, .*, 120 g$/).click();

    await expect(page.getByText("110 g protein and")).toBeVisible();
  });

  test("shows cached results for a repeated query", async ({ page }) => {
    await findField(page, "Search foods").fill("ironleaf");
    await findButton(page, "Search packaged products").click();
    await expect(findButton(page, /^Log .*Ironleaf/)).toHaveCount(2);
    await findField(page, "Search foods").fill("fjordvik");
    await expect(findButton(page, "Search packaged products")).toBeVisible();
    await findField(page, "Search foods").fill("Ironleaf");

    await expect(findButton(page, /^Log .*Ironleaf/)).toHaveCount(2);
  });

  test("a food created from the query continues to Portion with its amount", async ({ page }) => {
    await findField(page, "Search foods").fill("nana's stew 350g");
    await findButton(page, "New food").click();
    await fillFields(page, { "Protein (g)": "9" });
    await findButton(page, "Save food").click();

    await expect(findPortionSheet(page)).toContainText("Nana's stew");
    await expect(findField(page, "Amount (g)")).toHaveValue("350");
  });
});
