import { z } from "zod";
import { DEFAULT_QUICK_ADD_NAME, type EntryContent, type QuickContent } from "../entry";
import { createOptionalNumberField, formatFieldValue } from "../numberInput";
import { calculateKcalFromMacros, mapNutrients, scaleNutrients } from "../nutrients";
import { describeKcalLimit, PER_SERVING_RANGES } from "../nutrientSchemas";
import { textLineSchema } from "../text";

export const quickAddFormSchema = z
  .object({
    name: textLineSchema,
    ...mapNutrients((key) =>
      createOptionalNumberField({ ...PER_SERVING_RANGES[key], isInteger: key === "kcal" }),
    ),
  })
  .transform(({ name, ...typedValues }, context): QuickContent => {
    const totals = scaleNutrients(typedValues, 1);
    const kcal = typedValues.kcal ?? calculateKcalFromMacros(totals);
    if (!Object.values(totals).some((value) => value > 0)) {
      context.addIssue({ code: "custom", path: ["proteinG"], message: "Enter at least one value" });
    }
    if (kcal > PER_SERVING_RANGES.kcal.max) {
      context.addIssue({ code: "custom", path: ["kcal"], message: describeKcalLimit(kcal) });
    }
    // An edit clears the fields that are present as `undefined`.
    const clearedTotals = mapNutrients(() => undefined);
    return {
      type: "quick",
      nameSnapshot: name || DEFAULT_QUICK_ADD_NAME,
      ...clearedTotals,
      ...totals,
      kcal,
    };
  });

export type QuickAddValues = z.input<typeof quickAddFormSchema>;

/** Calories that follow from the macros stay blank, so that they follow an edit of the macros too. */
export function getQuickAddValues(content?: EntryContent): QuickAddValues {
  if (!content) return { name: "", ...mapNutrients(() => "") };
  return {
    name: content.nameSnapshot === DEFAULT_QUICK_ADD_NAME ? "" : content.nameSnapshot,
    ...mapNutrients((key) => formatFieldValue(content[key] || null)),
    kcal: content.kcal === calculateKcalFromMacros(content) ? "" : formatFieldValue(content.kcal),
  };
}
