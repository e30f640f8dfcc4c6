import { expect, it } from "vitest";
import { buildIntakeDays, buildLinearWeighIns } from "@/test/support/progressData";
import { buildProfile } from "@/test/support/records";
import { listWeeklyEstimates } from "./expenditureHistory";

const TODAY = "2027-01-08";

it("gives each week the estimate of its own window, and skips weeks without one", () => {
  const records = {
    days: [...buildIntakeDays("2026-12-31", 28, 2500), ...buildIntakeDays("2027-01-07", 7, 2900)],
    weighIns: buildLinearWeighIns(TODAY, 120, 84),
    excludedDates: [],
  };
  const estimates = listWeeklyEstimates(records, buildProfile(), TODAY);

  expect(estimates.map(({ date, tdeeKcal }) => [date, tdeeKcal])).toEqual([
    ["2026-12-18", 2500],
    ["2026-12-25", 2500],
    ["2027-01-01", 2500],
    [TODAY, 2600],
  ]);
});
