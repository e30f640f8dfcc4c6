import { describe, expect, it } from "vitest";
import {
  buildFallingWeighIns,
  buildIntakeDays,
  buildLinearWeighIns,
} from "@/test/support/progressData";
import { buildProfile } from "@/test/support/records";
import { calculateExpenditure, type ExpenditureRecords } from "./expenditure";
import { describeMissingData, listDataRequirements } from "./expenditureText";

const TODAY = "2027-01-08";
const YESTERDAY = "2027-01-07";

function calculateWith(records: Partial<ExpenditureRecords>) {
  const defaults = {
    days: buildIntakeDays(YESTERDAY),
    weighIns: buildFallingWeighIns(YESTERDAY),
    excludedDates: [],
  };
  return calculateExpenditure({ ...defaults, ...records }, buildProfile(), TODAY);
}

describe("the estimate", () => {
  it("is 2,885 kcal for weights falling 0.05 kg a day for 120 days on 2,500 kcal", () => {
    expect(calculateWith({}).estimate).toMatchObject({
      tdeeKcal: 2885,
      intakeKcal: 2500,
      confidence: "good",
    });
  });

  it("ignores a half-eaten today and the day before the window", () => {
    const days = [
      ...buildIntakeDays("2026-12-10", 1, 9000),
      ...buildIntakeDays(YESTERDAY),
      ...buildIntakeDays(TODAY, 1, 600),
    ];
    expect(calculateWith({ days }).estimate?.tdeeKcal).toBe(2885);
  });

  it("averages over logged days only", () => {
    expect(calculateWith({ days: buildIntakeDays(YESTERDAY, 14) }).estimate?.tdeeKcal).toBe(2885);
  });

  it.each([
    [29, "settling"],
    [42, "settling"],
    [43, "good"],
  ])("on day %i of the trend has the one verdict %s", (dayCount, expected) => {
    const weighIns = buildFallingWeighIns(TODAY, dayCount);
    expect(calculateWith({ weighIns }).estimate?.confidence).toBe(expected);
  });
});

describe("missing data", () => {
  it.each([
    [13, 4, "1 more logged day within"],
    [14, 3, "1 more weigh-in within"],
    [0, 0, "14 more logged days and 4 more weigh-ins within"],
  ])("with %i days and %i weigh-ins is named", (dayCount, weighInCount, expected) => {
    const expenditure = calculateWith({
      days: buildIntakeDays(YESTERDAY, dayCount),
      weighIns: buildFallingWeighIns(YESTERDAY, weighInCount),
    });
    expect(expenditure.estimate).toBeNull();
    expect(describeMissingData(listDataRequirements(expenditure, "estimate"))).toContain(
      `It takes ${expected}`,
    );
  });

  it.each([
    ["2027-01-01", null],
    ["2026-12-30", expect.stringContaining("takes 1 more weigh-in within")],
    ["2026-12-19", expect.stringContaining("4 more weigh-ins and 21 more days of weight trend")],
  ])("for goals allows for the age of a last weigh-in on %s", (lastDate, expected) => {
    const expenditure = calculateWith({ weighIns: buildFallingWeighIns(lastDate) });
    expect(describeMissingData(listDataRequirements(expenditure, "goals"))).toEqual(expected);
  });

  it("counts only the weigh-ins within the window", () => {
    expect(calculateWith({ weighIns: buildFallingWeighIns("2026-12-13") })).toMatchObject({
      weighInCount: 3,
      estimate: null,
    });
  });
});

describe("after 90 kg and a four-month break", () => {
  function calculateAfterBreak(dayCount: number) {
    const weighIns = [
      { date: "2026-08-10", kg: 90 },
      ...buildLinearWeighIns(YESTERDAY, dayCount, 84),
    ];
    return calculateWith({ weighIns });
  }

  it("28 days at 84 kg on 2,500 kcal give 2,500", () => {
    expect(calculateAfterBreak(28).estimate?.tdeeKcal).toBe(2500);
  });

  it.each([
    [13, undefined],
    [14, "low"],
    [20, "low"],
    [21, "settling"],
  ])("%i days of weigh-ins have confidence %s", (dayCount, expected) => {
    expect(calculateAfterBreak(dayCount).estimate?.confidence).toBe(expected);
  });

  it("the missing days are named", () => {
    expect(describeMissingData(listDataRequirements(calculateAfterBreak(2), "estimate"))).toContain(
      "2 more weigh-ins and 12 more days of weight trend",
    );
  });
});

describe("confidence", () => {
  it.each([
    ["21 logged days", { days: buildIntakeDays(YESTERDAY, 21) }, []],
    ["20 logged days", { days: buildIntakeDays(YESTERDAY, 20) }, ["fewLoggedDays"]],
    ["21 days of trend", { weighIns: buildFallingWeighIns(YESTERDAY, 21) }, []],
    ["20 days of trend", { weighIns: buildFallingWeighIns(YESTERDAY, 20) }, ["shortTrend"]],
    ["a weigh-in 7 days old", { weighIns: buildFallingWeighIns("2027-01-01") }, []],
    ["a weigh-in 8 days old", { weighIns: buildFallingWeighIns("2026-12-31") }, ["staleWeighIn"]],
    ["only protein logged", { days: buildIntakeDays(YESTERDAY, 28, 600) }, ["belowRestingRate"]],
  ])("with %s", (_, records, expected) => {
    expect(calculateWith(records).estimate?.lowConfidenceReasons).toEqual(expected);
  });
});

describe("partly logged days", () => {
  const partialDays = buildIntakeDays(YESTERDAY, 4, 600);
  const partialDates = partialDays.map(({ date }) => date);
  const days = [...buildIntakeDays("2027-01-03", 24), ...partialDays];

  it("cost 271 kcal when four of 600 kcal are counted", () => {
    expect(calculateWith({ days }).estimate?.tdeeKcal).toBe(2885 - 271);
  });

  it("are listed when under half the median", () => {
    expect(calculateWith({ days }).lowIntakeDays.map(({ date }) => date)).toEqual(partialDates);
  });

  it("count for neither the mean nor the logged days once left out", () => {
    expect(calculateWith({ days, excludedDates: partialDates })).toMatchObject({
      loggedDayCount: 24,
      estimate: { tdeeKcal: 2885 },
    });
  });

  it("stay listed when left out and filled in later", () => {
    expect(calculateWith({ excludedDates: [YESTERDAY] }).lowIntakeDays).toEqual([
      { date: YESTERDAY, kcal: 2500, isExcluded: true },
    ]);
  });
});
