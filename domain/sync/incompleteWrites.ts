import type { Entry } from "../entry";
import { calculateNutrients, NUTRIENT_KEYS, NUTRIENTS } from "../nutrients";
import { containsJson, type JsonObject } from "./json";
import type { SyncRecord } from "./record";
import { getReadableData } from "./recordValidation";

const PER_100G_KEYS = NUTRIENT_KEYS.map((key) => NUTRIENTS[key].per100gKey);

/** `storedValue`, or those of its items, that `value` is an incomplete copy of. */
function completeValue(value: unknown, storedValue: unknown): unknown {
  if (containsJson(storedValue, value)) return storedValue;
  if (!Array.isArray(value) || !Array.isArray(storedValue)) return value;
  return value.map((item) => storedValue.find((stored) => containsJson(stored, item)) ?? item);
}

/** The members of a field group that stay true when the others change. */
function listIndependentFields(incoming: SyncRecord, storedValues: JsonObject): string[] {
  if (incoming.kind === "food") return [...PER_100G_KEYS, "measures", "origin"];
  if (incoming.kind === "savedMeal") return ["cookedGrams", "servingCount"];
  return incoming.kind === "entry" &&
    storedValues.type === "quick" &&
    incoming.data?.type === "quick"
    ? [...NUTRIENT_KEYS, "totalOf"]
    : [];
}

/**
 * The new `values` of a field group in `incoming`, with what release 1.0.0 left out of them
 * because it does not know it. If the group changed, what could now be wrong stays out, such as
 * "2 eggs" beside new grams.
 */
export function completeGroupValues(
  incoming: SyncRecord,
  values: JsonObject,
  storedValues: JsonObject,
): JsonObject {
  if (containsJson(storedValues, values)) return storedValues;

  const independentFields = listIndependentFields(incoming, storedValues);
  const completed: JsonObject = {};
  for (const [name, value] of Object.entries(values)) {
    if (value !== undefined) completed[name] = completeValue(value, storedValues[name]);
    else if (independentFields.includes(name)) completed[name] = storedValues[name];
  }
  if (incoming.kind !== "entry" || completed.type !== "weighed") return completed;

  const data = { ...incoming.data, ...completed } as Entry & { type: "weighed" };
  const isValid = getReadableData({ ...incoming, data }) === data;
  return isValid
    ? { ...completed, ...calculateNutrients(data.foodSnapshot, data.grams) }
    : completed;
}
