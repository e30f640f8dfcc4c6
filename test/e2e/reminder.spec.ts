import type { Page } from "@playwright/test";
import {
  findButton,
  findEntryRows,
  findField,
  openSettings,
  quickAdd,
  signIn,
  swipeRow,
  waitUntilSynced,
} from "../support/appActions";
import {
  buildTodaysEntries,
  findSwitch,
  getInstantDaysAhead,
  readRecording,
  restartWithRecording,
} from "../support/standInRecordings";
import { expect, test } from "./fixtures";

const TODAY_MS = getInstantDaysAhead(0, "18:00");
const TOMORROW_MS = getInstantDaysAhead(1, "18:00");

function buildAccountWithReminder(...proteinGrams: number[]) {
  return { profile: { reminderOn: true }, records: buildTodaysEntries(...proteinGrams) };
}

async function expectNextReminder(page: Page, timeMs: number, text: string): Promise<void> {
  await expect
    .poll(async () => (await readRecording(page, "notifier")).scheduled[0])
    .toMatchObject({ timeMs, text });
}

async function readDeliveredTexts(page: Page): Promise<string[]> {
  return (await readRecording(page, "notifier")).delivered.map(({ text }) => text);
}

async function allowNotifications(page: Page): Promise<void> {
  await openSettings(page, /^Allow notifications/);
  await findButton(page, "Close").click();
}

test("acceptance 8: the reminder is sent only when behind", async ({
  page,
  signInToNewAccount,
}) => {
  await page.clock.install();
  await signInToNewAccount({ records: buildTodaysEntries(60) });
  await openSettings(page);
  await findSwitch(page, "Protein reminder").click();
  await expect(findField(page, "Reminder time")).toHaveValue("18:00");
  await expectNextReminder(page, TODAY_MS, "90 g protein left today");
  await page.clock.setSystemTime(TODAY_MS);
  await expect.poll(() => readDeliveredTexts(page)).toEqual(["90 g protein left today"]);

  await page.clock.setSystemTime(getInstantDaysAhead(1, "12:00"));
  await page.goto("/");
  await quickAdd(page, { "Protein (g)": "150" });
  await expectNextReminder(page, getInstantDaysAhead(2, "18:00"), "150 g protein left today");
  await page.clock.fastForward("07:00:00");
  expect(await readDeliveredTexts(page)).toEqual(["90 g protein left today"]);
});

test("reaching 80% cancels today's reminder", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount(buildAccountWithReminder(119));
  await allowNotifications(page);
  await expectNextReminder(page, TODAY_MS, "31 g protein left today");
  await quickAdd(page, { "Protein (g)": "1" });
  await expectNextReminder(page, TOMORROW_MS, "150 g protein left today");
});

test("deleting an entry brings today's reminder back", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount(buildAccountWithReminder(75, 75));
  await allowNotifications(page);
  await expectNextReminder(page, TOMORROW_MS, "150 g protein left today");
  await swipeRow(findEntryRows(page).first(), "left");
  await expectNextReminder(page, TODAY_MS, "75 g protein left today");
});

test("a new time moves the reminder", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount(buildAccountWithReminder(60));
  await openSettings(page, /^Allow notifications/);
  await findField(page, "Reminder time").fill("20:30");
  await expectNextReminder(page, getInstantDaysAhead(0, "20:30"), "90 g protein left today");
});

test("turning the reminder off cancels every day's", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount(buildAccountWithReminder(60));
  await openSettings(page, /^Allow notifications/);
  await expectNextReminder(page, TODAY_MS, "90 g protein left today");
  await findSwitch(page, "Protein reminder").click();
  await expect.poll(() => readRecording(page, "notifier")).toMatchObject({ scheduled: [] });
});

test("the server stores the device token", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount(buildAccountWithReminder());
  const response = page.waitForResponse("**/v1/device-token");
  await allowNotifications(page);
  expect((await response).status()).toBe(204);
});

test("a refused permission is explained and schedules nothing", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount();
  await restartWithRecording(page, "notifier", { permission: "blocked" });
  await openSettings(page);
  await findSwitch(page, "Protein reminder").click();
  await expect(page.getByText("Notifications are off for Wheypoint")).toBeVisible();
  expect((await readRecording(page, "notifier")).scheduled).toEqual([]);
});

test("a tap that launches the app opens the suggestions", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount(buildAccountWithReminder(60));
  await restartWithRecording(page, "notifier", { hasPendingTap: true });
  await expect(page.getByRole("dialog", { name: "Close the gap" })).toContainText(
    "90 g protein and",
  );
});

test("an entry synced from another device changes the reminder", async ({
  page,
  signInToNewAccount,
  openOtherDevice,
}) => {
  const account = await signInToNewAccount(buildAccountWithReminder(60));
  await allowNotifications(page);
  const otherDevice = await openOtherDevice();
  await signIn(otherDevice, account);
  await quickAdd(otherDevice, { "Protein (g)": "40" });
  await waitUntilSynced(otherDevice);

  await openSettings(page, /synced/);
  await findButton(page, "Sync now").click();
  await expectNextReminder(page, TODAY_MS, "50 g protein left today");
});

test("a tap in the developer panel opens the suggestions", async ({ page, signInToNewAccount }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.clock.install();
  await signInToNewAccount(buildAccountWithReminder(60));
  await allowNotifications(page);
  await page.clock.setSystemTime(TODAY_MS);
  await findButton(page, /^90 g protein left today/).click();
  await expect(page.getByRole("dialog", { name: "Close the gap" })).toBeVisible();
});
