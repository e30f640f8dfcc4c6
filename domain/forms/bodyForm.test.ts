import { expect, test } from "vitest";
import { convertBodyFormValues, createOnboardingFormSchema, type BodyFormValues } from "./bodyForm";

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
  expect(
    convertBodyFormValues({ ...VALUES, targetWeight: "9" }, "metric", "imperial"),
  ).toMatchObject({
    height: { feet: "5", inches: "10.9" },
    weight: "220.5",
    targetWeight: "9",
  });
});
