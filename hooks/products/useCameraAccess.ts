import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { subscribeToForeground } from "@/services/foreground";

/** Asks for the camera on mount, and checks again on return from the system's settings. */
export function useCameraAccess(): "pending" | "granted" | "denied" {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const isDenied = permission?.granted === false;

  useEffect(() => {
    if (isDenied) return subscribeToForeground(() => void refreshPermission());
  }, [isDenied, refreshPermission]);

  if (!permission) return "pending";
  return isDenied ? "denied" : "granted";
}
