import { useCameraPermissions } from "expo-camera";
import { useIsFocused } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useServices } from "@/hooks/contexts";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { subscribeToForeground } from "@/services/foreground";
import { Button } from "../ui/Button";
import { CONTINUOUS_CORNERS } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { Viewfinder } from "./Viewfinder";

/** Asks for the camera on mount, and checks again on return from the system's settings. */
function useCameraAccess(): "pending" | "granted" | "denied" {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const isDenied = permission?.granted === false;

  useEffect(() => {
    if (isDenied) return subscribeToForeground(() => void refreshPermission());
  }, [isDenied, refreshPermission]);

  if (!permission) return "pending";
  return isDenied ? "denied" : "granted";
}

type CameraProblemProps = { title: string; message: string; children: ReactNode };

/** Rendered instead of the viewfinder. */
function CameraProblem(props: CameraProblemProps) {
  useAnnouncement(`${props.title}. ${props.message}`);
  return (
    <View role="alert" className="rounded-card bg-screen" style={CONTINUOUS_CORNERS}>
      <EmptyState icon="camera-off-outline" {...props} />
    </View>
  );
}

type CameraScannerProps = { isLookingUp: boolean; onDecode(text: string): void };

export function CameraScanner({ isLookingUp, onDecode }: CameraScannerProps) {
  const { openSystemSettings } = useServices();
  const cameraAccess = useCameraAccess();
  const isFocused = useIsFocused();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  if (cameraAccess === "denied") {
    return (
      <CameraProblem
        title="Camera access is off"
        message="Wheypoint needs the camera to read barcodes. No pictures are saved or sent."
      >
        <Button title="Open settings" onPress={openSystemSettings} />
      </CameraProblem>
    );
  }
  if (hasCameraFailed) {
    return (
      <CameraProblem title="The camera didn’t start" message="Another app may be using it.">
        <Button title="Try again" onPress={() => setHasCameraFailed(false)} />
      </CameraProblem>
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
