import { View } from "react-native";
import type { DiarySlot } from "@/domain/entry";
import type { Portion } from "@/domain/food";
import { formatNumber } from "@/domain/numbers";
import { calculateNutrients } from "@/domain/nutrients";
import { formatFoodWeight } from "@/domain/units";
import { useDiary } from "@/hooks/contexts";
import { useLogFood } from "@/hooks/diary/useLogFood";
import { LogChip } from "./LogChip";

type UsualFoodChipsProps = { slot: DiarySlot; portions: Portion[] };

export function UsualFoodChips({ slot, portions }: UsualFoodChipsProps) {
  const { units } = useDiary().profile;
  const { logPortion } = useLogFood();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {portions.map((portion) => {
        const { food, grams } = portion;
        const weight = formatFoodWeight(grams, units);
        return (
          <LogChip
            key={food.id}
            icon="plus"
            title={food.name}
            detail={`${weight} · ${formatNumber(calculateNutrients(food, grams).proteinG)} g protein`}
            meal={slot.meal}
            onPress={() => logPortion(portion, slot)}
            className="grow basis-2/5"
          />
        );
      })}
    </View>
  );
}
