import { View } from "react-native";
import type { Food } from "@/domain/food";
import { formatGrams, formatKcal } from "@/domain/nutrients";
import { calculatePortionNutrients, type Portion } from "@/domain/portion";
import { describeFoodBrand, formatPortionCount, formatPortionSize } from "@/domain/portionLabel";
import { useUnits } from "@/hooks/contexts";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { ValueButton } from "../ui/ValueButton";
import { FoodIcon } from "./FoodIcon";
import { NutrientLine } from "./NutrientLine";

export type FoodRowActions = {
  /** Starts each row's accessible name: "Log" or "Add". */
  actionVerb: string;
  onPick(portion: Portion): unknown;
  /** Opens the amount editor, from the amount button or a long press. */
  onAdjust(portion: Portion): unknown;
};

/** A longer name may be truncated, so its brand gets a line of its own. */
const MAX_SHORT_NAME_LENGTH = 24;

type FoodNameProps = {
  food: Food;
  /** Rendered instead of the brand: "Saved meal". */
  kind?: string | null;
};

export function FoodName({ food, kind }: FoodNameProps) {
  const suffix = kind ?? describeFoodBrand(food);
  const isInline = food.name.length <= MAX_SHORT_NAME_LENGTH;
  return (
    <>
      <AppText numberOfLines={3}>
        {food.name}
        {suffix && isInline && <AppText variant="small" color="subtle">{` · ${suffix}`}</AppText>}
      </AppText>
      {suffix && !isInline && (
        <AppText variant="small" color="subtle" numberOfLines={2}>
          {suffix}
        </AppText>
      )}
    </>
  );
}

type FoodRowProps = FoodRowActions &
  Pick<FoodNameProps, "kind"> & {
    portion: Portion;
    note?: string;
    isQuickAdd?: boolean;
    /** A tap opens the amount editor instead of picking the portion. */
    needsReview?: boolean;
  };

export function FoodRow(props: FoodRowProps) {
  const { portion, kind, note, isQuickAdd, needsReview, actionVerb, onPick, onAdjust } = props;
  const { food } = portion;
  const sizeText = formatPortionSize(portion, useUnits().foodUnit);
  const nutrients = calculatePortionNutrients(portion);
  const countText = formatPortionCount(portion);
  const labelParts = [
    `${needsReview ? "Open" : actionVerb} ${food.name}`,
    kind ?? describeFoodBrand(food),
    `${formatGrams(nutrients.proteinG)} protein`,
    formatKcal(nutrients.kcal),
    countText,
    note,
    sizeText,
  ];

  return (
    <View className="flex-row items-center gap-3">
      <Touchable
        ignoresDoubleTap
        aria-label={labelParts.filter(Boolean).join(", ")}
        onPress={() => (needsReview ? onAdjust : onPick)(portion)}
        onLongPress={() => onAdjust(portion)}
        className="min-h-[60px] flex-1 flex-row items-center gap-3 py-2.5"
      >
        <FoodIcon food={isQuickAdd ? null : food} />
        <View className="flex-1">
          <FoodName food={food} kind={kind} />
          <NutrientLine
            nutrients={nutrients}
            suffix={needsReview ? (countText ?? sizeText) : countText}
          />
          {note && (
            <AppText variant="small" color="subtle">
              {note}
            </AppText>
          )}
        </View>
        {needsReview && <Icon name="chevron-right" color="subtle" />}
      </Touchable>
      {!needsReview && (
        <ValueButton
          value={sizeText}
          label={`Change amount of ${food.name}, ${sizeText}`}
          onPress={() => onAdjust(portion)}
        />
      )}
    </View>
  );
}
