import { useState } from "react";
import type { Portion } from "@/domain/portion";
import { useBarcodeLookup } from "@/hooks/products/useBarcodeLookup";
import { useScanFilter } from "@/hooks/products/useScanFilter";
import { Button } from "../ui/Button";
import { SheetScrollView } from "../ui/Sheet";
import { BarcodeForm, useBarcodeForm } from "./BarcodeForm";
import { CameraScanner } from "./CameraScanner";
import { LookupFailure } from "./LookupFailure";

type ScanTabProps = {
  /** Receives the scanned food at its usual amount. */
  onFound(portion: Portion): unknown;
  /** Offered when the lookup fails. */
  onQuickAdd?(): void;
};

export function ScanTab({ onFound, onQuickAdd }: ScanTabProps) {
  const { isPending, failure, lookUpBarcode, enterLabel, dismissFailure } =
    useBarcodeLookup(onFound);
  const { lastBarcode, handleDecode } = useScanFilter(lookUpBarcode);
  const [isTyping, setIsTyping] = useState(false);
  const barcodeForm = useBarcodeForm();

  if (failure) {
    return (
      <SheetScrollView>
        <LookupFailure
          error={failure.error}
          onRetry={() => lookUpBarcode(failure.barcode)}
          onQuickAdd={onQuickAdd}
          onEnterLabel={() => enterLabel(failure.barcode)}
          onDismiss={dismissFailure}
        />
      </SheetScrollView>
    );
  }
  return (
    <SheetScrollView>
      {isTyping ? (
        <BarcodeForm form={barcodeForm} isLookingUp={isPending} onSubmit={lookUpBarcode} />
      ) : (
        <CameraScanner isLookingUp={isPending} onDecode={handleDecode} />
      )}
      {lastBarcode && !isPending && !isTyping && (
        <Button
          variant="tinted"
          icon="refresh"
          title="Open the last scan again"
          onPress={() => lookUpBarcode(lastBarcode)}
        />
      )}
      <Button
        variant="neutral"
        icon={isTyping ? "camera-outline" : "keyboard-outline"}
        title={isTyping ? "Use the camera" : "Type the barcode"}
        onPress={() => setIsTyping(!isTyping)}
      />
    </SheetScrollView>
  );
}
