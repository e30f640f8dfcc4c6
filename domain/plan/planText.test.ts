import { expect, it } from "vitest";
import { buildProfile } from "@/test/support/records";
import { buildPlan, type PlanInputs } from "../goalSuggestion";
import { compareRateWithPlan, describeArrival, listPlanSteps } from "./planText";

const TODAY = "2027-01-08";
const BODY: PlanInputs = { ...buildProfile({ birthYear: 1997 }), weightKg: 80 };

it.each<[Partial<PlanInputs>, string]>([
  [{}, "At this pace you reach 75 kg around 26 March."],
  [{ pace: "gentle" }, "At this pace you reach 75 kg around 11 June."],
  [{ pace: "gentle", targetWeightKg: 95 }, "At this pace you reach 95 kg around 14 April 2028."],
  [{ birthYear: 2009 }, "These goals hold your weight."],
  [{ targetWeightKg: 50 }, "50 kg is underweight for your height. We plan no loss below 59.9 kg."],
])("a plan with %j reads: %s", (fields, expected) => {
  expect(describeArrival(buildPlan({ ...BODY, ...fields }, TODAY), "kg", TODAY)).toBe(expected);
});

it("explains a bulk's surplus in the user's unit", () => {
  const plan = buildPlan({ ...BODY, targetWeightKg: 85 }, TODAY);

  expect(listPlanSteps(plan, "lb", TODAY).map(({ label, value }) => `${label}: ${value}`)).toEqual([
    "You burn at rest: 1,780 kcal",
    "With activity (× 1.55): 2,759 kcal",
    "To gain 1 lb a week: +500 kcal",
    "Calories a day: 3,259 kcal",
    "Protein for 176.4 lb: 160 g",
  ]);
});

it.each([
  [-0.2 / 7, -500, "You’re losing 0.2 kg a week. Your plan is 0.45 kg."],
  [0.1 / 7, -250, "You’re gaining 0.1 kg a week. Your plan is to lose 0.23 kg a week."],
  [0.001, 500, "Your weight is steady. Your plan is to gain 0.45 kg a week."],
  [-0.05, 0, "You’re losing 0.35 kg a week. Your plan is to hold your weight."],
])("compares a slope of %d with a step of %i kcal", (slopeKgPerDay, stepKcal, expected) => {
  expect(compareRateWithPlan(slopeKgPerDay, stepKcal, "kg").join(" ")).toBe(expected);
});
