import { z } from "zod";
import { gramsSchema } from "../food";
import { roundHalfUp } from "../numbers";
import {
  calculateNutrients,
  getNutrientsPer100g,
  mapNutrients,
  NUTRIENT_KEYS,
  NUTRIENTS,
} from "../nutrients";
import { per100gShape } from "../nutrientSchemas";
import { foodSnapshotSchema } from "../storedFood";
import { containsJson, isJsonContainer, type JsonObject } from "./json";
import type { RecordKind } from "./record";

/** Neither argument has been validated. */
type GroupCompleter = (values: JsonObject, storedValues: JsonObject) => JsonObject;

const PER_100G_KEYS = NUTRIENT_KEYS.map((key) => NUTRIENTS[key].per100gKey);

const weighedAmountSchema = z.object({ foodSnapshot: foodSnapshotSchema, grams: gramsSchema });
const labelSchema = z.object({
  ...per100gShape,
  defaultPortionG: gramsSchema,
  serving: foodSnapshotSchema.shape.serving,
});

function pickDefinedMembers(object: JsonObject, names: string[]): JsonObject {
  const definedNames = names.filter((name) => object[name] !== undefined);
  return Object.fromEntries(definedNames.map((name) => [name, object[name]]));
}

/** The first of `storedValues` that `value` is an incomplete copy of. */
function findCompleteValue(storedValues: unknown[], value: unknown): unknown {
  return storedValues.find((storedValue) => containsJson(storedValue, value));
}

/** Leaves out the logged unit, since "2 eggs" would be wrong beside new grams. */
const completeEntry: GroupCompleter = (values, storedValues) => {
  if (values.type === "quick" && storedValues.type === "quick") {
    return { ...pickDefinedMembers(storedValues, [...NUTRIENT_KEYS, "totalOf"]), ...values };
  }
  const foodSnapshot = findCompleteValue([storedValues.foodSnapshot], values.foodSnapshot);
  const amount = weighedAmountSchema.safeParse({ foodSnapshot, grams: values.grams }).data;
  if (!amount) return values;
  return { ...values, foodSnapshot, ...calculateNutrients(amount.foodSnapshot, amount.grams) };
};

/** Unless the portion changed, "3 cookies" stays three, and a food without a weight gains none. */
const completeFood: GroupCompleter = (values, storedValues) => {
  const independentValues = pickDefinedMembers(storedValues, [
    ...PER_100G_KEYS,
    "measures",
    "origin",
  ]);
  const completed = { ...independentValues, ...values };
  const food = labelSchema.safeParse(completed).data;
  const storedFood = labelSchema.safeParse(storedValues).data;
  const hasSamePortion =
    food?.defaultPortionG === storedFood?.defaultPortionG &&
    food?.serving?.name === storedFood?.serving?.name;
  if (!food || !hasSamePortion) return completed;

  const withPortion = {
    ...pickDefinedMembers(storedValues, ["servingSize", "isLabelPerServing"]),
    ...completed,
  };
  if (!values.servingSize && storedValues.servingSize) withPortion.serving = storedValues.serving;
  if (!storedValues.perServing) return withPortion;
  const perServing = mapNutrients((key) => {
    const valuePer100g = getNutrientsPer100g(food)[key];
    return valuePer100g && roundHalfUp((valuePer100g * food.defaultPortionG) / 100, 4);
  });
  return { ...withPortion, perServing };
};

function listMealItems({ items }: JsonObject): JsonObject[] {
  return Array.isArray(items) ? items.filter(isJsonContainer) : [];
}

/** A recipe keeps its yield, and an item with new grams keeps all but its logged unit. */
const completeSavedMeal: GroupCompleter = (values, storedValues) => {
  const storedItems = listMealItems(storedValues);
  const storedFoods = storedItems.map(({ food }) => food);
  const items = listMealItems(values).map((item) => {
    const food = findCompleteValue(storedFoods, item.food) ?? item.food;
    return findCompleteValue(storedItems, item) ?? { ...item, food };
  });
  return { ...storedValues, ...values, items };
};

const GROUP_COMPLETERS = new Map<RecordKind, GroupCompleter>([
  ["entry", completeEntry],
  ["food", completeFood],
  ["savedMeal", completeSavedMeal],
]);

/**
 * The newer `values` of a field, or of a group of `kind`, with the parts of `storedValues` that
 * their writer did not have. What the change could have made wrong stays out, and so does a member
 * of `values` that is `undefined`, which the writer cleared.
 */
export function completeGroupValues(
  kind: RecordKind,
  values: JsonObject,
  storedValues: JsonObject,
): JsonObject {
  const isCleared = (name: string) => name in values && values[name] === undefined;
  const keptNames = Object.keys(storedValues).filter((name) => !isCleared(name));
  const keptValues = pickDefinedMembers(storedValues, keptNames);
  if (containsJson(keptValues, values)) return keptValues;
  return GROUP_COMPLETERS.get(kind)?.(values, keptValues) ?? values;
}
