import { useWatch, type Control } from "react-hook-form";
import { View } from "react-native";
import type { z } from "zod";
import type { YieldFormValues } from "@/domain/forms/recipeForm";
import { formatNumber } from "@/domain/numbers";
import { formatGrams } from "@/domain/nutrients";
import { calculatePortionNutrients, getDefaultPortion, type Portion } from "@/domain/portion";
import { createRecipeFood, type RecipeYield } from "@/domain/recipe";
import { formatFoodWeight, type FoodUnit } from "@/domain/units";
import { AppText } from "../ui/AppText";
import { Card, CardHeader } from "../ui/Card";
import { FigureRow, type Figure } from "../ui/FigureRow";
import { NumberField } from "../ui/TextField";

type MealFormValues = { name: string; recipeYield: YieldFormValues };

/** The portion that one tap would log. */
function listPortionFigures(
  items: Portion[],
  recipeYield: RecipeYield,
  foodUnit: FoodUnit,
): Figure[] {
  const { servingCount } = recipeYield;
  const portion = getDefaultPortion(createRecipeFood({ id: "", name: "", ...recipeYield }, items));
  const { proteinG, kcal } = calculatePortionNutrients(portion);
  const size = portion.grams
    ? formatFoodWeight(Math.round(portion.grams), foodUnit)
    : `1 of ${servingCount}`;
  return [
    { label: servingCount ? "A serving" : "Cooked", value: size },
    { label: "Protein", value: formatGrams(proteinG), color: "brand" },
    { label: "kcal", value: formatNumber(kcal) },
  ];
}

type RecipeYieldCardProps<Output> = {
  control: Control<MealFormValues, unknown, Output>;
  yieldSchema: z.ZodType<RecipeYield, YieldFormValues>;
  items: Portion[];
  foodUnit: FoodUnit;
  onChange(): unknown;
  onSubmit(): unknown;
};

export function RecipeYieldCard<Output>(props: RecipeYieldCardProps<Output>) {
  const { control, yieldSchema, items, foodUnit, onChange, onSubmit } = props;
  const recipeYield = yieldSchema.safeParse(useWatch({ control, name: "recipeYield" })).data;
  const fieldProps = {
    control,
    className: "flex-1",
    onChangeText: onChange,
    onSubmitEditing: onSubmit,
  };

  return (
    <Card>
      <CardHeader icon="scale" title="It makes" />
      <View className="flex-row gap-3">
        <NumberField
          {...fieldProps}
          name="recipeYield.cookedWeight"
          label="Cooked weight"
          unit={foodUnit}
        />
        <NumberField {...fieldProps} name="recipeYield.servingCount" label="Servings" />
      </View>
      {recipeYield && items.length > 0 ? (
        <FigureRow figures={listPortionFigures(items, recipeYield, foodUnit)} />
      ) : (
        <AppText variant="small" color="subtle">
          Weigh the finished dish without its pot, say how many servings it makes, or both.
        </AppText>
      )}
    </Card>
  );
}
