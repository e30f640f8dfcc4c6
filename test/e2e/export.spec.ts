import { readFile } from "node:fs/promises";
import { openSettings, quickAdd, waitUntilSynced } from "../support/appActions";
import { findPaywall } from "../support/billingActions";
import {
  buildFood,
  buildQuickEntry,
  buildWeighedEntry,
  createEntryChange,
} from "../support/records";
import { getDateDaysAgo } from "../support/seededAccount";
import { expect, test } from "./fixtures";

test.describe(() => {
  test.use({ allowsNetworkErrors: true });

  test("acceptance 11: the CSV file has one row per entry, unsent ones included", async ({
    page,
    signInToNewAccount,
  }) => {
    const [oldDate, yesterday, today] = [getDateDaysAgo(400), getDateDaysAgo(1), getDateDaysAgo(0)];
    const food = buildFood({ name: 'Crème fraîche, "légère"' });
    const entries = [
      buildQuickEntry(yesterday, { nameSnapshot: "=1+1", meal: "snack" }),
      buildWeighedEntry({ date: oldDate, meal: "dinner" }, { food, grams: 150 }),
    ];
    await signInToNewAccount({
      tier: "paid",
      records: entries.map((entry) => createEntryChange(entry)),
    });
    await waitUntilSynced(page);
    await page.context().setOffline(true);
    await quickAdd(page, { "Protein (g)": "25,5" });

    const [download] = await Promise.all([
      page.waitForEvent("download"),
      openSettings(page, /^Export CSV/),
    ]);
    expect(download.suggestedFilename()).toBe(`wheypoint-${today}.csv`);
    expect((await readFile(await download.path(), "utf8")).split("\r\n")).toEqual([
      "\uFEFFdate,meal,name,grams,kcal,protein,carbs,fat",
      `${oldDate},dinner,"Crème fraîche, ""légère""",150,225,30,15,4.5`,
      `${yesterday},snack,"'=1+1",,200,30,0,0`,
      `${today},lunch,Quick add,,102,25.5,0,0`,
      "",
    ]);
  });
});

test("export leads to the Paywall on the free tier", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount();
  await openSettings(page, /^Export CSV/);
  await expect(findPaywall(page)).toBeVisible();
});
