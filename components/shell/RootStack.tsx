import { Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { HEADER_OPTIONS } from "../ui/nativeHeader";
import { ScreenTouchBlocker } from "../ui/TouchBlocker";

const MODAL_OPTIONS = { ...HEADER_OPTIONS, presentation: "modal" } as const;
const SHEET_OPTIONS = {
  presentation: "transparentModal",
  animation: "fade",
  contentStyle: { backgroundColor: "transparent" },
} as const;

/** Each of these renders a `FormScreen`. */
const MODAL_ROUTES = ["custom-food", "saved-meal", "paywall", "check-in", "import"];
const SHEET_ROUTES = [
  "add",
  "portion",
  "meal-portion",
  "entry/[id]",
  "close-gap",
  "pick-day",
  "copy-meal",
  "copy-day",
  "meal-food",
  "meal-amount",
  "swap-food",
  "weigh-in",
];

/** A double tap that opens or closes a route must not press what then lies under the finger. */
function renderScreenLayout({ children }: { children: ReactNode }) {
  return (
    <>
      {children}
      <ScreenTouchBlocker />
    </>
  );
}

type RootStackProps = { stage: "signedOut" | "firstSync" | "onboarding" | "diary" };

/** Every route must be listed here: an unlisted one would be reachable at any `stage`. */
export function RootStack({ stage }: RootStackProps) {
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      <Stack.Protected guard={stage === "diary"}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="settings" options={{ presentation: "modal" }} />
        {MODAL_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={MODAL_OPTIONS} />
        ))}
        {SHEET_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={SHEET_OPTIONS} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={stage === "signedOut"}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "firstSync"}>
        <Stack.Screen name="first-sync" options={HEADER_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={stage === "onboarding"}>
        <Stack.Screen name="onboarding" options={HEADER_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={stage === "diary" || stage === "onboarding"}>
        <Stack.Screen name="delete-account" options={MODAL_OPTIONS} />
        <Stack.Screen name="sources" options={MODAL_OPTIONS} />
      </Stack.Protected>
    </Stack>
  );
}
