import { expect, test } from "vitest";
import { buildProfile } from "@/test/support/records";
import { createBodyWeightField } from "../weighIn";
import {
  createOnboardingFormSchema,
  createProfileFormSchema,
  fillMeasurements,
  getProfileFormValues,
  joinStoneText,
  parseMeasurements,
  splitStoneText,
  type BodyFormValues,
} from "./bodyForm";

const TODAY = "2027-01-08";
const VALUES: BodyFormValues = {
  sex: "f",
  birthYear: "2011",
  height: { cm: "180", feet: "6", inches: "" },
  weight: "100",
  targetWeight: "90",
};

test("imperial answers are stored in metric", () => {
  expect(createOnboardingFormSchema("lb", TODAY).parse(VALUES)).toMatchObject({
    height: 182.88,
    weight: 45.359,
  });
});

test("someone under 16 is refused", () => {
  const result = createOnboardingFormSchema("kg", TODAY).safeParse({
    ...VALUES,
    birthYear: "2012",
  });

  expect(result.error?.issues).toMatchObject([
    { path: ["birthYear"], message: "You need to be 16 or older" },
  ]);
});

test("changing units converts the valid values and keeps the others", () => {
  const values = { ...VALUES, targetWeight: "9" };
  const measurements = parseMeasurements(values, "kg", {});

  expect(fillMeasurements(values, measurements, "lb")).toMatchObject({
    height: { feet: "5", inches: "10.9" },
    weight: "220.5",
    targetWeight: "9",
  });
});

test("180 cm and 80 kg are unchanged after being shown in imperial units", () => {
  const measurements = { height: 180, weight: 80, targetWeight: 75 };
  const imperialValues = fillMeasurements(VALUES, measurements, "lb");

  expect(parseMeasurements(imperialValues, "lb", measurements)).toEqual(measurements);
});

test("a value edited after a change of units replaces the converted one", () => {
  const measurements = { height: 180, weight: 80, targetWeight: 75 };
  const editedValues = { ...fillMeasurements(VALUES, measurements, "lb"), weight: "200" };

  expect(parseMeasurements(editedValues, "lb", measurements).weight).toBe(90.718);
});

test.each([30, 300])("a target of %i kg shown in pounds can be saved", (targetWeightKg) => {
  const values = getProfileFormValues(buildProfile({ targetWeightKg }), "lb");

  expect(createProfileFormSchema("lb", TODAY).parse(values).targetWeight).toBe(targetWeightKg);
});

test.each([
  [{ stone: "12", pounds: "7" }, 79.379],
  [{ stone: "12", pounds: "7,5" }, 79.605],
  [{ stone: "12.5", pounds: "" }, 79.379],
  [{ stone: "", pounds: "175" }, 79.379],
])("a weight of %j is %d kg", (parts, expected) => {
  expect(createBodyWeightField("st").parse(joinStoneText(parts))).toBe(expected);
});

test.each([
  { stone: "", pounds: "" },
  { stone: "12", pounds: "" },
  { stone: "", pounds: "7." },
  { stone: "12", pounds: "7," },
])("the stone and pound boxes keep %j as typed", (parts) => {
  expect(splitStoneText(joinStoneText(parts))).toEqual(parts);
});
