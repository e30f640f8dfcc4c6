import { z } from "zod";
import { calendarDateSchema } from "./calendarDate";
import { createNumberField } from "./numberInput";
import { createRangeSchema, type NumberRange } from "./numbers";
import { BODY_WEIGHT_UNITS, convertRange, convertToMetric, type UnitSystem } from "./units";

const BODY_WEIGHT_RANGE: NumberRange = { min: 30, max: 300, unit: "kg" };

export const bodyWeightSchema = createRangeSchema(BODY_WEIGHT_RANGE);

export const weighInSchema = z.object({ date: calendarDateSchema, kg: bodyWeightSchema });

export type WeighIn = z.infer<typeof weighInSchema>;

/** The form schema of a body weight: text in the user's units in, kilograms out. */
export function createBodyWeightField(units: UnitSystem) {
  const unit = BODY_WEIGHT_UNITS[units];
  return createNumberField(convertRange(BODY_WEIGHT_RANGE, unit)).transform((value) =>
    convertToMetric(value, unit),
  );
}
