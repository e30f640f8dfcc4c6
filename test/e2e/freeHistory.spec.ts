import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { formatCalendarDate, type CalendarDate } from "@/domain/calendarDate";
import { getMonthRange } from "@/domain/month";
import { expectProtein, findButton, findField, waitForSheet } from "../support/appActions";
import { buyPlan, findPaywall, lapsePlan } from "../support/billingActions";
import { buildQuickEntry, createEntryChange } from "../support/records";
import { getDateDaysAgo } from "../support/seededAccount";
import { expect, test } from "./fixtures";

const HIDDEN_ENTRY_ID = randomUUID();

function createHistory() {
  return [
    createEntryChange(buildQuickEntry(getDateDaysAgo(30), { proteinG: 30 })),
    createEntryChange(buildQuickEntry(getDateDaysAgo(31), { proteinG: 31 }), HIDDEN_ENTRY_ID),
  ];
}

/** From Today on the current day: pages back to `date` and taps it, unless the Paywall opens first. */
async function pickDay(page: Page, date: CalendarDate): Promise<void> {
  await findButton(page, /Choose a day$/).click();
  await waitForSheet(page);
  let month = getMonthRange(getDateDaysAgo(0));
  while (month.from > date) {
    month = getMonthRange(month.from, -1);
    await findButton(page, "Previous month").click();
    const monthTitle = page.getByText(formatCalendarDate(month.from, "MMMM yyyy"), { exact: true });
    await monthTitle.or(findPaywall(page)).waitFor();
    if (await findPaywall(page).isVisible()) return;
  }
  await findButton(page, new RegExp(`^${formatCalendarDate(date, "EEEE d MMMM yyyy")}`)).click();
}

test("old history returns on purchase, hides on a lapse and is never lost", async ({
  page,
  signInToNewAccount,
}) => {
  const account = await signInToNewAccount({ records: createHistory() });

  async function buyAtHistoryLimit() {
    await pickDay(page, getDateDaysAgo(30));
    await expectProtein(page, 30);
    await findButton(page, "Previous day").click();
    await expect(page.getByText("Go back further than 30 days")).toBeVisible();
    await buyPlan(page, "monthly");
    await findButton(page, "Previous day").click();
    await expectProtein(page, 31);
  }

  await buyAtHistoryLimit();
  await lapsePlan(page, account.id);
  await expectProtein(page, 0);
  await buyAtHistoryLimit();
});

test("the day picker leads to the Paywall past 30 days, and reopens after a purchase", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount({ records: createHistory() });
  await pickDay(page, getDateDaysAgo(31));
  await buyPlan(page);
  await findButton(page, "Previous year").click();
  await expect(page.getByRole("heading", { name: "Choose a day" })).toBeVisible();
});

test("a link cannot log into a hidden day", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount();
  await page.goto(`/add?tab=quick&meal=lunch&date=${getDateDaysAgo(31)}`);
  await findField(page, /^Protein/).fill("12");
  await findButton(page, /^Add to /).click();
  await expectProtein(page, 12);
});

test("a link to a hidden entry opens it only after a purchase", async ({
  page,
  signInToNewAccount,
}) => {
  await signInToNewAccount({ records: createHistory() });
  await page.goto(`/entry/${HIDDEN_ENTRY_ID}`);
  await expect(page.getByText("This entry is more than 30 days old.")).toBeVisible();
  await findButton(page, "See your full history").click();
  await buyPlan(page, "lifetime");
  await expect(findField(page, /^Protein/)).toHaveValue("31");
});
