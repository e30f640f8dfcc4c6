import { keepPreviousData, skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import type { ResolvedMeal } from "@/db/savedMeals";
import type { Gap } from "@/domain/daySummary";
import { DEFAULT_DIET } from "@/domain/diet";
import type { Food } from "@/domain/food";
import type { FoodHabit } from "@/domain/habits/foodHabits";
import { buildGapCandidates, listGapFoods, suggestForGap } from "@/domain/habits/gapSuggestions";
import { listProteinPortions } from "@/domain/habits/usualFoods";
import type { Portion } from "@/domain/portion";
import { showToast } from "@/stores/toastStore";
import { useDiary } from "../contexts";
import { useSavedMeals } from "../myFoods/useSavedMeals";
import { useRecords } from "../useRecords";
import { useRegion } from "../useRegion";
import { useSaveChanges } from "../useSaveChanges";
import { combineQueryStatuses } from "../useStoreQuery";
import { useFoodCatalog, useTableFoodQuery } from "./useFoodCatalog";

/** `ingredients` is empty unless the food is a recipe. */
type OwnFood = { portion: Portion; ingredients: Portion[] };

function listOwnFoods(habits: FoodHabit[], savedMeals: ResolvedMeal[]): OwnFood[] {
  const portionsByMealId = new Map(savedMeals.map(({ id, portions }) => [id, portions]));
  return listProteinPortions(habits).map((portion) => ({
    portion,
    ingredients: portionsByMealId.get(portion.food.id) ?? [],
  }));
}

/** While the suggestions for a new `gap` are worked out, `data` stays that of the last one. */
export function useGapSuggestions(gap?: Gap, habits?: FoodHabit[], maxCount?: number) {
  const { diet = DEFAULT_DIET } = useDiary().profile;
  const foodCatalog = useFoodCatalog();
  const getTableFoodQuery = useTableFoodQuery();
  const queryClient = useQueryClient();
  const region = useRegion();
  const hiddenFoodsQuery = useRecords("hiddenFood");
  const hiddenFoods = hiddenFoodsQuery.data;
  const savedMealsQuery = useSavedMeals();
  const savedMeals = savedMealsQuery.data;
  const ownFoods = useMemo(
    () => habits && savedMeals && listOwnFoods(habits, savedMeals),
    [habits, savedMeals],
  );

  const findTableFood = ({ food }: Portion) => queryClient.fetchQuery(getTableFoodQuery(food));

  async function findOwnFood({ portion, ingredients }: OwnFood) {
    return {
      portion,
      tableFood: await findTableFood(portion),
      ingredients: await Promise.all(ingredients.map(findTableFood)),
    };
  }

  const query = useQuery({
    queryKey: ["gapSuggestions", gap, maxCount, ownFoods, diet, hiddenFoods, region],
    queryFn:
      gap && ownFoods && hiddenFoods
        ? async () => {
            // With cached foods the rest runs as microtasks, which would delay the new total's frame.
            await new Promise((resolve) => setTimeout(resolve));
            const [foundFoods, staples] = await Promise.all([
              Promise.all(ownFoods.map(findOwnFood)),
              foodCatalog.listProteinStaples(region),
            ]);
            const foods = listGapFoods(foundFoods, staples);
            return suggestForGap(gap, buildGapCandidates(foods, { diet, hiddenFoods }), maxCount);
          }
        : skipToken,
    staleTime: Infinity,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  return { data: query.data, ...combineQueryStatuses([query, hiddenFoodsQuery, savedMealsQuery]) };
}

/** The foods that the user does not want suggested. A hidden food's record has the food's id. */
export function useHiddenFoods() {
  const { data: hiddenFoods = [] } = useRecords("hiddenFood");
  const saveChanges = useSaveChanges();
  const restoreFood = (id: string) => saveChanges([{ kind: "hiddenFood", id, data: null }]);

  async function hideFood({ id, name }: Food) {
    if (!(await saveChanges([{ kind: "hiddenFood", id, data: { name } }]))) return;
    showToast({ tone: "success", message: `Won’t suggest ${name}`, onUndo: () => restoreFood(id) });
  }

  return { hiddenFoods, hideFood, restoreFood };
}
