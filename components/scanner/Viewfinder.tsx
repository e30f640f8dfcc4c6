import { useState } from "react";
import { ActivityIndicator, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors } from "@/constants/theme";
import { clampToRange } from "@/domain/numbers";
import { AppText } from "../ui/AppText";
import { CONTINUOUS_CORNERS } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { BarcodeCamera } from "./BarcodeCamera";

/** The sheet's header and tabs above the viewfinder, and two buttons below it. */
const SURROUNDING_HEIGHT = 290;
const HEIGHT_RANGE = { min: 220, max: 440 };

const FRAME_CORNER_CLASSES = [
  "left-0 top-0 rounded-tl-control border-l-4 border-t-4",
  "right-0 top-0 rounded-tr-control border-r-4 border-t-4",
  "bottom-0 left-0 rounded-bl-control border-b-4 border-l-4",
  "bottom-0 right-0 rounded-br-control border-b-4 border-r-4",
];

type ViewfinderProps = {
  isCameraOn: boolean;
  isLookingUp: boolean;
  /** Called repeatedly for as long as a code is in view. */
  onDecode(text: string): void;
  onCameraError(): void;
};

export function Viewfinder({ isCameraOn, isLookingUp, onDecode, onCameraError }: ViewfinderProps) {
  const [isTorchOn, setIsTorchOn] = useState(false);
  const insets = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const height = clampToRange(safeHeight - SURROUNDING_HEIGHT, HEIGHT_RANGE);

  return (
    <View
      className="items-center justify-center overflow-hidden rounded-card bg-screen"
      style={[CONTINUOUS_CORNERS, { height }]}
    >
      {isCameraOn && (
        <BarcodeCamera
          isTorchOn={isTorchOn}
          onDecode={(text) => !isLookingUp && onDecode(text)}
          onError={onCameraError}
        />
      )}
      <View className="aspect-video w-4/5">
        {FRAME_CORNER_CLASSES.map((cornerClasses) => (
          <View key={cornerClasses} className={`absolute h-8 w-8 border-brand ${cornerClasses}`} />
        ))}
      </View>
      <IconButton
        isRound
        icon={isTorchOn ? "flashlight" : "flashlight-off"}
        color={isTorchOn ? "brand" : "foreground"}
        label={isTorchOn ? "Turn torch off" : "Turn torch on"}
        className="absolute right-1.5 top-1.5"
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
      <View
        aria-live="polite"
        className="absolute bottom-3 flex-row items-center gap-2 rounded-full bg-card px-3 py-1.5"
      >
        {isLookingUp && <ActivityIndicator aria-hidden size="small" color={colors.brand} />}
        <AppText variant="smallStrong">
          {isLookingUp ? "Looking up…" : "Point at a barcode"}
        </AppText>
      </View>
    </View>
  );
}
