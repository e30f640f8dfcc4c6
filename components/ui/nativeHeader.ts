import type { NativeStackNavigationOptions } from "expo-router";
import { Platform } from "react-native";
import { colors, fontFamilies, textSizes } from "@/constants/theme";

/** Android's native header has no large title, so screens there draw their own. */
export const HAS_NATIVE_HEADER = Platform.OS === "ios";

/** From iOS 26 the system draws the header's background, and a custom one hides a large title. */
const NEEDS_BACKGROUND = Platform.OS === "ios" && parseInt(Platform.Version, 10) < 26;

export const HEADER_OPTIONS: NativeStackNavigationOptions = {
  headerShown: HAS_NATIVE_HEADER,
  headerBackButtonDisplayMode: "minimal",
  headerShadowVisible: false,
  headerTintColor: colors.foreground,
  headerTitleStyle: { fontFamily: fontFamilies.bold },
};

export const LARGE_HEADER_OPTIONS: NativeStackNavigationOptions = {
  ...HEADER_OPTIONS,
  headerLargeTitleEnabled: true,
  headerLargeTitleStyle: { fontFamily: fontFamilies.bold, fontSize: textSizes["screen-title"][0] },
  headerStyle: NEEDS_BACKGROUND && { backgroundColor: colors.screen },
};
