import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { describeApiError } from "@/services/api/apiError";
import { useSubmit } from "../useSubmit";

/**
 * The submit handler of a form that calls the API. A refusal is shown by the field that
 * `fieldsByErrorCode` names, and otherwise as the form's `root` error.
 */
export function useApiSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendRequest: (output: Output) => Promise<unknown>,
  fieldsByErrorCode: Record<string, FieldPath<Values>> = {},
) {
  return useSubmit(form, async (output) => {
    try {
      await sendRequest(output);
    } catch (error) {
      const { code, message } = describeApiError(error);
      form.setError(fieldsByErrorCode[code] ?? "root", { message });
    }
  });
}
