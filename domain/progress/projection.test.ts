import { expect, it } from "vitest";
import { projectTargetDate } from "./projection";
import { describeProjection } from "./weightText";

const TODAY = "2027-01-08";

it.each([
  [82, -0.05, "80 kg by 17 February"],
  [79, 0.02, "80 kg by 27 February"],
  [130, -0.005, "80 kg by 26 May 2054"],
  [82, -0.0049, "Not on track for target"],
  [82, 0.05, "Not on track for target"],
  [78, -0.05, "Not on track for target"],
  [80.2, 0.05, "Target reached"],
  [79.8, null, "Target reached"],
  [80.21, 0, "Not on track for target"],
  [82, null, "Keep weighing in to get a target date"],
])("a trend of %s kg with a slope of %s reads %s", (currentKg, slopeKgPerDay, expected) => {
  const projection = projectTargetDate({ currentKg, slopeKgPerDay }, 80, TODAY);
  expect(describeProjection(projection, { targetWeightKg: 80, units: "metric" }, TODAY)).toBe(
    expected,
  );
});
