import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import pluralize from "pluralize";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { createMealItem, savedMealSchema } from "@/domain/savedMeal";
import { getMealItemsError } from "@/hooks/myFoods/mealItemActions";
import type { MealEditorSource } from "@/hooks/myFoods/useMealEditorSource";
import { useRecordEditor } from "@/hooks/myFoods/useRecordEditor";
import { useSubmit } from "@/hooks/useSubmit";
import { resetMealDraft, useMealDraftStore } from "@/stores/mealDraftStore";
import { Button } from "../ui/Button";
import { FieldError } from "../ui/FieldError";
import { Notice } from "../ui/Notice";
import { TextField } from "../ui/TextField";
import { EditorScreen } from "./EditorScreen";
import { MealItemsCard } from "./MealItemsCard";

const mealNameSchema = savedMealSchema.pick({ name: true });

type SavedMealEditorProps = { source: MealEditorSource };

export function SavedMealEditor({ source }: SavedMealEditorProps) {
  const { record, items: initialItems, omittedQuickAddCount = 0 } = source;
  const items = useMealDraftStore((state) => state.items) ?? initialItems;
  const itemsError = getMealItemsError(items);
  const form = useForm({
    resolver: zodResolver(mealNameSchema),
    defaultValues: { name: source.name },
  });
  const { isDirty, isSubmitted } = form.formState;
  const hasUnsavedChanges = isDirty || items !== initialItems;
  const { saveRecord, deleteRecord } = useRecordEditor("savedMeal", record, hasUnsavedChanges);
  const submitMeal = useSubmit(
    form,
    ({ name }) => !itemsError && saveRecord({ name, items: items.map(createMealItem) }),
  );

  useEffect(() => {
    resetMealDraft(initialItems);
    return () => resetMealDraft(null);
  }, [initialItems]);

  return (
    <EditorScreen kind="savedMeal" record={record} onSave={submitMeal} onDelete={deleteRecord}>
      {omittedQuickAddCount > 0 && (
        <Notice
          message={`${pluralize("quick add", omittedQuickAddCount, true)} left out: a saved meal holds only foods.`}
        />
      )}
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="e.g. Post-workout shake"
        autoFocus={!record}
      />
      <MealItemsCard items={items} />
      <FieldError message={isSubmitted ? itemsError : undefined} />
      <Button
        variant="tinted"
        icon="plus"
        title="Add food"
        onPress={() => router.navigate("/meal-food")}
      />
    </EditorScreen>
  );
}
