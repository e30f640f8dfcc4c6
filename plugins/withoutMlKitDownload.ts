import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

const REMOVAL_ATTRIBUTES = {
  "android:name": "com.google.mlkit.vision.DEPENDENCIES",
  "tools:node": "remove",
};

/** expo-camera's manifest has Google Play download ML Kit's scanner, even with scanning disabled. */
const withoutMlKitDownload: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherItems = (application["meta-data"] ?? []).filter(
      ({ $ }) => $["android:name"] !== REMOVAL_ATTRIBUTES["android:name"],
    );
    application["meta-data"] = [...otherItems, { $: REMOVAL_ATTRIBUTES }];
    return modConfig;
  });

export default withoutMlKitDownload;
