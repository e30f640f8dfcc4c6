import { test } from "../e2e/fixtures";
import { COOKIES, createLoggedFoodChanges, MUESLI } from "../support/amountFoods";
import {
  findButton,
  findEntryRows,
  findSegment,
  openSettings,
  openTab,
  waitForSheet,
} from "../support/appActions";
import { captureScreen } from "./captureScreen";

test("measures, servings and stone", async ({ page, signInToNewAccount }) => {
  const records = [MUESLI, COOKIES].flatMap(createLoggedFoodChanges);
  await signInToNewAccount({ profile: { bodyUnit: "st" }, records });
  await findEntryRows(page, MUESLI.name).click();
  await waitForSheet(page);
  await findSegment(page, "Cups").click();
  await captureScreen(page, "entry-measures");
  await findButton(page, "Close").click();
  await findEntryRows(page, COOKIES.name).click();
  await captureScreen(page, "entry-without-weight");
  await findButton(page, "Close").click();

  await openSettings(page);
  await captureScreen(page, "settings-stone");
  await findButton(page, /^Profile/).click();
  await captureScreen(page, "profile-stone");

  await page.goto("/");
  await openTab(page, "My foods");
  await findButton(page, /^Edit Bakery cookies, 6 g protein/).click();
  await captureScreen(page, "food-editor-without-weight");
});
