import { CameraView, type BarcodeSettings } from "expo-camera";
import { Platform, StyleSheet } from "react-native";
import { loadBarcodeScannerView } from "@/modules/barcode-scanner";

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ["ean8", "ean13", "upc_a", "upc_e"] };

/**
 * Pro iPhones cannot focus under about 16 cm, and zooming in makes the user hold the pack further
 * away. The zoom factor is the camera's maximum raised to this power: 1.8 for a maximum of 125.
 */
const ZOOM = 0.12;

// On Android expo-camera decodes with ML Kit, which reports to Google, so the build leaves it out.
const ZxingScannerView = Platform.OS === "android" ? loadBarcodeScannerView() : null;

type BarcodeCameraProps = {
  isTorchOn: boolean;
  /** Called repeatedly for as long as a code is in view. */
  onDecode(text: string): void;
  onError(): void;
};

/** Fills its parent with the back camera's preview. */
export function BarcodeCamera({ isTorchOn, onDecode, onError }: BarcodeCameraProps) {
  if (ZxingScannerView) {
    return (
      <ZxingScannerView
        isTorchOn={isTorchOn}
        onDecode={({ nativeEvent }) => onDecode(nativeEvent.text)}
        onCameraError={onError}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <CameraView
      facing="back"
      zoom={ZOOM}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onDecode(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
