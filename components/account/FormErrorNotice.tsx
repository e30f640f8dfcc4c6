import { useFormState, type Control, type FieldValues } from "react-hook-form";
import { Notice } from "../ui/Notice";

type FormErrorNoticeProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
};

/** Shows the form's `root` error, which `useApiSubmit` sets. */
export function FormErrorNotice<Values extends FieldValues, Output>({
  control,
}: FormErrorNoticeProps<Values, Output>) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Notice tone="error" message={message} /> : null;
}
