import { z } from "zod";
import { getYear, type CalendarDate } from "../calendarDate";
import { createNumberField, createOptionalNumberField, formatFieldValue } from "../numberInput";
import { isInRange } from "../numbers";
import { HEIGHT_RANGE, MIN_AGE_YEARS, MIN_BIRTH_YEAR, sexSchema, type Profile } from "../profile";
import {
  BODY_WEIGHT_UNITS,
  convertFromMetric,
  convertHeightToCm,
  convertHeightToImperial,
  formatBodyWeight,
  type BodyUnit,
} from "../units";
import { createBodyWeightField } from "../weighIn";

export type BodyFormValues = {
  sex: string;
  birthYear: string;
  height: { cm: string; feet: string; inches: string };
  /** Onboarding only; later weights are weigh-ins. */
  weight: string;
  targetWeight: string;
};

export const EMPTY_BODY_FORM: BodyFormValues = {
  sex: "",
  birthYear: "",
  height: { cm: "", feet: "", inches: "" },
  weight: "",
  targetWeight: "",
};

const metricHeightField = z
  .object({ cm: createNumberField(HEIGHT_RANGE), feet: z.string(), inches: z.string() })
  .transform(({ cm }) => cm);

const imperialHeightField = z
  .object({
    cm: z.string(),
    feet: createNumberField({ min: 3, max: 8, unit: "ft", isInteger: true }),
    inches: createOptionalNumberField({ min: 0, max: 11.9, unit: "in" }),
  })
  .transform(({ feet, inches }) => convertHeightToCm(feet, inches ?? 0))
  .refine((heightCm) => isInRange(heightCm, HEIGHT_RANGE), {
    path: ["feet"],
    error: "Enter 3 ft 4 in to 8 ft 2 in",
  });

const HEIGHT_FIELDS: Record<BodyUnit, z.ZodType<number, BodyFormValues["height"]>> = {
  kg: metricHeightField,
  lb: imperialHeightField,
  st: imperialHeightField,
};

/** The body fields of a profile. Heights come out in centimetres and weights in kilograms. */
export function createProfileFormSchema(bodyUnit: BodyUnit, today: CalendarDate) {
  const latestBirthYear = getYear(today) - MIN_AGE_YEARS;
  return z.object({
    sex: z.string().pipe(sexSchema),
    birthYear: createNumberField({
      min: MIN_BIRTH_YEAR,
      max: getYear(today),
      unit: "",
      isInteger: true,
      rangeMessage: `Enter a year from ${MIN_BIRTH_YEAR} to ${latestBirthYear}`,
    }).refine((year) => year <= latestBirthYear, `You need to be ${MIN_AGE_YEARS} or older`),
    height: HEIGHT_FIELDS[bodyUnit],
    weight: z.string(),
    targetWeight: createBodyWeightField(bodyUnit),
  });
}

export function createOnboardingFormSchema(bodyUnit: BodyUnit, today: CalendarDate) {
  return createProfileFormSchema(bodyUnit, today).extend({
    weight: createBodyWeightField(bodyUnit),
  });
}

function formatHeightValues(heightCm: number): BodyFormValues["height"] {
  const { feet, inches } = convertHeightToImperial(heightCm);
  return { cm: formatFieldValue(heightCm, 1), feet: String(feet), inches: String(inches) };
}

export function formatBodyWeightValue(kg: number, bodyUnit: BodyUnit): string {
  if (bodyUnit === "st") return formatBodyWeight(kg, bodyUnit);
  return formatFieldValue(
    convertFromMetric(kg, BODY_WEIGHT_UNITS[bodyUnit]),
    bodyUnit === "kg" ? 2 : 1,
  );
}

type StoneParts = { stone: string; pounds: string };

/** The text of a weight field, from that of its stone and pound boxes. */
export function joinStoneText({ stone, pounds }: StoneParts): string {
  return [stone && `${stone} st`, pounds && `${pounds} lb`].filter(Boolean).join(" ");
}

export function splitStoneText(text: string): StoneParts {
  const match = /^(?:(.*) st ?)?(?:(.*) lb)?$/.exec(text);
  return match ? { stone: match[1] ?? "", pounds: match[2] ?? "" } : { stone: text, pounds: "" };
}

export function getProfileFormValues(profile: Profile, bodyUnit: BodyUnit): BodyFormValues {
  return {
    sex: profile.sex,
    birthYear: String(profile.birthYear),
    height: formatHeightValues(profile.heightCm),
    weight: "",
    targetWeight: formatBodyWeightValue(profile.targetWeightKg, bodyUnit),
  };
}

/** The form's measurements in centimetres and kilograms. An invalid field is `undefined`. */
export type MetricMeasurements = { height?: number; weight?: number; targetWeight?: number };

/** A field that still shows the rounded text of its `previous` value keeps that exact value. */
export function parseMeasurements(
  values: BodyFormValues,
  bodyUnit: BodyUnit,
  previous: MetricMeasurements,
): MetricMeasurements {
  const previousValues = fillMeasurements(EMPTY_BODY_FORM, previous, bodyUnit);
  const isHeightUnchanged = (["cm", "feet", "inches"] as const).every(
    (part) => values.height[part] === previousValues.height[part],
  );
  function parseWeight(name: "weight" | "targetWeight"): number | undefined {
    if (values[name] === previousValues[name]) return previous[name];
    return createBodyWeightField(bodyUnit).safeParse(values[name]).data;
  }
  return {
    height: isHeightUnchanged
      ? previous.height
      : HEIGHT_FIELDS[bodyUnit].safeParse(values.height).data,
    weight: parseWeight("weight"),
    targetWeight: parseWeight("targetWeight"),
  };
}

/** `values` with each known measurement shown in `bodyUnit`. The other fields stay as typed. */
export function fillMeasurements(
  values: BodyFormValues,
  { height, weight, targetWeight }: MetricMeasurements,
  bodyUnit: BodyUnit,
): BodyFormValues {
  return {
    ...values,
    height: height ? formatHeightValues(height) : values.height,
    weight: weight ? formatBodyWeightValue(weight, bodyUnit) : values.weight,
    targetWeight: targetWeight
      ? formatBodyWeightValue(targetWeight, bodyUnit)
      : values.targetWeight,
  };
}
