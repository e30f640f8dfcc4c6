import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { colors } from "./constants/theme";

const APP_ID = "app.wheypoint";

const config: ExpoConfig = {
  name: "Wheypoint",
  slug: "wheypoint",
  version: "1.0.0",
  scheme: "wheypoint",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: colors.screen,
  icon: "./assets/images/icon.png",
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: colors.screen,
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      { image: "./assets/images/splash.png", imageWidth: 160, backgroundColor: colors.screen },
    ],
  ],
  extra: {
    apiUrl: process.env.API_URL,
    contactEmail: process.env.CONTACT_EMAIL,
    googleWebClientId: process.env.GOOGLE_WEB_CLIENT_ID,
  },
};

export default config;
