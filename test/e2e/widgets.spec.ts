import type { Page } from "@playwright/test";
import {
  expectProtein,
  findButton,
  findField,
  openSettings,
  quickAdd,
} from "../support/appActions";
import {
  buildTodaysEntries,
  findSwitch,
  getInstantDaysAhead,
  readRecording,
  restartWithRecording,
} from "../support/standInRecordings";
import { expect, test } from "./fixtures";

/** Waits until the widgets and the live activity both show `proteinText`. */
async function expectPublishedProtein(page: Page, proteinText: string): Promise<void> {
  const snapshot = { beforeMidnight: { proteinText } };
  await expect
    .poll(() => readRecording(page, "widgets"))
    .toMatchObject({ widgets: snapshot, liveActivity: snapshot });
}

test.beforeEach(async ({ page, signInToNewAccount }) => {
  await page.clock.install();
  await signInToNewAccount({ records: buildTodaysEntries(60) });
  await openSettings(page);
  await findSwitch(page, "Live Activity").click();
  await findButton(page, "Close").click();
  await expectPublishedProtein(page, "60 / 150 g protein");
});

test("the figures follow an entry and its undo", async ({ page }) => {
  await quickAdd(page, { "Protein (g)": "24" });
  await expectPublishedProtein(page, "84 / 150 g protein");
  await findButton(page, /^Undo/).click();
  await expectPublishedProtein(page, "60 / 150 g protein");
});

test("the figures stay on today during a backfill", async ({ page }) => {
  await findButton(page, "Previous day").click();
  await quickAdd(page, { "Protein (g)": "24" });
  await expectProtein(page, 24);
  await expectPublishedProtein(page, "60 / 150 g protein");
});

test("the figures follow a new goal", async ({ page }) => {
  await openSettings(page, /^Daily goals/);
  await findField(page, /^Protein.*\(g\)/).fill("180");
  await findButton(page, /^Save/).click();
  await expectPublishedProtein(page, "60 / 180 g protein");
});

test("an open app publishes the new day at midnight", async ({ page }) => {
  await page.clock.fastForward("12:00:00");
  await expectPublishedProtein(page, "0 / 150 g protein");
  const { widgets } = await readRecording(page, "widgets");
  expect(widgets?.expiresAtMs).toBe(getInstantDaysAhead(2, "00:00"));
});

test("a live activity that the system ended restarts at the next launch", async ({ page }) => {
  await restartWithRecording(page, "widgets", { liveActivity: null });
  await expectPublishedProtein(page, "60 / 150 g protein");
});

test("turning the live activity off leaves the widgets", async ({ page }) => {
  await openSettings(page);
  await findSwitch(page, "Live Activity").click();
  await expect
    .poll(() => readRecording(page, "widgets"))
    .toMatchObject({ widgets: { beforeMidnight: { ringValue: "60" } }, liveActivity: null });
});

test("sign-out clears the widgets, the live activity and the reminders", async ({ page }) => {
  await openSettings(page);
  await findSwitch(page, "Protein reminder").click();
  await expect.poll(async () => (await readRecording(page, "notifier")).scheduled).toHaveLength(14);
  await page.getByText("Everything is synced").waitFor();
  await findButton(page, /^Sign out/).click();
  await expect
    .poll(() => readRecording(page, "widgets"))
    .toMatchObject({ widgets: null, liveActivity: null });
  await expect.poll(() => readRecording(page, "notifier")).toMatchObject({ scheduled: [] });
});
