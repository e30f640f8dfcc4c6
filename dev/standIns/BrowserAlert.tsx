import { Keyboard, View, type AlertButton } from "react-native";
import { create } from "zustand";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";

const BUTTON_VARIANTS = { default: "primary", cancel: "neutral", destructive: "danger" } as const;

type OpenAlert = { title: string; message?: string; buttons: AlertButton[] };

const useAlertStore = create<{ alert: OpenAlert | null }>(() => ({ alert: null }));

/** Replaces `Alert.alert`, which does nothing in react-native-web. */
export function showBrowserAlert(
  title: string,
  message?: string,
  buttons: AlertButton[] = [{ text: "OK" }],
): void {
  Keyboard.dismiss();
  useAlertStore.setState({ alert: { title, message, buttons } });
}

function answerAlert(button: AlertButton): void {
  useAlertStore.setState({ alert: null });
  button.onPress?.();
}

/** Draws the open alert over its parent, with the buttons stacked so that the first is lowest. */
export function BrowserAlert() {
  const alert = useAlertStore((state) => state.alert);
  if (!alert) return null;

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={alert.title}
      className="absolute inset-0 items-center justify-center bg-scrim/70 p-6"
    >
      <Card className="w-full max-w-[340px] border border-raised">
        <AppText role="heading" variant="barTitle">
          {alert.title}
        </AppText>
        <AppText color="subtle">{alert.message}</AppText>
        <View className="flex-col-reverse gap-2 pt-1">
          {alert.buttons.map((button) => (
            <Button
              key={button.text}
              variant={BUTTON_VARIANTS[button.style ?? "default"]}
              title={button.text ?? ""}
              onPress={() => answerAlert(button)}
            />
          ))}
        </View>
      </Card>
    </View>
  );
}
