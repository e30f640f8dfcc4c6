import { z } from "zod";
import type { EntryContent, QuickContent } from "../entry";
import { createOptionalNumberField, formatFieldValue } from "../numberInput";
import { roundHalfUp } from "../numbers";
import { calculateKcalFromMacros, formatKcal } from "../nutrients";
import { PER_SERVING_RANGES } from "../nutrientSchemas";
import { textLineSchema } from "../text";

export const DEFAULT_QUICK_ADD_NAME = "Quick add";

const macroField = createOptionalNumberField(PER_SERVING_RANGES.proteinG).transform((grams) =>
  roundHalfUp(grams ?? 0, 1),
);

export const quickAddFormSchema = z
  .object({
    name: textLineSchema,
    kcal: createOptionalNumberField({ ...PER_SERVING_RANGES.kcal, isInteger: true }),
    proteinG: macroField,
    carbG: macroField,
    fatG: macroField,
  })
  .transform(({ name, kcal: typedKcal, ...macros }, context): QuickContent => {
    const kcal = typedKcal ?? calculateKcalFromMacros(macros);
    if (kcal + macros.proteinG + macros.carbG + macros.fatG === 0) {
      context.addIssue({ code: "custom", path: ["proteinG"], message: "Enter at least one value" });
    }
    if (kcal > PER_SERVING_RANGES.kcal.max) {
      const message = `These macros come to ${formatKcal(kcal)}. The limit is ${formatKcal(PER_SERVING_RANGES.kcal.max)}`;
      context.addIssue({ code: "custom", path: ["kcal"], message });
    }
    return { type: "quick", nameSnapshot: name || DEFAULT_QUICK_ADD_NAME, kcal, ...macros };
  });

export type QuickAddValues = z.input<typeof quickAddFormSchema>;

/** Calories that follow from the macros stay blank, so that they follow an edit of the macros too. */
export function getQuickAddValues(content?: EntryContent): QuickAddValues {
  if (!content) return { name: "", kcal: "", proteinG: "", carbG: "", fatG: "" };
  return {
    name: content.nameSnapshot === DEFAULT_QUICK_ADD_NAME ? "" : content.nameSnapshot,
    kcal: content.kcal === calculateKcalFromMacros(content) ? "" : formatFieldValue(content.kcal),
    proteinG: formatFieldValue(content.proteinG || null),
    carbG: formatFieldValue(content.carbG || null),
    fatG: formatFieldValue(content.fatG || null),
  };
}
