import { View } from "react-native";
import type { ResolvedMeal } from "@/db/savedMeals";
import { createEntryContent, type DiarySlot } from "@/domain/entry";
import type { Food } from "@/domain/food";
import type { FoodHabit } from "@/domain/habits/foodHabits";
import { getDefaultPortion } from "@/domain/portion";
import { useLogFood } from "@/hooks/diary/useLogFood";
import { openMealPortion, openRecordEditor } from "@/hooks/myFoods/navigation";
import { useSavedMeals } from "@/hooks/myFoods/useSavedMeals";
import { openPortion } from "@/hooks/navigation";
import { FoodIcon } from "../logging/FoodIcon";
import { FoodRow } from "../logging/FoodRow";
import { Button } from "../ui/Button";
import { DividedRows } from "../ui/Divider";
import { QueryPlaceholder } from "../ui/QueryPlaceholder";
import { SheetScrollView } from "../ui/Sheet";
import { Touchable } from "../ui/Touchable";
import { ValueButton } from "../ui/ValueButton";
import { NoRecordsState } from "./NoRecordsState";
import { describeRowSummary, RowSummary, summarizeMeal } from "./RowSummary";

type MealRowProps = { savedMeal: ResolvedMeal; slot: DiarySlot };

function SavedMealRow({ savedMeal, slot }: MealRowProps) {
  const { name, portions } = savedMeal;
  const { logContents } = useLogFood();
  const summary = summarizeMeal(savedMeal);
  const adjustMeal = () => openMealPortion({ name, portions, slot });
  return (
    <View className="flex-row items-center gap-3">
      <Touchable
        ignoresDoubleTap
        aria-label={`Log ${describeRowSummary(summary)}`}
        onPress={() => logContents(portions.map(createEntryContent), slot, `Logged ${name}`)}
        onLongPress={adjustMeal}
        className="flex-1 flex-row items-center gap-3 py-2.5"
      >
        <FoodIcon food={{ source: "custom" }} />
        <RowSummary {...summary} />
      </Touchable>
      <ValueButton value="All" label={`Change amount of ${name}, all`} onPress={adjustMeal} />
    </View>
  );
}

type RecipeRowProps = MealRowProps & { food: Food; habits: FoodHabit[] };

/** Without servings or an earlier entry, a recipe has no amount to log, so a tap opens Portion. */
function RecipeRow({ savedMeal, slot, food, habits }: RecipeRowProps) {
  const { logPortion } = useLogFood();
  const lastPortion = habits.find((habit) => habit.food.id === food.id)?.lastPortion;
  return (
    <FoodRow
      portion={lastPortion ?? getDefaultPortion(food)}
      kind="Recipe"
      needsReview={!lastPortion && !savedMeal.servingCount}
      actionVerb="Log"
      onPick={(portion) => logPortion(portion, slot)}
      onAdjust={(portion) => openPortion({ portion, slot })}
    />
  );
}

type SavedMealsTabProps = { slot: DiarySlot; habits: FoodHabit[] | undefined };

/** Add Food's Meals tab. */
export function SavedMealsTab({ slot, habits = [] }: SavedMealsTabProps) {
  const query = useSavedMeals();
  if (!query.data) return <QueryPlaceholder query={query} />;
  if (query.data.length === 0) {
    return (
      <NoRecordsState kind="savedMeal">
        <Button
          variant="tinted"
          title="Create a recipe"
          onPress={() => openRecordEditor("recipe")}
        />
      </NoRecordsState>
    );
  }
  const newButtonProps = { variant: "neutral", className: "flex-1", isCompact: true } as const;
  return (
    <SheetScrollView className="pb-20">
      <DividedRows>
        {query.data.map((savedMeal) =>
          savedMeal.recipeFood ? (
            <RecipeRow
              key={savedMeal.id}
              savedMeal={savedMeal}
              slot={slot}
              food={savedMeal.recipeFood}
              habits={habits}
            />
          ) : (
            <SavedMealRow key={savedMeal.id} savedMeal={savedMeal} slot={slot} />
          ),
        )}
      </DividedRows>
      <View className="mt-3 flex-row gap-2">
        <Button
          {...newButtonProps}
          icon="plus"
          title="New meal"
          onPress={() => openRecordEditor("savedMeal")}
        />
        <Button
          {...newButtonProps}
          icon="pot-steam"
          title="New recipe"
          onPress={() => openRecordEditor("recipe")}
        />
      </View>
    </SheetScrollView>
  );
}
