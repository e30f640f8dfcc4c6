import { queryOptions, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { DEFAULT_DIET, isAllowedByDiet } from "@/domain/diet";
import type { Entry } from "@/domain/entry";
import type { Food } from "@/domain/food";
import { addTableDetails, listFoodsWithoutDetails } from "@/domain/habits/tableDetails";
import { useDiary, useServices } from "../contexts";
import { useRegion } from "../useRegion";

export const useFoodCatalog = () => useServices().foodCatalog;

/** The table's protein staples for the user's region and diet. */
export function useProteinStaples() {
  const foodCatalog = useFoodCatalog();
  const region = useRegion();
  const { diet = DEFAULT_DIET } = useDiary().profile;
  return useQuery({
    queryKey: ["proteinStaples", region],
    queryFn: () => foodCatalog.listProteinStaples(region),
    select: (staples) => staples.filter((staple) => isAllowedByDiet(staple.diet, diet)),
    staleTime: Infinity,
  });
}

/** The table foods that `entries` hold without details, with those added. Usually there are none. */
export function useDetailedFoods(entries: Entry[] | undefined) {
  const foodCatalog = useFoodCatalog();
  const region = useRegion();
  const foods = useMemo(() => listFoodsWithoutDetails(entries ?? []), [entries]);
  return useQuery({
    queryKey: ["detailedFoods", region, foods.map(({ id }) => id)],
    queryFn: () => Promise.all(foods.map((food) => addTableDetails(food, foodCatalog, region))),
    enabled: foods.length > 0,
    staleTime: Infinity,
  }).data;
}

/** Returns a function from a food to the options of the query that finds it in the table. */
export function useTableFoodQuery() {
  const foodCatalog = useFoodCatalog();
  const region = useRegion();
  return (food: Food | undefined) =>
    queryOptions({
      queryKey: ["tableFood", food?.id, region],
      queryFn: () => (food?.externalId ? foodCatalog.findFood(food, region) : null),
      staleTime: Infinity,
    });
}

/** The category of `food`. One that was logged before foods had categories takes the table's. */
export function useFoodCategory(food: Food | undefined): string | undefined {
  const getTableFoodQuery = useTableFoodQuery();
  const enabled = Boolean(food?.externalId && !food.category);
  const { data: tableFood } = useQuery({ ...getTableFoodQuery(food), enabled });
  return food?.category ?? tableFood?.food.category;
}
