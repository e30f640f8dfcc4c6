import { createWeighInChange } from "@/domain/sync/recordChanges";
import { test } from "../e2e/fixtures";
import { COOKIES, createLoggedFoodChanges, MUESLI } from "../support/amountFoods";
import {
  findButton,
  findEntryRows,
  findField,
  findSegment,
  openSearch,
  openSettings,
  openTab,
  waitForSheet,
} from "../support/appActions";
import { getDateDaysAgo } from "../support/seededAccount";
import { captureScreen } from "./captureScreen";

test("measures, servings and stone", async ({ page, signInToNewAccount }) => {
  const weighIns = [84, 83.4, 82.5].map((kg, index) =>
    createWeighInChange({ date: getDateDaysAgo(20 - index * 10), kg }),
  );
  const records = [...[MUESLI, COOKIES].flatMap(createLoggedFoodChanges), ...weighIns];
  await signInToNewAccount({ profile: { bodyUnit: "st" }, records });
  await findEntryRows(page, MUESLI.name).click();
  await waitForSheet(page);
  await findSegment(page, "Cups").click();
  await captureScreen(page, "entry-measures");
  await findButton(page, "Close").click();
  await findEntryRows(page, COOKIES.name).click();
  await captureScreen(page, "entry-without-weight");
  await findButton(page, "Close").click();

  await openSearch(page);
  await findField(page, "Search foods").fill("banana");
  await findButton(page, /^Change amount of Banana/)
    .first()
    .click();
  await captureScreen(page, "portion-measures");

  await page.goto("/");
  await openSettings(page);
  await captureScreen(page, "settings-stone");
  await findButton(page, /^Profile/).click();
  await captureScreen(page, "profile-stone");

  await page.goto("/");
  await openTab(page, "Progress");
  await captureScreen(page, "progress-stone");
  await openTab(page, "My foods");
  await findButton(page, /^Edit Bakery cookies, 6 g protein/).click();
  await captureScreen(page, "food-editor-without-weight");
});
