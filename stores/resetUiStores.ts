import { setCustomFoodRequest } from "./customFoodRequestStore";
import { resetMealDraft } from "./mealDraftStore";
import { setPortionDraft } from "./portionDraftStore";
import { selectToday } from "./selectedDateStore";
import { dismissAllToasts } from "./toastStore";

/** Runs when a session ends, so that the next account sees nothing of the last. */
export function resetUiStores(): void {
  dismissAllToasts();
  resetMealDraft(null);
  selectToday();
  setCustomFoodRequest(null);
  setPortionDraft(null);
}
