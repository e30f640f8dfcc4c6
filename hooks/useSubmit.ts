import { useNavigation } from "expo-router";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useSingleFlight } from "./useSingleFlight";

/**
 * The submit handler for a form's button and return key. It ignores a second call while the first
 * is pending, and any call after the screen has lost focus, such as during its exit animation.
 */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onValid: (output: Output) => unknown,
) {
  const navigation = useNavigation();
  return useSingleFlight(() => navigation.isFocused() && form.handleSubmit(onValid)());
}
