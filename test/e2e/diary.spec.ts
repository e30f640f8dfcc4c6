import { createGoalChange } from "@/domain/sync/recordChanges";
import { getNextMidnight } from "@/domain/timeZone";
import {
  expectProtein,
  findButton,
  findEntryRows,
  findField,
  findSegment,
  openSettings,
  quickAdd,
  signIn,
  swipeRow,
} from "../support/appActions";
import { TEST_TIME_ZONE } from "../support/browserOptions";
import {
  buildFood,
  buildGoal,
  buildQuickEntry,
  buildWeighedEntry,
  createEntryChange,
} from "../support/records";
import { getDateDaysAgo } from "../support/seededAccount";
import { expect, test } from "./fixtures";

function createQuickChange(daysAgo: number, nameSnapshot: string, proteinG: number) {
  return createEntryChange(buildQuickEntry(getDateDaysAgo(daysAgo), { nameSnapshot, proteinG }));
}

test.describe("with three entries today", () => {
  test.beforeEach(async ({ signInToNewAccount }) => {
    const tuna = { food: buildFood({ name: "Tuna", protein100: 25 }), grams: 80 };
    await signInToNewAccount({
      records: [
        createQuickChange(0, "Shake", 30),
        createEntryChange(buildWeighedEntry({ date: getDateDaysAgo(0), meal: "lunch" }, tuna)),
        createQuickChange(0, "Bar", 10),
      ],
    });
  });

  test("acceptance 5: undo after a swipe left keeps the entry, its position and the totals", async ({
    page,
  }) => {
    await swipeRow(findEntryRows(page, "Tuna"), "left");
    await expectProtein(page, 40);
    await findButton(page, "Undo").click();

    await expectProtein(page, 60);
    const getRowTop = async (name: string) => (await findEntryRows(page, name).boundingBox())!.y;
    expect(await getRowTop("Tuna")).toBeGreaterThan(await getRowTop("Shake"));
    expect(await getRowTop("Tuna")).toBeLessThan(await getRowTop("Bar"));
  });

  test("a delete stands once its toast has gone", async ({ page }) => {
    await swipeRow(findEntryRows(page, "Shake"), "left");
    await expect(findButton(page, "Undo")).toBeVisible();
    await expect(findButton(page, "Undo")).toBeHidden();
    await page.reload();

    await expectProtein(page, 30);
  });

  test("each of several deletes has its own undo", async ({ page }) => {
    await swipeRow(findEntryRows(page, "Shake"), "left");
    await expectProtein(page, 30);
    await swipeRow(findEntryRows(page, "Tuna"), "left");
    await expectProtein(page, 10);
    await findButton(page.getByRole("status").filter({ hasText: "Deleted Shake" }), "Undo").click();

    await expectProtein(page, 40);
  });

  test("a swipe right opens Edit Entry, which changes the amount and the meal", async ({
    page,
  }) => {
    await swipeRow(findEntryRows(page, "Tuna"), "right");
    await findField(page, "Amount (g)").fill("200");
    await findSegment(page, "Breakfast").click();
    await findButton(page, "Save").click();

    await expectProtein(page, 90);
    await expect(page.getByRole("img", { name: "Breakfast: 50 g protein" })).toBeVisible();
  });

  test("Edit Entry moves an entry to another day", async ({ page }) => {
    await findEntryRows(page, "Shake").click();
    await findField(page, "Date").fill(getDateDaysAgo(1));
    await findButton(page, "Save").click();
    await expectProtein(page, 30);
    await findButton(page, "Previous day").click();

    await expect(findEntryRows(page)).toHaveText([/Shake/]);
  });

  test("Edit Entry changes the values of a quick entry", async ({ page }) => {
    await findEntryRows(page, "Shake").click();
    await findField(page, "Protein (g)").fill("45");
    await findButton(page, "Save").click();

    await expectProtein(page, 75);
  });

  test("Edit Entry deletes without a gesture", async ({ page }) => {
    await findEntryRows(page, "Bar").click();
    await findButton(page, "Delete").click();

    await expectProtein(page, 50);
  });

  test("closing an edited entry asks before discarding", async ({ page }) => {
    await findEntryRows(page, "Tuna").click();
    await findField(page, "Amount (g)").fill("200");
    await findButton(page, "Close").click();
    await findButton(page, "Keep editing").click();
    await expect(findField(page, "Amount (g)")).toHaveValue("200");
    await findButton(page, "Close").click();
    await findButton(page, "Discard").click();

    await expectProtein(page, 60);
  });
});

test("acceptance 6: backfilling yesterday restores the streak", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount({
    records: [2, 3, 4].map((daysAgo) => createQuickChange(daysAgo, "Food", 150)),
  });
  const streak = page.getByRole("img", { name: /day streak/ });
  await expect(streak).toHaveAccessibleName("0 day streak");

  await findButton(page, "Previous day").click();
  await quickAdd(page, { "Protein (g)": "150" });
  await expect(streak).toHaveAccessibleName("4 day streak");

  await findButton(page, "Next day").click();
  await quickAdd(page, { "Protein (g)": "150" });
  await expect(streak).toHaveAccessibleName("5 day streak");
});

