import type { FoodChoice } from "@/domain/mealText/readSearchText";
import { AppText } from "../ui/AppText";

const OWN_KIND_NOTES = { food: null, savedMeal: "Saved meal", quickAdd: "Quick add" };

export function quoteTexts(texts: string[]): string {
  return texts.map((text) => `“${text}”`).join(", ");
}

/** What a result is, where it is not simply a food. */
export function describeResultKind({ ownItem, portion }: FoodChoice): string | null {
  return portion.food.source === "recipe" ? "Recipe" : OWN_KIND_NOTES[ownItem?.kind ?? "food"];
}

type SkippedTextsProps = { texts: string[] };

export function SkippedTexts({ texts }: SkippedTextsProps) {
  if (texts.length === 0) return null;
  return (
    <AppText variant="small" color="subtle">
      {`Not counted separately: ${quoteTexts(texts)}`}
    </AppText>
  );
}
