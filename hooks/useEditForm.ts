import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type FieldValues, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { isSameJson } from "@/domain/sync/json";

/**
 * A form over stored `values`. When a sync changes them, untouched fields follow and edited ones
 * keep the user's text. `setValue` counts as an edit only with `shouldDirty`.
 */
export function useEditForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  values: NoInfer<Values>,
) {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    values,
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
  });
  // `keepDirtyValues` needs `dirtyFields`, which react-hook-form tracks only once it has been read.
  void form.formState.dirtyFields;
  return form;
}

/** `record`, or its last value once it is deleted, so that its open editor keeps the user's text. */
export function useLastKnownRecord<Value>(record: Value): Value {
  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) setLastRecord(record);
  return record ?? lastRecord;
}

export function isFieldEdited<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  name: keyof Values & string,
): boolean {
  const storedValues: FieldValues | undefined = form.formState.defaultValues;
  return !isSameJson(form.getValues()[name], storedValues?.[name]);
}

/** The members of `output` whose form field, of the same name, the user has edited. */
export function pickEditedFields<Values extends FieldValues, Output, Fields extends object>(
  form: UseFormReturn<Values, unknown, Output>,
  output: Fields,
): Partial<Fields> {
  const entries = Object.entries(output).filter(([name]) => isFieldEdited(form, name));
  return Object.fromEntries(entries) as Partial<Fields>;
}
