import { generateDemoDiary } from "@/dev/demoDiary";
import { test } from "../e2e/fixtures";
import {
  findButton,
  findEntryRows,
  findField,
  findSegment,
  openSearch,
  quickAdd,
  swipeRow,
} from "../support/appActions";
import { TEST_TIME_ZONE } from "../support/browserOptions";
import {
  buildFood,
  buildWeighedEntry,
  createEntryChange,
  createFoodChange,
  LONG_FOOD_NAME,
} from "../support/records";
import { getDateDaysAgo } from "../support/seededAccount";
import { captureScreen, scrollDown } from "./captureScreen";

test("a new diary", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount();
  await captureScreen(page, "today-empty");
  await openSearch(page);
  await captureScreen(page, "add-staples");
  await findField(page, "Search foods").fill("chicken");
  await captureScreen(page, "add-search");
  await findButton(page, /^Change amount of /)
    .first()
    .click();
  await captureScreen(page, "portion");
  await findButton(page, /^Add to /).click();
  await findButton(page, "Undo").waitFor();
  await findField(page, "Search foods").fill("rice 9 kg");
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "add-search-amount-error");
  await findField(page, "Search foods").fill("zzzzqx");
  await captureScreen(page, "add-search-no-match");
  await findSegment(page, "Quick add").click();
  await findButton(page, /^Add to /).click();
  await captureScreen(page, "add-quick-error");
});

test("a diary with history", async ({ page, signInToNewAccount }) => {
  const records = generateDemoDiary({
    endDate: getDateDaysAgo(1),
    dayCount: 40,
    timeZone: TEST_TIME_ZONE,
  });
  await signInToNewAccount({ records });
  await findButton(page, /^Breakfast: add Same as yesterday/).click();
  await scrollDown(page, -10_000);
  await findButton(page, "Undo").waitFor();
  await findButton(page, "Undo").waitFor({ state: "hidden" });
  await captureScreen(page, "today");
  await findButton(page, /g to go/).click();
  await captureScreen(page, "close-gap");
  await findButton(page, "Search for another food").click();
  await captureScreen(page, "add-usual");
  await findButton(page, "Done").click();
  await scrollDown(page);
  await captureScreen(page, "today-empty-meals");
  await findButton(page, /Choose a day/).click();
  await captureScreen(page, "pick-day");
  await findButton(page, "Go to today").click();
  await scrollDown(page, -10_000);
  await findButton(page, "Breakfast menu").click();
  await captureScreen(page, "copy-meal");
});

test.describe(() => {
  test.use({ allowsNetworkErrors: true });

  test("long names and large values, offline, in imperial units", async ({
    page,
    signInToNewAccount,
  }) => {
    const food = buildFood({ name: LONG_FOOD_NAME, brand: "Northfield Farms", carb100: null });
    const entry = buildWeighedEntry(
      { date: getDateDaysAgo(0), meal: "breakfast" },
      { food, grams: 4555 },
    );
    await signInToNewAccount({
      profile: { units: "imperial" },
      records: [createFoodChange(food), createEntryChange(entry)],
    });
    await page.context().setOffline(true);
    await quickAdd(page, { "Calories (kcal)": "9,000", "Carbs (g)": "1000" });
    await captureScreen(page, "today-offline-goal-met");
    await findEntryRows(page, "Quick add").click();
    await captureScreen(page, "edit-entry-quick");
    await findButton(page, "Close").click();
    await findEntryRows(page, LONG_FOOD_NAME).click();
    await captureScreen(page, "edit-entry-weighed");
    await findButton(page, "Close").click();
    await swipeRow(findEntryRows(page, LONG_FOOD_NAME), "left");
    await captureScreen(page, "today-undo");
  });
});
