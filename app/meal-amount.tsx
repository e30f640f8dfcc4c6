import { Redirect } from "expo-router";
import { MealAmountSheet } from "@/components/myFoods/MealAmountSheet";
import { useMealDraftStore } from "@/stores/mealDraftStore";

export default function MealAmountRoute() {
  const draft = useMealDraftStore((state) => state.amountDraft);
  return draft ? <MealAmountSheet draft={draft} /> : <Redirect href="/foods" />;
}
