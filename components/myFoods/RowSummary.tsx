import { View } from "react-native";
import type { ResolvedMeal } from "@/db/savedMeals";
import { formatGrams, formatKcal, type Nutrients } from "@/domain/nutrients";
import { calculatePortionNutrients, sumPortions, type Portion } from "@/domain/portion";
import { describeFoodBrand, formatPortionSize } from "@/domain/portionLabel";
import type { FoodUnit } from "@/domain/units";
import { NutrientLine } from "../logging/NutrientLine";
import { AppText } from "../ui/AppText";

export type RowSummaryProps = {
  name: string;
  nutrients: Nutrients;
  amount?: string;
  detail: string | null;
};

export function summarizePortion(portion: Portion, foodUnit: FoodUnit): RowSummaryProps {
  return {
    name: portion.food.name,
    nutrients: calculatePortionNutrients(portion),
    amount: formatPortionSize(portion, foodUnit),
    detail: describeFoodBrand(portion.food),
  };
}

export function summarizeMeal({ name, portions }: ResolvedMeal): RowSummaryProps {
  return {
    name,
    nutrients: sumPortions(portions),
    detail: portions.map(({ food }) => food.name).join(" · "),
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
