import { useIsFocused } from "expo-router";
import pluralize from "pluralize";
import { useEffect, useState } from "react";
import { z } from "zod";
import {
  createYieldFormSchema,
  getYieldFormValues,
  type YieldFormValues,
} from "@/domain/forms/recipeForm";
import { sumPortions, type Portion } from "@/domain/portion";
import type { RecipeYield } from "@/domain/recipe";
import { createMealItem } from "@/domain/savedMeal";
import { nameSchema } from "@/domain/text";
import { useUnits } from "@/hooks/contexts";
import { getMealItemsError } from "@/hooks/myFoods/mealItemActions";
import type { MealEditorSource } from "@/hooks/myFoods/useMealEditorSource";
import { useRecordEditor } from "@/hooks/myFoods/useRecordEditor";
import { useEditForm } from "@/hooks/useEditForm";
import { useSubmit } from "@/hooks/useSubmit";
import { resetMealDraft, useMealDraftStore } from "@/stores/mealDraftStore";
import { NutrientFigures } from "../logging/PortionFigures";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Notice } from "../ui/Notice";
import { TextField } from "../ui/TextField";
import { EditorScreen } from "./EditorScreen";
import { MealItemsCard } from "./MealItemsCard";
import { RecipeYieldCard } from "./RecipeYieldCard";

const NO_YIELD_SCHEMA = z.custom<YieldFormValues>().transform((): RecipeYield => ({}));

/** The items of the meal draft, which follow `storedItems` until the user edits them. */
function useDraftItems(storedItems: Portion[]) {
  const [initialItems, setInitialItems] = useState(storedItems);
  const items = useMealDraftStore((state) => state.items) ?? initialItems;
  const hasEditedItems = items !== initialItems;
  // A sheet above the editor refers to an item by its index.
  const isFocused = useIsFocused();
  if (initialItems !== storedItems && !hasEditedItems && isFocused) setInitialItems(storedItems);

  useEffect(() => {
    resetMealDraft(initialItems);
    return () => resetMealDraft(null);
  }, [initialItems]);
  return { items, hasEditedItems };
}

type SavedMealEditorProps = { source: MealEditorSource };

/** Edits a saved meal, or a recipe: a saved meal that says what it makes. */
export function SavedMealEditor({ source }: SavedMealEditorProps) {
  const { record, omittedQuickAddCount = 0 } = source;
  // The cooked weight keeps its unit when another device changes the setting.
  const [foodUnit] = useState(useUnits().foodUnit);
  const [hasChosenRecipe, setHasChosenRecipe] = useState(false);
  const kind = hasChosenRecipe ? "recipe" : source.kind;
  const { items, hasEditedItems } = useDraftItems(source.items);
  const itemsError = getMealItemsError(items);
  const totals = sumPortions(items);

  const yieldSchema =
    kind === "recipe" ? createYieldFormSchema(totals, foodUnit, record ?? {}) : NO_YIELD_SCHEMA;
  const form = useEditForm(z.object({ name: nameSchema, recipeYield: yieldSchema }), {
    name: source.name,
    recipeYield: getYieldFormValues(record ?? {}, foodUnit),
  });
  const { isDirty, isSubmitted } = form.formState;
  const { saveRecord, deleteRecord } = useRecordEditor(
    "savedMeal",
    record,
    isDirty || hasEditedItems,
  );
  const submitMeal = useSubmit(form, ({ name, recipeYield }) => {
    const storedItems = record && !hasEditedItems ? record.items : items.map(createMealItem);
    return !itemsError && saveRecord({ name, items: storedItems, ...recipeYield });
  });

  // Once a new recipe has its list of ingredients, what it makes is the next thing to enter.
  const isAwaitingYield = useIsFocused() && source.kind === "recipe" && !record && items.length > 1;
  useEffect(() => {
    const { cookedWeight, servingCount } = form.getValues("recipeYield");
    if (isAwaitingYield && !cookedWeight && !servingCount)
      form.setFocus("recipeYield.cookedWeight");
  }, [isAwaitingYield, form]);

  return (
    <EditorScreen kind={kind} record={record} onSave={submitMeal} onDelete={deleteRecord}>
      {omittedQuickAddCount > 0 && (
        <Notice
          message={`${pluralize("quick add", omittedQuickAddCount, true)} left out: a saved meal holds only foods.`}
        />
      )}
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder={kind === "recipe" ? "e.g. Sunday chili" : "e.g. Post-workout shake"}
        autoFocus={!source.name}
      />
      <MealItemsCard kind={kind} items={items} error={isSubmitted ? itemsError : undefined} />
      {kind === "recipe" && (
        <RecipeYieldCard
          control={form.control}
          yieldSchema={yieldSchema}
          items={items}
          foodUnit={foodUnit}
          // Either field can resolve the other's error.
          onChange={() => isSubmitted && form.trigger("recipeYield")}
          onSubmit={submitMeal}
        />
      )}
      {kind === "savedMeal" && items.length > 0 && (
        <Card>
          <NutrientFigures nutrients={totals} />
          <Button
            variant="neutral"
            icon="pot-steam-outline"
            title="Make it a recipe"
            onPress={() => setHasChosenRecipe(true)}
          />
        </Card>
      )}
      {record && kind === "recipe" && (
        <AppText variant="small" color="subtle" className="px-4">
          Cooking it again? Change the amounts here. What you already logged stays as it is.
        </AppText>
      )}
    </EditorScreen>
  );
}
