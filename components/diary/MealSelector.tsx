import { MEAL_LABELS, MEALS, type Meal } from "@/domain/meal";
import { SegmentedControl } from "../ui/SegmentedControl";

const MEAL_SEGMENTS = MEALS.map((meal) => ({ value: meal, label: MEAL_LABELS[meal] }));

type MealSelectorProps = { meal: Meal; onChange(meal: Meal): void };

export function MealSelector({ meal, onChange }: MealSelectorProps) {
  return (
    <SegmentedControl label="Meal" segments={MEAL_SEGMENTS} value={meal} onChange={onChange} />
  );
}
