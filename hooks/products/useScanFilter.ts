import { useRef, useState } from "react";
import { barcodeField } from "@/domain/products/barcode";
import { playLightHaptic } from "@/services/haptics";

/**
 * Turns the camera's stream of decodes into one `onScan` per product. A repeat of `lastBarcode` is
 * ignored, or closing Portion with the pack still in view would reopen it.
 */
export function useScanFilter(onScan: (barcode: string) => void) {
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
