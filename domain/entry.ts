import { z } from "zod";
import { calendarDateSchema, type CalendarDate } from "./calendarDate";
import { foodSnapshotSchema, gramsSchema, type Portion } from "./food";
import { idSchema } from "./ids";
import { mealSchema, type Meal } from "./meal";
import { createRangeSchema, roundHalfUp, type NumberRange } from "./numbers";
import { calculateNutrients } from "./nutrients";
import { nameSchema } from "./text";

export const QUICK_KCAL_RANGE: NumberRange = { min: 0, max: 10_000, unit: "kcal" };
export const QUICK_MACRO_RANGE: NumberRange = { min: 0, max: 1000, unit: "g" };

const quickMacroSchema = createRangeSchema(QUICK_MACRO_RANGE).overwrite((grams) =>
  roundHalfUp(grams, 1),
);

const commonFields = {
  date: calendarDateSchema,
  meal: mealSchema,
  nameSnapshot: nameSchema,
  /** Epoch milliseconds. Orders the entries of a meal. */
  createdAt: z.int().min(0),
};

const weighedEntrySchema = z
  .object({
    ...commonFields,
    type: z.literal("weighed"),
    foodId: idSchema,
    foodSnapshot: foodSnapshotSchema,
    grams: gramsSchema,
    kcal: z.number(),
    proteinG: z.number(),
    carbG: z.number(),
    fatG: z.number(),
  })
  .superRefine((entry, context) => {
    const expected = calculateNutrients(entry.foodSnapshot, entry.grams);
    for (const field of ["kcal", "proteinG", "carbG", "fatG"] as const) {
      if (entry[field] === expected[field]) continue;
      const message = `Expected ${expected[field]} for ${entry.grams} g of this food`;
      context.addIssue({ code: "custom", path: [field], message });
    }
  });

const quickEntrySchema = z.object({
  ...commonFields,
  type: z.literal("quick"),
  kcal: createRangeSchema(QUICK_KCAL_RANGE).overwrite((kcal) => roundHalfUp(kcal)),
  proteinG: quickMacroSchema,
  carbG: quickMacroSchema,
  fatG: quickMacroSchema,
});

export const entrySchema = z.discriminatedUnion("type", [weighedEntrySchema, quickEntrySchema]);

export type Entry = z.infer<typeof entrySchema>;

/** The day and meal that an entry belongs to. */
export type DiarySlot = { date: CalendarDate; meal: Meal };

type SlotFields = keyof DiarySlot | "createdAt";
export type WeighedContent = Omit<z.infer<typeof weighedEntrySchema>, SlotFields>;
export type QuickContent = Omit<z.infer<typeof quickEntrySchema>, SlotFields>;

/** What was eaten, without when. */
export type EntryContent = WeighedContent | QuickContent;

export function createWeighedContent({ food, grams }: Portion): WeighedContent {
  const { id, name, ...foodSnapshot } = food;
  return {
    type: "weighed",
    foodId: id,
    nameSnapshot: name,
    foodSnapshot,
    grams,
    ...calculateNutrients(food, grams),
  };
}

/** The portion as it was logged, whatever has happened to the food since. */
export function getEntryPortion(entry: WeighedContent): Portion {
  return {
    food: { ...entry.foodSnapshot, id: entry.foodId, name: entry.nameSnapshot },
    grams: entry.grams,
  };
}
