import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { barcodeField } from "@/domain/products/barcode";
import { useSubmit } from "@/hooks/useSubmit";
import { Button } from "../ui/Button";
import { TextField } from "../ui/TextField";

const barcodeFormSchema = z.object({ barcode: barcodeField });

export function useBarcodeForm() {
  return useForm({ resolver: zodResolver(barcodeFormSchema), defaultValues: { barcode: "" } });
}

type BarcodeFormProps = {
  form: ReturnType<typeof useBarcodeForm>;
  isLookingUp: boolean;
  onSubmit(barcode: string): void;
};

export function BarcodeForm({ form, isLookingUp, onSubmit }: BarcodeFormProps) {
  const submitBarcode = useSubmit(form, ({ barcode }) => !isLookingUp && onSubmit(barcode));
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
      <Button title="Look up" isBusy={isLookingUp} onPress={submitBarcode} />
    </>
  );
}
