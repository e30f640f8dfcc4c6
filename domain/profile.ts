import { z } from "zod";
import { calendarDateSchema, SUPPORTED_DATES } from "./calendarDate";
import { dietSchema } from "./diet";
import { createRangeSchema, type NumberRange } from "./numbers";
import { planSettingsSchema } from "./plan/planSettings";
import { clockTimeSchema, timeZoneSchema } from "./timeZone";
import { bodyUnitSchema, foodUnitSchema, unitSystemSchema } from "./units";
import { bodyWeightSchema } from "./weighIn";

export const HEIGHT_RANGE: NumberRange = { min: 100, max: 250, unit: "cm" };
export const MIN_BIRTH_YEAR = 1900;
export const MIN_AGE_YEARS = 16;
export const DEFAULT_REMINDER_TIME = "18:00";

export const sexSchema = z.enum(["m", "f", "other"], "Choose one");

/** Goals are dated records of their own, and the tier belongs to the server. */
export const profileSchema = z.object({
  sex: sexSchema,
  birthYear: z.int().min(MIN_BIRTH_YEAR).max(2199),
  heightCm: createRangeSchema(HEIGHT_RANGE),
  targetWeightKg: bodyWeightSchema,
  /** The trend on this day tells whether the target is a loss or a gain. */
  targetSetOn: calendarDateSchema.optional(),
  // Read these through `getPlanSettings`.
  ...planSettingsSchema.partial().shape,
  lastCheckInDate: calendarDateSchema.optional(),
  adaptiveGoals: z.boolean(),
  reminderOn: z.boolean(),
  reminderTime: clockTimeSchema,
  timezone: timeZoneSchema,
  /** The latest day that had begun when `timezone` was last switched. */
  latestStartedDate: calendarDateSchema.optional(),
  diet: dietSchema.optional(),
  /** Read these three through `getUnits`. */
  units: unitSystemSchema,
  bodyUnit: bodyUnitSchema.optional(),
  foodUnit: foodUnitSchema.optional(),
  /** A `Region`. Without it, search follows the phone. */
  foodRegion: z.string().max(8).optional(),
  hasAnsweredImportOffer: z.boolean().optional(),
  /** Epoch milliseconds at which onboarding ended, with consent to storing health data. */
  createdAt: z.int().min(0).max(Date.parse(SUPPORTED_DATES.to)),
});

export type Profile = z.infer<typeof profileSchema>;
