import { useLocalSearchParams } from "expo-router";
import { calendarDateSchema, isDateInRange } from "@/domain/calendarDate";
import type { DiarySlot } from "@/domain/entry";
import { mealSchema } from "@/domain/meal";
import { useDiary } from "../contexts";
import { useCurrentMeal } from "./useCurrentMeal";

/** The route's `date` and `meal`. A missing, invalid or hidden value becomes the current one. */
export function useSlotParams(): DiarySlot {
  const params = useLocalSearchParams();
  const { today, visibleDates } = useDiary();
  const currentMeal = useCurrentMeal();
  const date = calendarDateSchema.catch(today).parse(params.date);
  return {
    date: isDateInRange(date, visibleDates) ? date : today,
    meal: mealSchema.catch(currentMeal).parse(params.meal),
  };
}
