import { addCalendarDays } from "@/domain/calendarDate";
import { getWeekStart } from "@/domain/week";
import { expectProtein, findButton, findSegment, openTab, quickAdd } from "../support/appActions";
import { buyPlan, findPaywall } from "../support/billingActions";
import { buildCutRecords, buildDiaryDays } from "../support/progressData";
import { getDateDaysAgo } from "../support/seededAccount";
import { expect, test } from "./fixtures";

test("a past week's report has its grade, figures, bars and change", async ({
  page,
  signInToNewAccount,
}) => {
  const lastSunday = addCalendarDays(getWeekStart(getDateDaysAgo(0)), -1);
  const { days } = buildDiaryDays(
    addCalendarDays(lastSunday, -13),
    [150, 150, 150, 150, 150, 100, 130, 158, 162, 151, 118, 155, 167, 153],
  );
  await signInToNewAccount({ tier: "paid", records: buildCutRecords(lastSunday, { days }) });
  await openTab(page, "Reports");
  await findButton(page, "Previous week").click();

  await expect(page.getByRole("img", { name: "Grade: A" })).toBeVisible();
  await expect(page.getByText("Goal hit on 6 of 7 days")).toBeVisible();
  await expect(page.getByText("1 day more than the week before")).toBeVisible();
  for (const name of ["Average protein: 152 g", "Days logged: 7", "Weight: −0.3 kg"])
    await expect(page.getByRole("group", { name })).toBeVisible();
  await expect(page.getByRole("img", { name: /^Protein by day/ })).toHaveAccessibleName(
    /Wednesday: 151 g, goal met\. Thursday: 118 g\./,
  );

  await findButton(page, "Previous week").click();
  await expect(page.getByRole("img", { name: "Grade: B" })).toBeVisible();
  await expect(findButton(page, "Previous week")).toBeDisabled();
});

test("a report shows calories, and a tap on a bar opens its day", async ({
  page,
  signInToNewAccount,
}) => {
  const lastSunday = addCalendarDays(getWeekStart(getDateDaysAgo(0)), -1);
  const { days } = buildDiaryDays(addCalendarDays(lastSunday, -6), [158, 162, 151, 118], 2700);
  await signInToNewAccount({ tier: "paid", records: buildCutRecords(lastSunday, { days }) });
  await openTab(page, "Reports");
  await findButton(page, "Previous week").click();
  await expect(page.getByRole("group", { name: "Average kcal: 2,700" })).toBeVisible();
  await expect(page.getByRole("listitem")).toHaveText(/Shake.*589 g/);

  await findSegment(page, "Calories").click();
  await findButton(page, "Previous bar").click();
  await expect(findButton(page, /^Open Wed .*: 2,700 of 2,400 kcal/)).toBeVisible();
  await page.getByRole("img", { name: /^Calories by day/ }).click({ position: { x: 100, y: 80 } });
  await expectProtein(page, 162);
});

test("the free tier sees the current week's grade alone", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount();
  await openTab(page, "Reports");
  await expect(page.getByText("No grade yet")).toBeVisible();

  await openTab(page, "Today");
  await quickAdd(page, { "Protein (g)": "150" });
  await openTab(page, "Reports");
  await expect(page.getByRole("img", { name: "Grade: A" })).toBeVisible();
  await expect(page.getByText(/Goal hit on|Average protein/)).toHaveCount(0);
  await findSegment(page, "Month").click();
  await expect(findPaywall(page)).toBeVisible();
});

test("a purchase returns to the period that led to it", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount();
  await openTab(page, "Reports");
  await findSegment(page, "Month").click();
  await buyPlan(page);

  await expect(findSegment(page, "Month")).toBeChecked();
});
