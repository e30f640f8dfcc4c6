import { useState } from "react";
import { View } from "react-native";
import { createEntryContent } from "@/domain/entry";
import { MEAL_LABELS } from "@/domain/meal";
import { findPortionError, scalePortion, sumPortions, type Portion } from "@/domain/portion";
import { formatPortionQuantity } from "@/domain/portionLabel";
import { useUnits } from "@/hooks/contexts";
import { useLogFood } from "@/hooks/diary/useLogFood";
import { useLoggingSlot } from "@/hooks/diary/useLoggingSlot";
import type { MealPortionRequest } from "@/hooks/myFoods/navigation";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { NutrientFigures } from "../logging/PortionFigures";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Checkbox } from "../ui/Checkbox";
import { FieldError } from "../ui/FieldError";
import { SegmentedControl } from "../ui/SegmentedControl";
import { Sheet, SheetScrollView } from "../ui/Sheet";
import { SheetHeader } from "../ui/SheetChrome";

const FACTOR_SEGMENTS = [
  { value: "0.5", label: "Half" },
  { value: "1", label: "As saved" },
  { value: "2", label: "Double" },
];

function findRangeError(portions: Portion[]): string | undefined {
  const invalidPortion = portions.find(findPortionError);
  return (
    invalidPortion &&
    `That amount of ${invalidPortion.food.name} can’t be logged. Untick it to log the rest.`
  );
}

type MealPortionSheetProps = MealPortionRequest & { onLogged(portions: Portion[]): void };

/** Logs the checked `portions` of a saved meal, scaled by the selected factor. */
export function MealPortionSheet(props: MealPortionSheetProps) {
  const { name, portions, onLogged } = props;
  const [slot] = useLoggingSlot(props.slot);
  const { foodUnit } = useUnits();
  const { logContents } = useLogFood();
  const closeScreen = useCloseScreen();
  const [factor, setFactor] = useState("1");
  const [isUncheckedByIndex, setIsUncheckedByIndex] = useState<Record<number, boolean>>({});

  const scaledPortions = portions.map((portion) => scalePortion(portion, Number(factor)));
  const checkedPortions = scaledPortions.filter((_, index) => !isUncheckedByIndex[index]);
  const error = findRangeError(checkedPortions);

  async function logMeal() {
    if (!(await logContents(checkedPortions.map(createEntryContent), slot, `Logged ${name}`)))
      return;
    closeScreen();
    onLogged(checkedPortions);
  }

  return (
    <Sheet label="Portion of a meal">
      <SheetScrollView>
        <SheetHeader title={name} subtitle="Saved meal" />
        <SegmentedControl
          label="How much"
          segments={FACTOR_SEGMENTS}
          value={factor}
          onChange={setFactor}
        />
        <View>
          {scaledPortions.map((portion, index) => (
            <Checkbox
              key={index}
              label={portion.food.name}
              isChecked={!isUncheckedByIndex[index]}
              onChange={(isChecked) =>
                setIsUncheckedByIndex({ ...isUncheckedByIndex, [index]: !isChecked })
              }
            >
              <AppText
                variant="smallStrong"
                color={isUncheckedByIndex[index] ? "subtle" : "foreground"}
                isNumeric
              >
                {formatPortionQuantity(portion, foodUnit)}
              </AppText>
            </Checkbox>
          ))}
        </View>
        <NutrientFigures nutrients={sumPortions(checkedPortions)} />
        <FieldError message={error} />
        <Button
          title={`Add to ${MEAL_LABELS[slot.meal]}`}
          isDisabled={checkedPortions.length === 0 || error !== undefined}
          onPress={logMeal}
        />
      </SheetScrollView>
    </Sheet>
  );
}
