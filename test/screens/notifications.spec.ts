import type { Page } from "@playwright/test";
import { test } from "../e2e/fixtures";
import { findButton, openSettings } from "../support/appActions";
import { findSwitch, restartWithRecording } from "../support/standInRecordings";
import { captureScreen } from "./captureScreen";

async function captureSection(page: Page, name: string): Promise<void> {
  await page.getByText("At a glance").evaluate((label) => label.scrollIntoView());
  await captureScreen(page, `settings-widgets-${name}`);
}

test("the reminder and the live activity in Settings", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount({ profile: { reminderOn: true } });
  await openSettings(page);
  await captureSection(page, "permission-needed");

  await findButton(page, "Allow notifications").click();
  await findSwitch(page, "Live Activity").click();
  await captureSection(page, "on");

  await restartWithRecording(page, "notifier", { permission: "blocked" });
  await restartWithRecording(page, "widgets", { isLiveActivityBlocked: true });
  await captureSection(page, "refused");

  await findSwitch(page, "Protein reminder").click();
  await findSwitch(page, "Live Activity").click();
  await captureSection(page, "off");
});
