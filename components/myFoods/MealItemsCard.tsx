import { Fragment } from "react";
import { View } from "react-native";
import { sumPortions, type Portion } from "@/domain/portion";
import { useUnits } from "@/hooks/contexts";
import { editMealItem, removeMealItem } from "@/hooks/myFoods/mealItemActions";
import { NutrientFigures } from "../logging/PortionFigures";
import { Card, CONTINUOUS_CORNERS } from "../ui/Card";
import { Divider } from "../ui/Divider";
import { EmptyState } from "../ui/EmptyState";
import { RecordRow } from "./RecordRow";
import { summarizePortion } from "./RowSummary";

type MealItemsCardProps = { items: Portion[] };

/** The totals and foods of the meal being edited. */
export function MealItemsCard({ items }: MealItemsCardProps) {
  const { foodUnit } = useUnits();
  if (items.length === 0) {
    return (
      <Card>
        <EmptyState icon="bowl-mix-outline" message="Add the foods that make up this meal." />
      </Card>
    );
  }

  return (
    <View className="overflow-hidden rounded-card bg-card" style={CONTINUOUS_CORNERS}>
      <View className="p-4">
        <NutrientFigures nutrients={sumPortions(items)} />
      </View>
      {items.map((portion, itemIndex) => (
        <Fragment key={itemIndex}>
          <Divider className="mx-4" />
          <RecordRow
            summary={summarizePortion(portion, foodUnit)}
            onEdit={() => editMealItem(itemIndex, portion)}
            onDelete={() => removeMealItem(itemIndex, portion)}
          />
        </Fragment>
      ))}
    </View>
  );
}
