import { describe, expect, it } from "vitest";
import {
  buildFallingWeighIns,
  buildIntakeDays,
  buildLinearWeighIns,
} from "@/test/support/progressData";
import { buildGoal, buildProfile } from "@/test/support/records";
import { decideAdaptiveGoals, findCurrentAdjustment } from "./adaptiveGoals";

const [SUNDAY, MONDAY, FRIDAY] = ["2027-01-03", "2027-01-04", "2027-01-08"];
const FIRST_GOAL = buildGoal("2026-09-01");
const RECORDS = {
  days: buildIntakeDays(SUNDAY),
  weighIns: buildFallingWeighIns(SUNDAY),
  excludedDates: [],
};
const ADJUSTED_VALUES = { proteinGoalG: 169, kcalGoal: 2385, carbGoalG: 278, fatGoalG: 66 };

function decideWith(inputs: Partial<Parameters<typeof decideAdaptiveGoals>[0]>) {
  const profile = buildProfile({ adaptiveGoals: true });
  return decideAdaptiveGoals({
    records: RECORDS,
    profile,
    goalHistory: [FIRST_GOAL],
    today: MONDAY,
    ...inputs,
  });
}

describe("decideAdaptiveGoals", () => {
  it.each([
    [75, 2385],
    [84, 2885],
    [95, 3385],
  ])(
    "with a target of %i kg sets %i kcal, and 2 g of protein a kilogram",
    (targetWeightKg, kcalGoal) => {
      const profile = buildProfile({ adaptiveGoals: true, targetWeightKg });
      expect(decideWith({ profile })).toMatchObject({ goal: { kcalGoal, proteinGoalG: 169 } });
    },
  );

  it.each([
    [90, 28],
    [81, 33],
  ])("sets 2,000 kcal after %i kg, a four-month break and %i days at 84 kg", (kg, dayCount) => {
    const weighIns = [{ date: "2026-08-01", kg }, ...buildLinearWeighIns(SUNDAY, dayCount, 84)];
    expect(decideWith({ records: { ...RECORDS, weighIns } })).toMatchObject({
      goal: { kcalGoal: 2000 },
    });
  });

  it.each([MONDAY, FRIDAY])(
    "gives the same values from %s, whatever this week has logged",
    (today) => {
      const days = [...RECORDS.days, { ...buildIntakeDays(MONDAY, 1, 6000)[0]!, proteinG: 90 }];
      const weighIns = [...RECORDS.weighIns, { date: MONDAY, kg: 95 }];
      expect(decideWith({ records: { ...RECORDS, days, weighIns }, today })).toEqual({
        action: "adjust",
        previousGoal: FIRST_GOAL,
        goal: { ...ADJUSTED_VALUES, date: today, source: "adaptive" },
      });
    },
  );

  it.each([
    { fatGoalG: 160, expected: { fatGoalG: 159, carbGoalG: 70 } },
    { fatGoalG: 0, expected: { fatGoalG: 0, carbGoalG: 427 } },
    { fatGoalG: 700, expected: { fatGoalG: 265, carbGoalG: 0 } },
  ])("keeps the share of calories of an edited $fatGoalG g fat goal", ({ fatGoalG, expected }) => {
    const editedGoal = buildGoal("2026-10-01", { kcalGoal: 2400, fatGoalG });
    expect(decideWith({ goalHistory: [FIRST_GOAL, editedGoal] })).toMatchObject({ goal: expected });
  });

  it("takes the fat share from the last manual goal, not from an adjustment", () => {
    const lastAdjustment = buildGoal("2026-12-28", { source: "adaptive", fatGoalG: 70 });
    expect(decideWith({ goalHistory: [FIRST_GOAL, lastAdjustment] })).toMatchObject({
      goal: ADJUSTED_VALUES,
    });
  });

  it.each(["manual", "adaptive"] as const)("leaves this week's %s goal standing", (source) => {
    const decision = decideWith({
      goalHistory: [FIRST_GOAL, buildGoal(MONDAY, { source })],
      today: FRIDAY,
    });
    expect(decision).toEqual({ action: "none", reason: "setThisWeek" });
  });

  it("starts the next day when today is met and would no longer be", () => {
    const days = [...RECORDS.days, ...buildIntakeDays("2027-01-09", 1)];
    expect(decideWith({ records: { ...RECORDS, days }, today: "2027-01-09" })).toMatchObject({
      goal: { date: "2027-01-10", decidedOn: "2027-01-09", proteinGoalG: 169 },
    });
  });

  it("still adjusts in the week in which a change from Sunday starts", () => {
    const delayedGoal = buildGoal(MONDAY, { source: "adaptive", decidedOn: SUNDAY });
    expect(decideWith({ goalHistory: [FIRST_GOAL, delayedGoal] }).action).toBe("adjust");
  });

  it("does nothing when the goals already have the values", () => {
    expect(decideWith({ goalHistory: [buildGoal(SUNDAY, ADJUSTED_VALUES)] })).toEqual({
      action: "none",
      reason: "unchanged",
    });
  });

  it.each([
    ["noRecentWeighIn", { weighIns: buildFallingWeighIns("2026-12-27") }],
    [
      "staleWeighIn",
      { weighIns: [...buildFallingWeighIns("2026-12-27"), { date: MONDAY, kg: 84 }] },
    ],
    ["noEstimate", { days: buildIntakeDays(SUNDAY, 13) }],
    ["fewLoggedDays", { days: buildIntakeDays(SUNDAY, 20) }],
    ["belowRestingRate", { days: buildIntakeDays(SUNDAY, 28, 600) }],
  ])("holds for %s", (reason, records) => {
    expect(decideWith({ records: { ...RECORDS, ...records } })).toEqual({ action: "hold", reason });
  });
});

describe("findCurrentAdjustment", () => {
  const goal = buildGoal(MONDAY, { source: "adaptive" });

  it("pairs this week's adaptive goal with the one before", () => {
    expect(findCurrentAdjustment([FIRST_GOAL, goal], FRIDAY)).toEqual({
      previousGoal: FIRST_GOAL,
      goal,
    });
  });

  it("is null after a manual change", () => {
    expect(findCurrentAdjustment([FIRST_GOAL, goal, buildGoal(FRIDAY)], FRIDAY)).toBeNull();
  });

  it("is null in the next week", () => {
    expect(findCurrentAdjustment([FIRST_GOAL, goal], "2027-01-11")).toBeNull();
  });
});
