import { expect, test } from "vitest";
import { buildGoal } from "@/test/support/records";
import { buildGoalHistory, getGoalOnDate } from "./goal";

const firstGoal = buildGoal("2026-12-01", { proteinGoalG: 150 });
const mondayGoal = buildGoal("2027-01-04", { proteinGoalG: 180 });

test.each([
  ["2026-11-01", 150],
  ["2027-01-03", 150],
  ["2027-01-04", 180],
])("%s is judged by the goal of %d g", (date, expected) => {
  const goalHistory = buildGoalHistory([mondayGoal, firstGoal])!;

  expect(getGoalOnDate(goalHistory, date).proteinGoalG).toBe(expected);
});

test("a manual goal outranks a later adaptive goal in its week", () => {
  const adaptiveGoal = buildGoal("2027-01-05", { source: "adaptive" });

  expect(buildGoalHistory([firstGoal, mondayGoal, adaptiveGoal])).toEqual([firstGoal, mondayGoal]);
});

test("an adaptive goal applies in the week after a manual one", () => {
  const adaptiveGoal = buildGoal("2027-01-11", { source: "adaptive" });

  expect(buildGoalHistory([mondayGoal, adaptiveGoal])).toEqual([mondayGoal, adaptiveGoal]);
});
