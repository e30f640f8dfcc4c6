import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useServices } from "@/hooks/contexts";
import { useCameraAccess } from "@/hooks/products/useCameraAccess";
import { StatusMessage } from "../products/StatusMessage";
import { Button } from "../ui/Button";
import { Viewfinder } from "./Viewfinder";

type CameraScannerProps = { isLookingUp: boolean; onDecode(text: string): void };

export function CameraScanner({ isLookingUp, onDecode }: CameraScannerProps) {
  const { openSystemSettings } = useServices();
  const cameraAccess = useCameraAccess();
  const isFocused = useIsFocused();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  if (cameraAccess === "denied") {
    return (
      <>
        <StatusMessage
          icon="camera-off-outline"
          title="Camera access is off"
          detail="Wheypoint needs the camera to read barcodes. No pictures are saved or sent."
        />
        <Button title="Open settings" onPress={openSystemSettings} />
      </>
    );
  }
  if (hasCameraFailed) {
    return (
      <>
        <StatusMessage
          icon="camera-off-outline"
          title="The camera didn’t start"
          detail="Another app may be using it."
        />
        <Button title="Try again" onPress={() => setHasCameraFailed(false)} />
      </>
    );
  }
  return (
    <Viewfinder
      isCameraOn={isFocused && cameraAccess === "granted"}
      isLookingUp={isLookingUp}
      onDecode={onDecode}
      onCameraError={() => setHasCameraFailed(true)}
    />
  );
}