test("raising the goal leaves past days and the streak as they were", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount({
    records: [createGoalChange(buildGoal(getDateDaysAgo(9))), createQuickChange(1, "Food", 150)],
  });
  await openSettings(page, /^Daily goals/);
  await findField(page, "Protein goal (g)").fill("200");
  await findButton(page, "Save").click();
  await findButton(page, "Close").click();

  await expectProtein(page, 0, 200);
  await expect(page.getByRole("img", { name: "1 day streak" })).toBeVisible();
  await findButton(page, "Previous day").click();
  await expectProtein(page, 150, 150);
});

test("a goal missed by a tenth does not look met", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount({ records: [createQuickChange(0, "Food", 149.9)] });

  await expectProtein(page, 149);
  await expect(page.getByText("1 g to go")).toBeVisible();
});

test("the week's rings and the day picker show the day that broke a streak", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount({ records: [createQuickChange(2, "Food", 150)] });
  await findButton(page, "Previous day").click();
  await expect(page.getByRole("radio", { checked: true })).toHaveAccessibleName(/broke a streak/);
  await findButton(page, /Choose a day/).click();

  await expect(findButton(page, /broke a streak, selected$/)).toBeVisible();
});

test("the small rings show the calories over, and fibre on a tap", async ({
  page,
  signInToNewAccount,
}) => {
  const entry = buildQuickEntry(getDateDaysAgo(0), { kcal: 2970, fibreG: 31.5 });
  await signInToNewAccount({ records: [createEntryChange(entry)] });
  await findButton(page, /^Calories: 570 over/).click();

  await expect(page.getByRole("group", { name: "Fibre: 31.5 g" })).toBeVisible();
});

test.describe("with two usual lunch foods", () => {
  test.beforeEach(({ signInToNewAccount }) => {
    const slot = { date: getDateDaysAgo(2), meal: "lunch" } as const;
    const usualEntries = [
      buildFood({ name: "Tuna", source: "usda", protein100: 29.6 }),
      buildFood({ name: "Quark", source: "usda", protein100: 12 }),
    ].map((food) => createEntryChange(buildWeighedEntry(slot, { food, grams: 100 })));
    return signInToNewAccount({ records: [...usualEntries, createQuickChange(0, "Food", 120)] });
  });

  test("a chip promises no more protein than it logs", async ({ page }) => {
    await findButton(page, "Lunch: add Tuna, 100 g · 29 g protein").click();

    await expectProtein(page, 149);
  });

  test("each of two chips has its own undo", async ({ page }) => {
    await findButton(page, /^Lunch: add Tuna/).click();
    await findButton(page, /^Lunch: add Quark/).click();
    await expectProtein(page, 161);
    await findButton(page.getByRole("status").filter({ hasText: "Logged Tuna" }), "Undo").click();

    await expectProtein(page, 132);
  });
});

test("the day picker opens a past day", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount({ tier: "paid", records: [createQuickChange(0, "Food", 30)] });
  await findButton(page, /Choose a day/).click();
  await findButton(page, "Previous year").click();
  await findButton(page, / 15 .*nothing logged/).click();

  await expect(findButton(page, /, 15 \w+ \d{4}\. Choose a day/)).toBeVisible();
  await expectProtein(page, 0);
});

test("an open app rolls over at midnight", async ({ page, signInToNewAccount }) => {
  await page.clock.install({ time: getNextMidnight(Date.now(), TEST_TIME_ZONE) - 300_000 });
  await signInToNewAccount({ records: [createQuickChange(0, "Food", 30)] });
  await expectProtein(page, 30);
  await page.clock.fastForward("06:00");

  await expectProtein(page, 0);
});

test("a past day left open overnight gives way to the new day", async ({
  page,
  signInToNewAccount,
}) => {
  await page.clock.install({ time: getNextMidnight(Date.now(), TEST_TIME_ZONE) - 300_000 });
  await signInToNewAccount({ records: [createQuickChange(1, "Food", 30)] });
  await findButton(page, "Previous day").click();
  await expectProtein(page, 30);
  await page.clock.fastForward("06:00");

  await expectProtein(page, 0);
});

test("one tap returns from a past day to today", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount({
    records: [createQuickChange(0, "Food", 30), createQuickChange(2, "Food", 80)],
  });
  await findButton(page, "Previous day").dblclick();
  await expectProtein(page, 80);
  await findButton(page, "Back to today").click();

  await expectProtein(page, 30);
});

test("a device in another time zone is offered the change", async ({
  signInToNewAccount,
  openOtherDevice,
}) => {
  const account = await signInToNewAccount();
  const travellingDevice = await openOtherDevice({ timezoneId: "Asia/Kathmandu" });
  await signIn(travellingDevice, account);
  await findButton(travellingDevice, "Switch time zone").click();
  await openSettings(travellingDevice, /^Profile/);

  await expect(travellingDevice.getByText(/^Kath?mandu$/)).toBeVisible();
});
