import { useState } from "react";
import { View } from "react-native";
import type { Food } from "@/domain/food";
import type { FoodHabit } from "@/domain/habits/foodHabits";
import { listOtherPortions, listUsualPortions } from "@/domain/habits/usualFoods";
import { MEAL_LABELS, type Meal } from "@/domain/meal";
import { getDefaultPortion, repeatPortion, type Portion } from "@/domain/portion";
import { useProteinStaples } from "@/hooks/diary/useFoodCatalog";
import { useCurrentFoodLookup } from "@/hooks/myFoods/useCurrentFoodLookup";
import { FoodRow, type FoodRowActions } from "../logging/FoodRow";
import { DividedRows } from "../ui/Divider";
import { SectionLabel } from "../ui/SectionLabel";

type FoodSectionProps = { title: string; portions: Portion[]; actions: FoodRowActions };

function FoodSection({ title, portions, actions }: FoodSectionProps) {
  if (portions.length === 0) return null;
  return (
    <View>
      <SectionLabel className="pt-2">{title}</SectionLabel>
      {/* Rows hold no state, and index keys let each keystroke update them instead of remounting. */}
      <DividedRows>
        {portions.map((portion, index) => (
          <FoodRow key={index} portion={portion} {...actions} />
        ))}
      </DividedRows>
    </View>
  );
}

const MAX_ROW_COUNT = 12;

function listSections(habits: FoodHabit[], meal: Meal, staples: Food[]) {
  const usual = listUsualPortions(habits, meal).slice(0, MAX_ROW_COUNT);
  const other = listOtherPortions(habits, meal).slice(0, MAX_ROW_COUNT - usual.length);
  return [
    { title: `Usual for ${MEAL_LABELS[meal]}`, portions: usual },
    { title: "Your other foods", portions: other },
    {
      title: "Protein staples",
      portions: staples
        .filter(
          (staple) =>
            !habits.some(({ food }) => food.id === staple.id || food.name === staple.name),
        )
        .slice(0, Math.max(0, MAX_ROW_COUNT - habits.length))
        .map(getDefaultPortion),
    },
  ];
}

type UsualFoodSectionsProps = { meal: Meal; habits: FoodHabit[]; actions: FoodRowActions };

/** What an empty search lists. */
export function UsualFoodSections({ meal, habits, actions }: UsualFoodSectionsProps) {
  // Read once: logging one row must not reorder the others under the user's finger.
  const [firstHabits] = useState(habits);
  const staples = useProteinStaples().data?.map(({ food }) => food) ?? [];
  const sections = listSections(firstHabits, meal, staples);
  const findCurrentFood = useCurrentFoodLookup();
  const getCurrentPortion = (portion: Portion) =>
    repeatPortion(portion, findCurrentFood?.(portion.food) ?? portion.food);
  return sections.map(({ title, portions }) => (
    <FoodSection
      key={title}
      title={title}
      portions={portions.map(getCurrentPortion)}
      actions={actions}
    />
  ));
}
