import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import type { CalendarDate } from "@/domain/calendarDate";
import { formatBodyWeightValue } from "@/domain/forms/bodyForm";
import { listWeighInChanges } from "@/domain/progress/weighInChanges";
import { formatBodyWeight } from "@/domain/units";
import { createBodyWeightField, type WeighIn } from "@/domain/weighIn";
import { showToast } from "@/stores/toastStore";
import { useDiary } from "../contexts";
import { useDiscardGuard } from "../useDiscardGuard";
import { useSaveChanges } from "../useSaveChanges";
import { useSubmit } from "../useSubmit";
import { useDeleteWeighIn, useWeighInOnDate } from "./useWeighIns";

/** Edits `original`, or adds a weigh-in when that is `null`. */
export function useWeighInEditor(original: WeighIn | null, initialDate: CalendarDate) {
  const { units } = useDiary().profile;
  const [date, setDate] = useState(initialDate);
  const form = useForm({
    resolver: zodResolver(z.object({ weight: createBodyWeightField(units) })),
    defaultValues: { weight: original ? formatBodyWeightValue(original.kg, units) : "" },
  });
  const { isDirty } = form.formState;
  const hasUnsavedChanges = isDirty || (original !== null && date !== original.date);
  const leaveAfterSave = useDiscardGuard(hasUnsavedChanges);
  const saveChanges = useSaveChanges();
  const deleteWeighIn = useDeleteWeighIn();
  const { data: weighInOnDate = null } = useWeighInOnDate(date);
  const replacedWeighIn = date === original?.date ? null : weighInOnDate;

  const submitWeighIn = useSubmit(form, async ({ weight }) => {
    // An untouched field shows a rounded conversion, which must not replace the stored value.
    const kg = original && !isDirty ? original.kg : weight;
    const before = [original, replacedWeighIn].filter((weighIn) => weighIn !== null);
    const after = [{ date, kg }];
    if (!(await saveChanges(listWeighInChanges(before, after)))) return;
    leaveAfterSave();
    showToast({
      tone: "success",
      message: `Saved ${formatBodyWeight(kg, units)}`,
      onUndo: () => saveChanges(listWeighInChanges(after, before)),
    });
  });

  async function deleteOriginal() {
    if (original && (await deleteWeighIn(original))) leaveAfterSave();
  }

  return { form, date, setDate, replacedWeighIn, hasUnsavedChanges, submitWeighIn, deleteOriginal };
}
