import pluralize from "pluralize";
import type { DiarySlot } from "@/domain/entry";
import { MEAL_LABELS } from "@/domain/meal";
import { findItemError, findOwnItem, listEntryContents } from "@/domain/mealText/ownItems";
import type { Portion } from "@/domain/portion";
import { useLogFood } from "@/hooks/diary/useLogFood";
import { openMealPortion } from "@/hooks/myFoods/navigation";
import { openAmountEditor, openPortion } from "@/hooks/navigation";
import type { FoodSearch } from "@/hooks/search/useFoodSearch";
import { useLogAndSaveMeal } from "@/hooks/search/useLogAndSaveMeal";
import { showToast } from "@/stores/toastStore";
import { FoodPicker } from "./FoodPicker";
import { QuickAddOffer } from "./QuickAddOffer";

type SearchTabProps = {
  search: FoodSearch;
  slot: DiarySlot;
  /** Called once a typed meal or quick add is logged. */
  onFinished(): void;
};

/** Add Food's Search tab. */
export function SearchTab({ search, slot, onFinished }: SearchTabProps) {
  const { reading, ownItems } = search;
  const { logContents, logPortion } = useLogFood();
  const logAndSaveMeal = useLogAndSaveMeal();
  const mealLabel = MEAL_LABELS[slot.meal];
  const isFood = (portion: Portion) => (findOwnItem(portion, ownItems)?.kind ?? "food") === "food";

  /** The entries for `portions`, or `null` after saying why they cannot be logged. */
  function listContents(portions: Portion[]) {
    const items = portions.map((portion) => [portion, findOwnItem(portion, ownItems)] as const);
    const message = items.map((item) => findItemError(...item)).find(Boolean);
    if (message) showToast({ tone: "error", message });
    return message ? null : items.flatMap((item) => listEntryContents(...item));
  }

  async function logResult(portion: Portion) {
    const { text } = search;
    const contents = listContents([portion]);
    if (!contents) return;
    search.changeText("");
    const isLogged = await (isFood(portion)
      ? logPortion(portion, slot)
      : logContents(contents, slot, `Logged ${portion.food.name}`));
    if (!isLogged) search.changeText(text);
  }

  async function logMeal(portions: Portion[], savesMeal: boolean) {
    const contents = listContents(portions);
    if (!contents) return;
    const message = `Logged ${pluralize("food", contents.length, true)}`;
    if (await (savesMeal ? logAndSaveMeal : logContents)(contents, slot, message)) onFinished();
  }

  function pickPortions(portions: Portion[]) {
    return reading?.kind === "meal"
      ? logMeal(portions, false)
      : Promise.all(portions.map(logResult));
  }

  async function adjustPortion(portion: Portion) {
    if (isFood(portion)) {
      if (await openPortion({ portion, slot })) search.changeText("");
      return;
    }
    const portions = findOwnItem(portion, ownItems)?.portions;
    if (portions) {
      if (await openMealPortion({ name: portion.food.name, portions, slot })) search.changeText("");
      return;
    }
    const result = await openAmountEditor({ portion, submitTitle: `Add to ${mealLabel}` });
    if (result && result !== "removed") await logResult(result);
  }

  return (
    <FoodPicker
      search={search}
      meal={slot.meal}
      actionVerb="Log"
      onPick={pickPortions}
      onAdjust={adjustPortion}
      onPickAndSave={(portions) => logMeal(portions, true)}
    >
      {reading?.kind === "quickAdd" && (
        <QuickAddOffer values={reading.values} slot={slot} onLogged={onFinished} />
      )}
    </FoodPicker>
  );
}
