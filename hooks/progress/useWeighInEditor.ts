import { useState } from "react";
import { z } from "zod";
import { listRecords } from "@/db/recordReads";
import { formatCalendarDate, type CalendarDate } from "@/domain/calendarDate";
import { formatBodyWeightValue } from "@/domain/forms/bodyForm";
import { findContradictingWeighIn, getComparisonDates } from "@/domain/progress/weighInChanges";
import { formatBodyWeight } from "@/domain/units";
import { createBodyWeightField, type WeighIn } from "@/domain/weighIn";
import { useSession, useUnits } from "../contexts";
import { useConfirmation } from "../useConfirmation";
import { useDiscardGuard } from "../useDiscardGuard";
import { useEditForm } from "../useEditForm";
import { useSubmit } from "../useSubmit";
import { useChangeWeighIns, useDeleteWeighIn, useWeighInOnDate } from "./useWeighIns";

/** Edits `original`, or adds a weigh-in when that is `null`. */
export function useWeighInEditor(original: WeighIn | null, initialDate: CalendarDate) {
  // The field keeps its unit when another device changes the setting.
  const [bodyUnit] = useState(useUnits().bodyUnit);
  const [date, setDate] = useState(initialDate);
  const form = useEditForm(z.object({ weight: createBodyWeightField(bodyUnit) }), {
    weight: original ? formatBodyWeightValue(original.kg, bodyUnit) : "",
  });
  const { isDirty } = form.formState;
  const hasUnsavedChanges = isDirty || (original !== null && date !== original.date);
  const leaveAfterSave = useDiscardGuard(hasUnsavedChanges);
  const { store } = useSession();
  const requestConfirmation = useConfirmation();
  const changeWeighIns = useChangeWeighIns();
  const deleteWeighIn = useDeleteWeighIn();
  const { data: weighInOnDate = null } = useWeighInOnDate(date);
  const replacedWeighIn = date === original?.date ? null : weighInOnDate;

  async function confirmIfImplausible(kg: number, replacedWeighIns: WeighIn[]): Promise<boolean> {
    const storedWeighIns = await listRecords(store, "weight", getComparisonDates(date));
    const other = findContradictingWeighIn({ date, kg }, storedWeighIns, replacedWeighIns);
    if (!other) return true;
    return requestConfirmation({
      title: `Is ${formatBodyWeight(kg, bodyUnit)} right?`,
      message: `You weighed ${formatBodyWeight(other.kg, bodyUnit)} on ${formatCalendarDate(other.date, "d MMMM")}. A typo would throw off your trend for weeks.`,
      confirmLabel: "Yes, keep it",
      cancelLabel: "Correct it",
    });
  }

  const submitWeighIn = useSubmit(form, async ({ weight }) => {
    // An untouched field shows a rounded conversion, which must not replace the stored value.
    const kg = original && !isDirty ? original.kg : weight;
    const before = [original, replacedWeighIn].filter((weighIn) => weighIn !== null);
    if (hasUnsavedChanges && !(await confirmIfImplausible(kg, before))) return;
    const toast = { tone: "success", message: `Saved ${formatBodyWeight(kg, bodyUnit)}` } as const;
    if (await changeWeighIns(before, [{ date, kg }], toast)) leaveAfterSave();
  });

  async function deleteOriginal() {
    if (original && (await deleteWeighIn(original))) leaveAfterSave();
  }

  return {
    form,
    bodyUnit,
    date,
    setDate,
    replacedWeighIn,
    hasUnsavedChanges,
    submitWeighIn,
    deleteOriginal,
  };
}
