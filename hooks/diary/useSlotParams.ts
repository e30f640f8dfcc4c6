import { useLocalSearchParams } from "expo-router";
import { calendarDateSchema, isDateInRange } from "@/domain/calendarDate";
import type { DiarySlot } from "@/domain/entry";
import { mealSchema } from "@/domain/meal";
import { useDiary } from "../contexts";
import { useCurrentMeal } from "./useLoggingSlot";

/** The route's `date` and `meal`. A missing, invalid or hidden value becomes the current one. */
export function useSlotParams(): DiarySlot {
  const params = useLocalSearchParams();
  const { today, loggableDates } = useDiary();
  const currentMeal = useCurrentMeal();
  const date = calendarDateSchema.catch(today).parse(params.date);
  return {
    date: isDateInRange(date, loggableDates) ? date : today,
    meal: mealSchema.catch(currentMeal).parse(params.meal),
  };
}
