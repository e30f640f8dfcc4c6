import { describe, expect, test } from "vitest";
import { z } from "zod";
import { buildFood, buildPortionEntry, buildServingFood } from "@/test/support/records";
import { FOOD_SOURCES } from "./food";
import { calculateNutrients } from "./nutrients";
import { calculatePortionNutrients, getDefaultPortion, scalePortion } from "./portion";
import { createMealItem } from "./savedMeal";

/** What release 1.0.0 requires of a food and of an entry. */
const grams = z.number().min(1).max(5000);
const macro = z.number().min(0).max(100);
const firstReleaseFoodSchema = z
  .object({
    source: z.enum(["custom", "off", "ciqual", "usda"]),
    kcal100: z.number().min(0).max(900),
    protein100: macro,
    carb100: macro.nullable(),
    fat100: macro.nullable(),
    defaultPortionG: grams,
    serving: z.object({ name: z.string(), grams }).nullable(),
  })
  .refine(({ protein100, carb100, fat100 }) => protein100 + carb100 + fat100 < 100.000001);
const firstReleaseEntrySchema = z
  .object({ kcal: z.number(), proteinG: z.number(), carbG: z.number(), fatG: z.number() })
  .and(
    z.discriminatedUnion("type", [
      z.object({ type: z.literal("weighed"), foodSnapshot: firstReleaseFoodSchema, grams }),
      z.object({ type: z.literal("quick") }),
    ]),
  );

const SLOT = { date: "2027-01-08", meal: "lunch" } as const;
const PLATTER = { kcal: 3200, proteinG: 170, carbG: 290, fatG: null };

describe.each([
  ...Object.keys(FOOD_SOURCES).map((source) => [`from ${source}`, buildFood({ source })]),
  ["without a weight", buildServingFood({ source: "menustat" })],
  ["with a very large serving", buildServingFood({ perServing: PLATTER })],
])("for a food %s, release 1.0.0", (_title, food) => {
  const portion = scalePortion(getDefaultPortion(food), 2);

  test("accepts the entry", () => {
    expect(
      firstReleaseEntrySchema.safeParse(buildPortionEntry(SLOT, portion)).error,
    ).toBeUndefined();
  });

  test("calculates the same nutrients from a saved meal's item", () => {
    const item = createMealItem(portion);

    expect(calculateNutrients(firstReleaseFoodSchema.parse(item.food), item.grams)).toEqual(
      calculatePortionNutrients(portion),
    );
  });
});
