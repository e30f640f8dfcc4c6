import { expect, test } from "vitest";
import { buildProfile } from "@/test/support/records";
import {
  createOnboardingFormSchema,
  createProfileFormSchema,
  fillMeasurements,
  getProfileFormValues,
  parseMeasurements,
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
  expect(createOnboardingFormSchema("imperial", TODAY).parse(VALUES)).toMatchObject({
    height: 182.88,
    weight: 45.359,
  });
});

test("someone under 16 is refused", () => {
  const result = createOnboardingFormSchema("metric", TODAY).safeParse({
    ...VALUES,
    birthYear: "2012",
  });

  expect(result.error?.issues).toMatchObject([
    { path: ["birthYear"], message: "You need to be 16 or older" },
  ]);
});

test("changing units converts the valid values and keeps the others", () => {
  const values = { ...VALUES, targetWeight: "9" };
  const measurements = parseMeasurements(values, "metric", {});

  expect(fillMeasurements(values, measurements, "imperial")).toMatchObject({
    height: { feet: "5", inches: "10.9" },
    weight: "220.5",
    targetWeight: "9",
  });
});

test("180 cm and 80 kg are unchanged after being shown in imperial units", () => {
  const measurements = { height: 180, weight: 80, targetWeight: 75 };
  const imperialValues = fillMeasurements(VALUES, measurements, "imperial");

  expect(parseMeasurements(imperialValues, "imperial", measurements)).toEqual(measurements);
});

test("a value edited after a change of units replaces the converted one", () => {
  const measurements = { height: 180, weight: 80, targetWeight: 75 };
  const editedValues = { ...fillMeasurements(VALUES, measurements, "imperial"), weight: "200" };

  expect(parseMeasurements(editedValues, "imperial", measurements).weight).toBe(90.718);
});

test.each([30, 300])("a target of %i kg shown in pounds can be saved", (targetWeightKg) => {
  const values = getProfileFormValues(buildProfile({ units: "imperial", targetWeightKg }));

  expect(createProfileFormSchema("imperial", TODAY).parse(values).targetWeight).toBe(
    targetWeightKg,
  );
});
