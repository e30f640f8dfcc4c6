import { generateDemoDiary } from "@/dev/demoDiary";
import { test } from "../e2e/fixtures";
import { findButton, findSegment, openTab } from "../support/appActions";
import { TEST_TIME_ZONE } from "../support/browserOptions";
import { buildCutRecords } from "../support/progressData";
import { getDateDaysAgo } from "../support/seededAccount";
import { captureScreen, scrollDown } from "./captureScreen";

test("paid reports", async ({ page, signInToNewAccount }) => {
  const records = generateDemoDiary({
    endDate: getDateDaysAgo(0),
    dayCount: 110,
    timeZone: TEST_TIME_ZONE,
  });
  await signInToNewAccount({ tier: "paid", records });
  await openTab(page, "Reports");
  await page.getByRole("img", { name: /^Protein by day/ }).waitFor();
  await captureScreen(page, "reports-running-week");

  for (const label of ["Week", "Month", "Quarter"]) {
    const kind = label.toLowerCase();
    await findSegment(page, label).click();
    await findButton(page, `Previous ${kind}`).click();
    await findButton(page, "Previous bar").scrollIntoViewIfNeeded();
    await captureScreen(page, `reports-${kind}`);
    await findButton(page, `Next ${kind}`).click();
  }
  await findSegment(page, "Calories").click();
  await captureScreen(page, "reports-calories");
  await scrollDown(page);
  await captureScreen(page, "reports-macros");
});

test("a report with nothing logged", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount({ tier: "paid" });
  await openTab(page, "Reports");
  await captureScreen(page, "reports-empty");
});

test("the free report", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount({ records: buildCutRecords(getDateDaysAgo(0)) });
  await openTab(page, "Reports");
  await captureScreen(page, "reports-free");
});
