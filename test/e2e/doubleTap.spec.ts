import {
  doubleTap,
  expectProtein,
  findButton,
  findField,
  openSearch,
  waitForSheet,
} from "../support/appActions";
import { expect, test } from "./fixtures";

test.beforeEach(({ signInToNewAccount }) => signInToNewAccount());

test("a double tap opens a sheet and leaves it open", async ({ page }) => {
  await doubleTap(findButton(page, /Choose a day$/));

  await expect(page.getByRole("dialog", { name: "Choose a day" })).toBeVisible();
});

test("a double tap on Add does not reach the Undo that appears under it", async ({ page }) => {
  await openSearch(page);
  await findField(page, "Search foods").fill("whey");
  await findButton(page, /^Change amount of Whey protein powder/).click();
  const addButton = findButton(page, "Add to Lunch");
  const { width } = (await addButton.boundingBox())!;
  await doubleTap(addButton, { x: width - 30, y: 30 });
  await findButton(page, "Done").click();

  await expectProtein(page, 23);
});

test("a double tap on a sheet's button does not reach the tab bar", async ({ page }) => {
  await findButton(page, /Choose a day$/).click();
  await waitForSheet(page);
  await doubleTap(findButton(page, "Go to today"));

  await expect(page.getByRole("tab", { selected: true })).toHaveAccessibleName(/Today/);
});
