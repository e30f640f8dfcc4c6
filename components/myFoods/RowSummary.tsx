import { View } from "react-native";
import type { Portion } from "@/domain/food";
import { calculateNutrients, formatGrams, formatKcal, type Nutrients } from "@/domain/nutrients";
import { sumPortions } from "@/domain/portionTotals";
import type { SavedMeal } from "@/domain/savedMeal";
import { formatFoodWeight, type UnitSystem } from "@/domain/units";
import { NutrientLine } from "../logging/NutrientLine";
import { AppText } from "../ui/AppText";

export type RowSummaryProps = {
  name: string;
  nutrients: Nutrients;
  amount?: string;
  detail: string | null;
};

export function summarizePortion({ food, grams }: Portion, units: UnitSystem): RowSummaryProps {
  return {
    name: food.name,
    nutrients: calculateNutrients(food, grams),
    amount: formatFoodWeight(grams, units),
    detail: food.brand,
  };
}

export function summarizeMeal({ name, items }: SavedMeal): RowSummaryProps {
  return {
    name,
    nutrients: sumPortions(items),
    detail: items.map(({ food }) => food.name).join(" · "),
  };
}

/** The row's visible text, for its accessible name. */
export function describeRowSummary({ name, nutrients, amount, detail }: RowSummaryProps): string {
  const protein = `${formatGrams(nutrients.proteinG)} protein`;
  return [name, detail, protein, formatKcal(nutrients.kcal), amount].filter(Boolean).join(", ");
}

export function RowSummary({ name, nutrients, amount, detail }: RowSummaryProps) {
  return (
    <View className="flex-1">
      <AppText numberOfLines={2}>{name}</AppText>
      {detail ? (
        <AppText variant="small" color="subtle" numberOfLines={1}>
          {detail}
        </AppText>
      ) : null}
      <NutrientLine nutrients={nutrients} suffix={amount} />
    </View>
  );
}
