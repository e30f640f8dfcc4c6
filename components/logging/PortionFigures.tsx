import type { Food } from "@/domain/food";
import { getServingGrams } from "@/domain/forms/amountForm";
import { formatNumber } from "@/domain/numbers";
import { calculateNutrients, formatGrams, formatKcal } from "@/domain/nutrients";
import { getServingNoun } from "@/domain/portionLabel";
import { formatFoodWeight } from "@/domain/units";
import { useDiary } from "@/hooks/contexts";
import { AppText } from "../ui/AppText";
import { FigureRow } from "../ui/FigureRow";

const UNKNOWN_VALUE = "–";
const NO_BREAK_SPACE = "\u00a0";

function formatKnownGrams(grams: number | null | undefined): string {
  return typeof grams === "number" ? formatGrams(grams) : UNKNOWN_VALUE;
}

type PortionFiguresProps = {
  food: Food;
  /** `undefined` while the amount is invalid. */ grams: number | undefined;
};

export function PortionFigures({ food, grams }: PortionFiguresProps) {
  const nutrients = grams === undefined ? undefined : calculateNutrients(food, grams);
  return (
    <FigureRow
      figures={[
        { label: "Protein", color: "brand", value: formatKnownGrams(nutrients?.proteinG) },
        {
          label: "kcal",
          color: "calories",
          value: nutrients ? formatNumber(nutrients.kcal) : UNKNOWN_VALUE,
        },
        {
          label: "Carbs",
          color: "carbs",
          value: formatKnownGrams(food.carb100 === null ? null : nutrients?.carbG),
        },
        {
          label: "Fat",
          color: "fat",
          value: formatKnownGrams(food.fat100 === null ? null : nutrients?.fatG),
        },
      ]}
    />
  );
}

type FoodReferenceValuesProps = { food: Food };

/** The food's values per 100 g, and the size of one serving. */
export function FoodReferenceValues({ food }: FoodReferenceValuesProps) {
  const { units } = useDiary().profile;
  const values = [
    formatKcal(food.kcal100),
    `${formatGrams(food.protein100)} protein`,
    food.carb100 === null ? null : `${formatGrams(food.carb100)} carbs`,
    food.fat100 === null ? null : `${formatGrams(food.fat100)} fat`,
  ]
    .filter((value) => value !== null)
    .map((value) => value.replaceAll(" ", NO_BREAK_SPACE));
  return (
    <AppText variant="small" color="subtle">
      {`Per 100 g: ${values.join(" · ")}\n`}
      {`1 ${getServingNoun(food, 1)} is ${formatFoodWeight(getServingGrams(food), units)}`}
    </AppText>
  );
}
