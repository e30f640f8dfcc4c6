import { DarkTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { FatalErrorScreen } from "@/components/shell/FatalErrorScreen";
import { SessionGate } from "@/components/shell/SessionGate";
import { colors } from "@/constants/theme";

export { FatalErrorScreen as ErrorBoundary };

export const unstable_settings = { anchor: "(tabs)" };

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.screen,
    card: colors.screen,
    border: colors.raised,
    primary: colors.brand,
  },
};

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      {/* Preloading flashes the iOS keyboard at launch. */}
      <KeyboardProvider preload={false}>
        <ThemeProvider value={NAVIGATION_THEME}>
          <StatusBar style="light" />
          <SessionGate />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
