import type { Page } from "@playwright/test";
import { formatWeekday, type CalendarDate } from "@/domain/calendarDate";
import { createWeighInChange } from "@/domain/sync/recordChanges";
import { getDateInZone, getInstantInZone } from "@/domain/timeZone";
import { expectProtein, fillFields, findButton, signIn } from "../support/appActions";
import { TEST_TIME_ZONE } from "../support/browserOptions";
import { buildQuickEntry, createEntryChange } from "../support/records";
import { getDateDaysAgo, seedAccount } from "../support/seededAccount";
import { expect, test } from "./fixtures";

const [TODAY, YESTERDAY] = [getDateDaysAgo(0), getDateDaysAgo(1)];

function installClock(page: Page, date: CalendarDate, time: string) {
  return page.clock.install({ time: getInstantInZone(date, time, TEST_TIME_ZONE) });
}

test("Add Food left open after dinner logs into the next morning's breakfast", async ({
  page,
  signInToNewAccount,
}) => {
  await installClock(page, YESTERDAY, "20:00");
  await signInToNewAccount();
  await findButton(page, "Quick add").click();
  await expect(findButton(page, "Add to Dinner")).toBeVisible();
  await page.clock.fastForward("11:00:00");
  await fillFields(page, { "Protein (g)": "30" });
  await findButton(page, "Add to Breakfast").click();

  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
  await expect(page.getByRole("img", { name: "Breakfast: 30 g protein" })).toBeVisible();
});

test("after midnight, one tap logs into the day before", async ({ page, signInToNewAccount }) => {
  await installClock(page, TODAY, "00:40");
  await signInToNewAccount();
  await findButton(page, "Quick add").click();
  const promptName = new RegExp(`^Still ${formatWeekday(YESTERDAY)}\\?`);
  await findButton(page.getByRole("dialog"), promptName).click();
  await fillFields(page, { "Protein (g)": "30" });
  await findButton(page, /^Add to /).click();

  await expect(page.getByRole("heading", { name: "Yesterday" })).toBeVisible();
  await expectProtein(page, 30);
});

test("a regular weigher is prompted in the morning until they weigh in", async ({
  page,
  signInToNewAccount,
}) => {
  await installClock(page, TODAY, "07:00");
  await signInToNewAccount({
    records: [1, 2, 3].map((daysAgo) =>
      createWeighInChange({ date: getDateDaysAgo(daysAgo), kg: 80 }),
    ),
  });
  const prompt = findButton(page, /^Weighed in yet/);
  await prompt.click();
  await fillFields(page, { "Weight (kg)": "79.8" });
  await findButton(page, "Save").click();

  await expectProtein(page, 0);
  await expect(prompt).toBeHidden();
});

test("a switch to a zone where it is still yesterday keeps the day and the streak", async ({
  stores,
  openOtherDevice,
}) => {
  // These zones are 24 hours apart.
  const [timezone, timezoneId] = ["Pacific/Kiritimati", "Pacific/Honolulu"];
  const date = getDateInZone(Date.now(), timezoneId);
  const records = [createEntryChange(buildQuickEntry(date, { proteinG: 150 }))];
  const account = await seedAccount(stores, { profile: { timezone }, records });
  const page = await openOtherDevice({ timezoneId });
  await page.clock.install({ time: getInstantInZone(date, "13:00", timezone) });
  await signIn(page, account);
  await expect(page.getByText(`${formatWeekday(date)} keeps its food`)).toBeVisible();
  await findButton(page, "Switch time zone").click();
  await expectProtein(page, 0);

  await expect(page.getByRole("img", { name: /day streak/ })).toHaveAccessibleName("1 day streak");
  await findButton(page, "Next day").click();
  await expectProtein(page, 150);
});
