import { useState } from "react";
import type { DiarySlot } from "@/domain/entry";
import type { AddFoodTab } from "@/hooks/navigation";
import { useBarcodeLookup } from "@/hooks/products/useBarcodeLookup";
import { useScanFilter } from "@/hooks/products/useScanFilter";
import { Button } from "../ui/Button";
import { SheetScrollView } from "../ui/Sheet";
import { BarcodeForm, useBarcodeForm } from "./BarcodeForm";
import { CameraScanner } from "./CameraScanner";
import { LookupFailure } from "./LookupFailure";

type ScanTabProps = { slot: DiarySlot; onSwitchTab(tab: AddFoodTab): void };

export function ScanTab({ slot, onSwitchTab }: ScanTabProps) {
  const { isPending, failure, lookUpBarcode, enterLabel, dismissFailure } = useBarcodeLookup(slot);
  const { lastBarcode, handleDecode } = useScanFilter(lookUpBarcode);
  const [isTyping, setIsTyping] = useState(false);
  const barcodeForm = useBarcodeForm();

  if (failure) {
    return (
      <SheetScrollView>
        <LookupFailure
          error={failure.error}
          onRetry={() => lookUpBarcode(failure.barcode)}
          onQuickAdd={() => onSwitchTab("quick")}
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
