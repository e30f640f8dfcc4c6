import path from "node:path";
import { AndroidConfig, withAndroidManifest, XML, type ConfigPlugin } from "expo/config-plugins";

const RULES_NAME = "data_extraction_rules";
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];
const EXCLUDE_ALL = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };

/** From Android 12, `allowBackup: false` no longer stops a transfer to another device. */
const withoutAndroidDataTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(config, async (modConfig) => {
    const { projectRoot } = modConfig.modRequest;
    const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
    await XML.writeXMLAsync({
      path: path.join(resourceDirectory, "xml", `${RULES_NAME}.xml`),
      xml: {
        "data-extraction-rules": { "cloud-backup": EXCLUDE_ALL, "device-transfer": EXCLUDE_ALL },
      },
    });

    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
    return modConfig;
  });

export default withoutAndroidDataTransfer;
