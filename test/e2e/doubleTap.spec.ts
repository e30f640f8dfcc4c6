import type { Locator } from "@playwright/test";
import {
  expectProtein,
  findButton,
  findField,
  openSearch,
  waitUntilSettled,
} from "../support/appActions";
import { expect, test } from "./fixtures";

const TAP_GAP_MS = 250;
const PAUSE_LEAD_MS = 20_000;

test.use({ hasTouch: true, contextOptions: { reducedMotion: "no-preference" } });

test.beforeEach(async ({ page, signInToNewAccount }) => {
  await page.clock.install();
  await signInToNewAccount();
});

/**
 * Taps the right end of `control` twice, `TAP_GAP_MS` apart on the page's clock however slow the
 * machine is. The first tap must open or close the sheet named `sheetName`.
 */
async function doubleTap(control: Locator, sheetName: string): Promise<void> {
  const page = control.page();
  const sheet = page.getByRole("dialog", { name: sheetName });
  await control.waitFor();
  await waitUntilSettled(page);
  const wasOpen = await sheet.isVisible();
  const box = (await control.boundingBox())!;
  const tapControl = () => page.touchscreen.tap(box.x + box.width - 30, box.y + box.height / 2);

  await page.clock.pauseAt(Date.now() + PAUSE_LEAD_MS);
  await tapControl();
  await expect(sheet).toBeAttached({ attached: !wasOpen });
  await page.clock.runFor(TAP_GAP_MS);
  await tapControl();
  await page.clock.resume();
  await waitUntilSettled(page);
}

test("a double tap opens a sheet and leaves it open", async ({ page }) => {
  await doubleTap(findButton(page, /Choose a day$/), "Choose a day");

  await expect(page.getByRole("dialog", { name: "Choose a day" })).toBeVisible();
});

test("a double tap on Add does not reach the Undo that appears under it", async ({ page }) => {
  await openSearch(page);
  await findField(page, "Search foods").fill("whey");
  await findButton(page, /^Change amount of Whey protein powder/).click();
  await doubleTap(findButton(page, "Add to Lunch"), "Portion");
  await findButton(page, "Done").click();

  await expectProtein(page, 23);
});

test("a double tap on a sheet's button does not reach the tab bar", async ({ page }) => {
  await findButton(page, /Choose a day$/).click();
  await doubleTap(findButton(page, "Go to today"), "Choose a day");

  await expect(page.getByRole("tab", { selected: true })).toHaveAccessibleName(/Today/);
});
