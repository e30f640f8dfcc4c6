import { expect, test } from "vitest";
import { addCalendarDays } from "../calendarDate";
import { isWeighInDue } from "./weighInHabit";

const TODAY = "2027-01-08";

test.each([
  { habit: "daily", daysAgo: [1, 2, 3], expected: true },
  { habit: "twice a week", daysAgo: [2, 5, 9, 12], expected: true },
  { habit: "weekly on this weekday", daysAgo: [7, 14], expected: true },
  { habit: "weekly on another weekday", daysAgo: [3, 10], expected: false },
  { habit: "daily, including today", daysAgo: [0, 1, 2, 3], expected: false },
  { habit: "daily until a month ago", daysAgo: [30, 31, 32, 33], expected: false },
  { habit: "only at onboarding", daysAgo: [1], expected: false },
])("weighing in $habit: due is $expected", ({ daysAgo, expected }) => {
  const dates = daysAgo.map((dayCount) => addCalendarDays(TODAY, -dayCount));

  expect(isWeighInDue(dates, TODAY)).toBe(expected);
});
