import type { Page } from "@playwright/test";
import { createLongDiary, createZip, joinLines, MYFITNESSPAL_HEADER } from "../import/exportFiles";
import {
  expectProtein,
  findButton,
  findEntryRows,
  findField,
  findSegment,
  openSearch,
  openSettings,
  signIn,
  waitUntilSynced,
} from "../support/appActions";
import { chooseImportFiles } from "../support/importActions";
import { buildQuickEntry, createEntryChange } from "../support/records";
import { getDateDaysAgo } from "../support/seededAccount";
import { expect, test } from "./fixtures";

function createMyFitnessPalExport(): Uint8Array {
  return createZip({
    "Export/Nutrition.csv": joinLines(
      MYFITNESSPAL_HEADER,
      `${getDateDaysAgo(1)},Dinner,,900,30,0,90,70,0,`,
      `${getDateDaysAgo(0)},Breakfast,,450,12,0,40,41,0,`,
    ),
    "Export/Measurement.csv": joinLines("Date,Weight", `${getDateDaysAgo(1)},172.4`),
  });
}

async function finishImport(page: Page): Promise<void> {
  await findButton(page, /^Import \d+ days?$/).click();
  await findButton(page, "Go to Today").click();
}

test("an import reaches a second device, which can undo it", async ({
  page,
  signInToNewAccount,
  openOtherDevice,
}) => {
  const account = await signInToNewAccount();
  await openSettings(page, /Import/);
  await chooseImportFiles(page, { "export.zip": createMyFitnessPalExport() });
  await expect(findSegment(page, "Pounds")).toBeChecked();
  await finishImport(page);
  await expectProtein(page, 41);
  await waitUntilSynced(page);

  const otherDevice = await openOtherDevice();
  await signIn(otherDevice, account);
  await expect(findEntryRows(otherDevice)).toContainText("Breakfast (imported total)");
  await waitUntilSynced(otherDevice);
  await openSettings(otherDevice, /Import/);
  await findButton(otherDevice, "Undo import of MyFitnessPal").click();
  await findButton(otherDevice, "Undo import").click();
  await expect(otherDevice.getByText("Import undone")).toBeVisible();
  await otherDevice.goto("/");
  await expectProtein(otherDevice, 0);
});

test("a logged day is replaced only on request", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount({ records: [createEntryChange(buildQuickEntry(getDateDaysAgo(0)))] });
  await openSettings(page, /Import/);
  await chooseImportFiles(page, { "export.zip": createMyFitnessPalExport() });
  await expect(findButton(page, "Import 1 day")).toBeVisible();
  await findButton(page, /1 day is already in your diary/).click();
  await findSegment(page, "Use the file’s").click();
  await findButton(page, "Done").click();
  await finishImport(page);

  await expect(findEntryRows(page)).toHaveText([/Breakfast \(imported total\)/]);
});

test("imported foods are offered by the chips, and by search after years", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount();
  await openSettings(page, /Import/);
  await chooseImportFiles(page, {
    // More entries than habits read lie between the two foods.
    "between.csv": createLongDiary(450, getDateDaysAgo(60)),
    "servings.csv": joinLines(
      "Day,Group,Food Name,Amount,Energy (kcal),Protein (g)",
      `${getDateDaysAgo(900)},Dinner,Nana Goulash,350 g,520,44`,
      ...[1, 2, 3].map(
        (dayCount) => `${getDateDaysAgo(dayCount)},Lunch,Moor Isolate,1.5 Scoops,170,29`,
      ),
    ),
  });
  await expect(page.getByText(/kept but hidden/)).toBeVisible();
  await finishImport(page);

  await findButton(page, /^Lunch: add Moor Isolate,/).click();
  await openSearch(page);
  await findField(page, "Search foods").fill("nana goulash");
  await findButton(page, /^Log Nana Goulash,/).click();
  await findButton(page, "Done").click();
  await expectProtein(page, 73);
});

test("Cancel stops the running task", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount();
  await openSettings(page, /Import/);
  // Holds each file's bytes until the page receives a "release" event.
  await page.evaluate(() => {
    const release = new Promise((resolve) => addEventListener("release", resolve));
    File.prototype.arrayBuffer = function () {
      return release.then(() => Blob.prototype.arrayBuffer.call(this));
    };
  });
  await chooseImportFiles(page, { "export.zip": createMyFitnessPalExport() });
  await findButton(page, "Cancel").click();
  await page.evaluate(() => dispatchEvent(new Event("release")));

  await expect(findButton(page, "Choose files")).toBeVisible();
});

test("a new user is offered Import once", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount({ profile: { createdAt: Date.now() } });
  const offer = findButton(page, /^Switching from another tracker/);
  await offer.click();
  await findButton(page, "Choose files").waitFor();
  await findButton(page, "Close").click();

  await expectProtein(page, 0);
  await expect(offer).toBeHidden();
});
