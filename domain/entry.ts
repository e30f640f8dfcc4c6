import { z } from "zod";
import { calendarDateSchema, type CalendarDate } from "./calendarDate";
import { gramsSchema } from "./food";
import { idSchema } from "./ids";
import { mealSchema, type Meal } from "./meal";
import { calculateNutrients, NUTRIENT_KEYS } from "./nutrients";
import { createTotalsShape, quickTotalsShape } from "./nutrientSchemas";
import { calculatePortionNutrients, restoreWeighedPortion, type Portion } from "./portion";
import {
  amountSchema,
  createFoodSnapshot,
  createServingSnapshot,
  decodeSource,
  foodSnapshotSchema,
  servingSnapshotSchema,
} from "./storedFood";
import { nameSchema } from "./text";

export const DEFAULT_QUICK_ADD_NAME = "Quick add";

const commonFields = {
  date: calendarDateSchema,
  meal: mealSchema,
  nameSnapshot: nameSchema,
  /** Epoch milliseconds. Orders the entries of a meal. */
  createdAt: z.int().min(0),
  /** The amount in the unit that it was logged in. */
  amount: amountSchema.optional(),
};

const weighedEntrySchema = z
  .object({
    ...commonFields,
    type: z.literal("weighed"),
    foodId: idSchema,
    foodSnapshot: foodSnapshotSchema,
    grams: gramsSchema,
    ...createTotalsShape(() => z.number().min(0)),
  })
  .superRefine((entry, context) => {
    const expected = calculateNutrients(entry.foodSnapshot, entry.grams);
    for (const key of NUTRIENT_KEYS) {
      // An older release omits an optional nutrient from the totals or the snapshot.
      if (entry[key] === undefined || expected[key] === undefined) continue;
      if (entry[key] === expected[key]) continue;
      const message = `Expected ${expected[key]} for ${entry.grams} g of this food`;
      context.addIssue({ code: "custom", path: [key], message });
    }
  });

/** An entry without grams: a quick add, or servings of the food in `servingSnapshot`. */
const quickEntrySchema = z.object({
  ...commonFields,
  type: z.literal("quick"),
  foodId: idSchema.optional(),
  servingSnapshot: servingSnapshotSchema.optional(),
  /** Set on an imported total, which stands for foods that the other app's export did not list. */
  totalOf: z.enum(["meal", "day"]).optional(),
  ...quickTotalsShape,
});

export const entrySchema = z.discriminatedUnion("type", [weighedEntrySchema, quickEntrySchema]);

export type Entry = z.infer<typeof entrySchema>;

/** The day and meal that an entry belongs to. */
export type DiarySlot = { date: CalendarDate; meal: Meal };

type SlotFields = keyof DiarySlot | "createdAt";
type WeighedContent = Omit<z.infer<typeof weighedEntrySchema>, SlotFields>;
export type QuickContent = Omit<z.infer<typeof quickEntrySchema>, SlotFields>;

/** What was eaten, without when. */
export type EntryContent = WeighedContent | QuickContent;

export function createEntryContent(portion: Portion): EntryContent {
  const { food, quantity, unit } = portion;
  const content = {
    foodId: food.id,
    nameSnapshot: food.name,
    ...(unit !== null && { amount: { quantity, unit } }),
    ...calculatePortionNutrients(portion),
  };
  return portion.grams === null
    ? { ...content, type: "quick", servingSnapshot: createServingSnapshot(portion.food) }
    : {
        ...content,
        type: "weighed",
        foodSnapshot: createFoodSnapshot(portion.food),
        grams: portion.grams,
      };
}

/** The portion as it was logged, whatever has happened to the food since. `null` for a quick add. */
export function getEntryPortion(entry: EntryContent): Portion | null {
  const { foodId: id, nameSnapshot: name, amount } = entry;
  if (!id) return null;
  if (entry.type === "weighed") {
    const food = decodeSource({ ...entry.foodSnapshot, id, name });
    return restoreWeighedPortion(food, entry.grams, amount);
  }
  if (!entry.servingSnapshot || !amount) return null;
  return { food: decodeSource({ ...entry.servingSnapshot, id, name }), ...amount, grams: null };
}
