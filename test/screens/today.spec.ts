import type { Meal } from "@/domain/meal";
import { createWeighInChange } from "@/domain/sync/recordChanges";
import { getInstantInZone } from "@/domain/timeZone";
import { test } from "../e2e/fixtures";
import { findButton, findSegment, openSearch } from "../support/appActions";
import { TEST_TIME_ZONE } from "../support/browserOptions";
import {
  buildQuickEntry,
  buildWeighedEntry,
  createEntryChange,
  getTableFood,
} from "../support/records";
import { getDateDaysAgo } from "../support/seededAccount";
import { captureScreen, scrollDown } from "./captureScreen";

/** Without a category, as release 1.0.0 logged its foods. */
function createFoodEntryChange(daysAgo: number, meal: Meal, name: string, grams: number) {
  const food = { ...getTableFood(name), category: undefined };
  return createEntryChange(
    buildWeighedEntry({ date: getDateDaysAgo(daysAgo), meal }, { food, grams }),
  );
}

function createWeekChanges() {
  return [
    ...[160, 110, 160, 160].map((proteinG, index) =>
      createEntryChange(buildQuickEntry(getDateDaysAgo(index + 1), { proteinG })),
    ),
    ...[1, 2, 3].map((daysAgo) => createWeighInChange({ date: getDateDaysAgo(daysAgo), kg: 80 })),
    createFoodEntryChange(1, "dinner", "Salmon, cooked", 150),
    createFoodEntryChange(1, "dinner", "Skyr, plain", 150),
  ];
}

test("a day on a cut, and planning the next ones", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount({
    records: [
      ...createWeekChanges(),
      createFoodEntryChange(0, "breakfast", "Egg, hard-boiled", 150),
      createFoodEntryChange(0, "breakfast", "Oats, dry", 82),
      createFoodEntryChange(0, "lunch", "Chicken breast, grilled", 140),
      createFoodEntryChange(0, "lunch", "White rice, cooked", 180),
    ],
  });
  await page.getByText("would do it").waitFor();
  await captureScreen(page, "today-cut");
  await findButton(page, /All totals$/).click();
  await captureScreen(page, "today-totals");
  await findButton(page, /g to go/).click();
  await findSegment(page, "Pescatarian").click();
  await findButton(page, /^Don’t suggest this/)
    .last()
    .click();
  await captureScreen(page, "close-gap-diet");
  await findButton(page, "Close").click();
  await findButton(page, "Breakfast menu").click();
  await findButton(page, "Move").click();
  await findSegment(page, "Lunch").click();
  await captureScreen(page, "move-meal");
  await findButton(page, "Close").click();
  await findButton(page, "Copy this day").click();
  await page.getByRole("checkbox", { name: "Tomorrow" }).click();
  await captureScreen(page, "copy-day");
  await findButton(page, "Copy to Tomorrow").click();
  await findButton(page, "Next day").click();
  await scrollDown(page, -10_000);
  await captureScreen(page, "today-planned");
});

test("the prompts of the night and the morning", async ({ page, signInToNewAccount }) => {
  await page.clock.install({ time: getInstantInZone(getDateDaysAgo(0), "00:40", TEST_TIME_ZONE) });
  await signInToNewAccount({ records: createWeekChanges() });
  await openSearch(page);
  await captureScreen(page, "add-after-midnight");
  await findButton(page, "Done").click();
  await page.clock.fastForward("06:00:00");
  await captureScreen(page, "today-morning");
});
