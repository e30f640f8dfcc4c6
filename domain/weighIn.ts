import { z } from "zod";
import { calendarDateSchema } from "./calendarDate";
import { idSchema } from "./ids";
import { createNumberField } from "./numberInput";
import { clampToRange, createRangeSchema, roundHalfUp, type NumberRange } from "./numbers";
import {
  BODY_WEIGHT_UNITS,
  convertFromMetric,
  convertToMetric,
  formatBodyWeight,
  type BodyUnit,
} from "./units";

const BODY_WEIGHT_RANGE: NumberRange = { min: 30, max: 300, unit: "kg" };

export const bodyWeightSchema = createRangeSchema(BODY_WEIGHT_RANGE);

export const weighInSchema = z.object({
  date: calendarDateSchema,
  kg: bodyWeightSchema,
  /** The import that wrote this weigh-in, and whose undoing deletes it. */
  importId: idSchema.optional(),
});

export type WeighIn = z.infer<typeof weighInSchema>;

/**
 * The form schema of a body weight: text in the user's units in, kilograms out. It accepts the limits
 * as they are shown: 30 kg is 66.1 lb, which converts to slightly less.
 */
export function createBodyWeightField(bodyUnit: BodyUnit) {
  const unit = BODY_WEIGHT_UNITS[bodyUnit];
  const { min, max } = BODY_WEIGHT_RANGE;
  return createNumberField({
    min: roundHalfUp(convertFromMetric(min, unit), 1),
    max: roundHalfUp(convertFromMetric(max, unit), 1),
    unit: unit.label,
    impliedUnit: bodyUnit,
    rangeMessage:
      bodyUnit === "st"
        ? `Enter ${formatBodyWeight(min, bodyUnit)} to ${formatBodyWeight(max, bodyUnit)}`
        : undefined,
  }).transform((value) => clampToRange(convertToMetric(value, unit), BODY_WEIGHT_RANGE));
}
