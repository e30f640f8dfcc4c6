import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

/** Firebase's documentation requires both to be false. */
const META_DATA_NAMES = [
  "firebase_messaging_auto_init_enabled",
  "firebase_analytics_collection_enabled",
];

/** By default Firebase registers the device with Google at launch, before any token is requested. */
const withoutFirebaseAutoInit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const name of META_DATA_NAMES) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, "false");
    }
    return modConfig;
  });

export default withoutFirebaseAutoInit;
