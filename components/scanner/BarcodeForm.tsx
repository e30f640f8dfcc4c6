import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { barcodeField, CHECK_DIGIT_MESSAGE, hasValidCheckDigit } from "@/domain/products/barcode";
import { useSubmit } from "@/hooks/useSubmit";
import { Button } from "../ui/Button";
import { TextField } from "../ui/TextField";

const barcodeFormSchema = z.object({ barcode: barcodeField });

const TYPO_ERROR = { type: "checkDigit", message: CHECK_DIGIT_MESSAGE };

export function useBarcodeForm() {
  return useForm({ resolver: zodResolver(barcodeFormSchema), defaultValues: { barcode: "" } });
}

type BarcodeFormProps = {
  form: ReturnType<typeof useBarcodeForm>;
  isLookingUp: boolean;
  onSubmit(barcode: string): void;
};

export function BarcodeForm({ form, isLookingUp, onSubmit }: BarcodeFormProps) {
  const hasTypo = form.formState.errors.barcode?.type === TYPO_ERROR.type;

  // Some shops print codes without a valid check digit, so a second submission goes through.
  const submitBarcode = useSubmit(form, ({ barcode }) => {
    if (isLookingUp) return;
    if (hasTypo || hasValidCheckDigit(barcode)) onSubmit(barcode);
    else form.setError("barcode", TYPO_ERROR);
  });

  return (
    <>
      <TextField
        autoFocus
        control={form.control}
        name="barcode"
        label="Barcode number"
        placeholder="The digits under the bars"
        inputMode="numeric"
        autoComplete="off"
        onSubmitEditing={submitBarcode}
      />
      <Button
        title={hasTypo ? "Look up anyway" : "Look up"}
        isBusy={isLookingUp}
        onPress={submitBarcode}
      />
    </>
  );
}
