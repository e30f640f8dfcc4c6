import { Fragment } from "react";
import { View } from "react-native";
import type { Portion } from "@/domain/food";
import { formatNumber } from "@/domain/numbers";
import { formatGrams } from "@/domain/nutrients";
import { sumPortions } from "@/domain/portionTotals";
import { useDiary } from "@/hooks/contexts";
import { removeMealItem } from "@/hooks/myFoods/mealItemActions";
import { openMealAmount } from "@/hooks/myFoods/navigation";
import { Card, CONTINUOUS_CORNERS } from "../ui/Card";
import { Divider } from "../ui/Divider";
import { EmptyState } from "../ui/EmptyState";
import { FigureRow } from "../ui/FigureRow";
import { RecordRow } from "./RecordRow";
import { summarizePortion } from "./RowSummary";

type MealItemsCardProps = { items: Portion[] };

/** The totals and foods of the meal being edited. */
export function MealItemsCard({ items }: MealItemsCardProps) {
  const { units } = useDiary().profile;
  if (items.length === 0) {
    return (
      <Card>
        <EmptyState icon="bowl-mix-outline" message="Add the foods that make up this meal." />
      </Card>
    );
  }

  const totals = sumPortions(items);
  return (
    <View className="overflow-hidden rounded-card bg-card" style={CONTINUOUS_CORNERS}>
      <View className="p-4">
        <FigureRow
          figures={[
            { label: "Protein", color: "brand", value: formatGrams(totals.proteinG) },
            { label: "kcal", color: "calories", value: formatNumber(totals.kcal) },
            { label: "Carbs", color: "carbs", value: formatGrams(totals.carbG) },
            { label: "Fat", color: "fat", value: formatGrams(totals.fatG) },
          ]}
        />
      </View>
      {items.map((portion, itemIndex) => (
        <Fragment key={itemIndex}>
          <Divider className="mx-4" />
          <RecordRow
            summary={summarizePortion(portion, units)}
            onEdit={() => openMealAmount({ portion, itemIndex })}
            onDelete={() => removeMealItem(itemIndex, portion)}
          />
        </Fragment>
      ))}
    </View>
  );
}
