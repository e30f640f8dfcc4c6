import { View } from "react-native";
import type { DiarySlot } from "@/domain/entry";
import { formatNumber } from "@/domain/numbers";
import { calculatePortionNutrients, type Portion } from "@/domain/portion";
import { formatPortionSize } from "@/domain/portionLabel";
import { useUnits } from "@/hooks/contexts";
import { useLogFood } from "@/hooks/diary/useLogFood";
import { LogChip } from "./LogChip";

type UsualFoodChipsProps = { slot: DiarySlot; portions: Portion[] };

export function UsualFoodChips({ slot, portions }: UsualFoodChipsProps) {
  const { foodUnit } = useUnits();
  const { logPortion } = useLogFood();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {portions.map((portion) => {
        const { food } = portion;
        const weight = formatPortionSize(portion, foodUnit);
        return (
          <LogChip
            key={food.id}
            icon="plus"
            title={food.name}
            detail={`${weight} · ${formatNumber(calculatePortionNutrients(portion).proteinG)} g protein`}
            meal={slot.meal}
            onPress={() => logPortion(portion, slot)}
            className="grow basis-2/5"
          />
        );
      })}
    </View>
  );
}
