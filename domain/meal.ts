import { z } from "zod";

export const MEALS = ["breakfast", "lunch", "dinner", "snack"] as const;
export const mealSchema = z.enum(MEALS);
export type Meal = z.infer<typeof mealSchema>;

export const MEAL_LABELS: Record<Meal, string> = {
  breakfast: "Breakfast",
  lunch: "Lunch",
  dinner: "Dinner",
  snack: "Snacks",
};

/** When the night ends and breakfast begins. */
export const MORNING_START_TIME = "04:00";

const MEAL_TIMES: { meal: Meal; from: string; until: string }[] = [
  { meal: "breakfast", from: MORNING_START_TIME, until: "11:00" },
  { meal: "lunch", from: "11:00", until: "15:00" },
  { meal: "dinner", from: "17:00", until: "22:00" },
];

/** The meal that a shortcut logs into at wall-clock `time` (`HH:mm`). */
export function getMealAtTime(time: string): Meal {
  return MEAL_TIMES.find(({ from, until }) => time >= from && time < until)?.meal ?? "snack";
}
