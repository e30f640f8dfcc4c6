import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { colors } from "./constants/theme";
import { URL_SCHEME } from "./domain/deepLinks";
import { BLOCKED_PERMISSIONS } from "./plugins/blockedPermissions";
import { PRIVACY_MANIFEST } from "./plugins/privacyManifest";

const APP_ID = "app.wheypoint";
const BUILD_NUMBER = 1;

const config: ExpoConfig = {
  name: "Wheypoint",
  slug: "wheypoint",
  version: "1.1.1",
  scheme: URL_SCHEME,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: colors.screen,
  primaryColor: colors.brand,
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    usesAppleSignIn: true,
    entitlements: { "com.apple.security.application-groups": [`group.${APP_ID}`] },
    infoPlist: { NSSupportsLiveActivities: true },
    config: { usesNonExemptEncryption: false },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    allowBackup: false,
    permissions: [
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.POST_PROMOTED_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
    ],
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: colors.screen,
    },
  },
  experiments: { typedRoutes: true },
  plugins: [
    // Built with Xcode 27, an app without the UIScene life cycle crashes at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      { image: "./assets/images/splash.png", imageWidth: 160, backgroundColor: colors.screen },
    ],
    [
      "expo-camera",
      {
        cameraPermission: "Wheypoint uses the camera to scan barcodes. No pictures are saved.",
        microphonePermission: false,
        recordAudioAndroid: false,
        // With `buildFromSource` in package.json, this leaves out ML Kit. iOS still reads EAN and UPC.
        barcodeScannerEnabled: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/images/notification-icon.png", color: colors.brand }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    "expo-apple-authentication",
    // The app is in English, which an Arabic or Hebrew phone would otherwise mirror.
    ["expo-localization", { supportsRTL: false }],
    "expo-sqlite",
    "@bacons/apple-targets",
    "./plugins/withAndroidAccent.ts",
    "./plugins/withAndroidWidgets.ts",
    "./plugins/withBuildSettingsCheck.ts",
    "./plugins/withoutAndroidDataTransfer.ts",
    "./plugins/withoutFirebaseAutoInit.ts",
    "./plugins/withoutMlKitDownload.ts",
  ],
  extra: {
    apiUrl: process.env.API_URL,
    contactEmail: process.env.CONTACT_EMAIL,
    googleWebClientId: process.env.GOOGLE_WEB_CLIENT_ID,
  },
};

export default config;
