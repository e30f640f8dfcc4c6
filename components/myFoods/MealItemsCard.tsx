import { View } from "react-native";
import { formatNumber } from "@/domain/numbers";
import { formatKcal } from "@/domain/nutrients";
import { calculatePortionNutrients, sumPortions, type Portion } from "@/domain/portion";
import { describeFoodBrand, formatPortionQuantity } from "@/domain/portionLabel";
import { useUnits } from "@/hooks/contexts";
import { editMealItem, removeMealItem } from "@/hooks/myFoods/mealItemActions";
import { openMealFoodPicker, type MealEditorKind } from "@/hooks/myFoods/navigation";
import { FoodIcon } from "../logging/FoodIcon";
import { FoodName } from "../logging/FoodRow";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card, CardHeader } from "../ui/Card";
import { DividedRows } from "../ui/Divider";
import { FieldError } from "../ui/FieldError";
import { Pill } from "../ui/Pill";
import { SwipeableRow } from "../ui/SwipeableRow";
import { ValueBox } from "../ui/ValueButton";

const WORDING = {
  savedMeal: {
    title: "Foods",
    addTitle: "Add food",
    hint: "Add the foods that make up this meal.",
  },
  recipe: {
    title: "Ingredients",
    addTitle: "Type or paste ingredients",
    hint: "Everything that goes in the pot, as you weighed it. You can scan packets too.",
  },
};

function MealItemRow({ portion, itemIndex }: { portion: Portion; itemIndex: number }) {
  const { foodUnit } = useUnits();
  const amount = formatPortionQuantity(portion, foodUnit);
  const kcal = formatKcal(calculatePortionNutrients(portion).kcal);
  return (
    <SwipeableRow
      label={[`Edit ${portion.food.name}`, describeFoodBrand(portion.food), kcal, amount]
        .filter(Boolean)
        .join(", ")}
      onEdit={() => editMealItem(itemIndex, portion)}
      onDelete={() => removeMealItem(itemIndex, portion)}
    >
      <FoodIcon food={portion.food} />
      <View className="flex-1">
        <FoodName food={portion.food} />
        <AppText variant="small" color="subtle" isNumeric>
          {kcal}
        </AppText>
      </View>
      <View className="max-w-[40%]">
        <ValueBox value={amount} />
      </View>
    </SwipeableRow>
  );
}

type MealItemsCardProps = { kind: MealEditorKind; items: Portion[]; error?: string };

/** The foods of the meal or recipe being edited. */
export function MealItemsCard({ kind, items, error }: MealItemsCardProps) {
  const { title, addTitle, hint } = WORDING[kind];
  return (
    <Card>
      <CardHeader icon="format-list-bulleted" title={title}>
        {items.length > 0 && (
          <Pill text={`${formatNumber(sumPortions(items).proteinG)} g protein`} />
        )}
      </CardHeader>
      {items.length > 0 ? (
        <View className="-mx-4 -my-2">
          <DividedRows dividerClassName="mx-4">
            {items.map((portion, itemIndex) => (
              <MealItemRow key={itemIndex} portion={portion} itemIndex={itemIndex} />
            ))}
          </DividedRows>
        </View>
      ) : (
        <AppText variant="small" color="subtle">
          {hint}
        </AppText>
      )}
      <FieldError message={error} />
      <Button
        variant="tinted"
        icon="plus"
        title={addTitle}
        onPress={() => openMealFoodPicker(kind)}
      />
    </Card>
  );
}
