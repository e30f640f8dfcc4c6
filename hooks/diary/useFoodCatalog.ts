import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import type { Entry } from "@/domain/entry";
import { addTableDetails, listFoodsWithoutDetails } from "@/domain/habits/tableDetails";
import { useServices } from "../contexts";
import { useRegion } from "../useRegion";

export const useFoodCatalog = () => useServices().foodCatalog;

/** The table's protein staples for the user's region. */
export function useProteinStaples() {
  const foodCatalog = useFoodCatalog();
  const region = useRegion();
  return useQuery({
    queryKey: ["proteinStaples", region],
    queryFn: () => foodCatalog.listProteinStaples(region),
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
