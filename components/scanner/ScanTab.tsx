import { useRef, useState } from "react";
import type { Portion } from "@/domain/portion";
import { barcodeField } from "@/domain/products/barcode";
import { useBarcodeLookup } from "@/hooks/products/useBarcodeLookup";
import { playLightHaptic } from "@/services/haptics";
import { Button } from "../ui/Button";
import { SheetScrollView } from "../ui/Sheet";
import { BarcodeForm, useBarcodeForm } from "./BarcodeForm";
import { CameraScanner } from "./CameraScanner";
import { LookupFailure } from "./LookupFailure";

/**
 * Turns the camera's stream of decodes into one `onScan` per product. A repeat of `lastBarcode` is
 * ignored, or closing Portion with the pack still in view would reopen it.
 */
function useScanFilter(onScan: (barcode: string) => void) {
  const [lastBarcode, setLastBarcode] = useState<string | null>(null);
  // Several frames can be decoded before the next render.
  const lastBarcodeRef = useRef(lastBarcode);

  function handleDecode(text: string) {
    const { data: barcode } = barcodeField.safeParse(text);
    if (!barcode || barcode === lastBarcodeRef.current) return;
    lastBarcodeRef.current = barcode;
    setLastBarcode(barcode);
    playLightHaptic();
    onScan(barcode);
  }

  return { lastBarcode, handleDecode };
}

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
