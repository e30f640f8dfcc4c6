import { expect, test } from "../e2e/fixtures";
import { findButton, findField, openSettings } from "../support/appActions";
import { captureScreen } from "./captureScreen";

const TEXTS_BY_SCREEN = {
  "search-no-match": "chicken xacuti",
  "search-chain": "chipotle chicken",
  "search-quick-add": "30g protein",
  "typed-meal-doubts": "a handful of granola, chicken xacuti, qwxzy, 10 rice, no mayo",
  "typed-meal": "3 eggs, 2 slices of toast with butter and a large latte",
};

test("a typed meal and other results", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount();
  await findButton(page, "Add food to Breakfast").click();
  for (const [name, text] of Object.entries(TEXTS_BY_SCREEN)) {
    await findField(page, "Search foods").fill(text);
    await expect(page.locator("[aria-busy=true]")).toHaveCount(0);
    await captureScreen(page, name);
  }
  await findButton(page, /^Butter/).click();
  await findButton(page, /^Use Butter/)
    .first()
    .waitFor();
  await captureScreen(page, "swap-food");
});

test("the food region", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount();
  await openSettings(page, /Food region/);
  await captureScreen(page, "settings-region");
});
