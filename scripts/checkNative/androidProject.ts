import { AndroidConfig, XML } from "expo/config-plugins";
import { declaresClass } from "./localModules";
import { selectFiles, type ProjectFiles } from "./projectFiles";

export const ANDROID_MANIFEST_PATH = "android/app/src/main/AndroidManifest.xml";
export const APP_COLORS_PATH = "android/app/src/main/res/values/colors.xml";
export const APP_STRINGS_PATH = "android/app/src/main/res/values/strings.xml";
export const GRADLE_PROPERTIES_PATH = "android/gradle.properties";

const REQUIRED_SETTINGS = [
  {
    filePath: APP_STRINGS_PATH,
    pattern: /"ExpoLocalization_supportsRTL"[^>]*>false</,
    fault: "Right-to-left locales mirror the layout",
  },
  {
    filePath: GRADLE_PROPERTIES_PATH,
    pattern: /^expo\.camera\.barcode-scanner-enabled=false$/m,
    fault: "expo-camera links ML Kit",
  },
  {
    filePath: ANDROID_MANIFEST_PATH,
    pattern: /mlkit\.vision\.DEPENDENCIES" tools:node="remove"/,
    fault: "The manifest has Google Play download ML Kit",
  },
];

const REQUIRED_RECEIVER_ACTIONS = [
  "android.appwidget.action.APPWIDGET_UPDATE",
  "android.intent.action.BOOT_COMPLETED",
  "android.intent.action.TIME_SET",
];

const EXPECTED_PERMISSIONS = [
  "CAMERA",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "POST_PROMOTED_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  "VIBRATE",
].map((name) => `android.permission.${name}`);

type Manifest = AndroidConfig.Manifest.AndroidManifest;

function findReceiverFaults(manifest: Manifest, files: ProjectFiles): string[] {
  const receivers = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).receiver ?? [];
  const actions = receivers
    .flatMap((receiver) => receiver["intent-filter"] ?? [])
    .flatMap((intentFilter) => intentFilter.action ?? [])
    .map(({ $ }) => $["android:name"]);
  const kotlinSources = selectFiles(files, /\.kt$/).map(([, source]) => source);

  return [
    ...REQUIRED_RECEIVER_ACTIONS.filter((action) => !actions.includes(action)).map(
      (action) => `No receiver handles ${action}`,
    ),
    ...receivers
      .map(({ $ }) => $["android:name"])
      .filter((className) => !kotlinSources.some((source) => declaresClass(source, className)))
      .map((className) => `No Kotlin file declares the receiver ${className}`),
  ];
}

function findPermissionFaults({ manifest }: Manifest): string[] {
  const permissions = (manifest["uses-permission"] ?? [])
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"]);
  return [
    ...EXPECTED_PERMISSIONS.filter((name) => !permissions.includes(name)).map(
      (name) => `The manifest lacks ${name}`,
    ),
    ...permissions
      .filter((name) => !EXPECTED_PERMISSIONS.includes(name))
      .map((name) => `The manifest has the needless ${name}`),
  ];
}

function findBackupFaults(manifest: Manifest): string[] {
  const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const isBackupOff = $["android:allowBackup"] === "false" && $["android:dataExtractionRules"];
  return isBackupOff ? [] : ["The manifest allows backups of the diary"];
}

function findFirebaseFaults(manifest: Manifest): string[] {
  const autoInitValue = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
    manifest,
    "firebase_messaging_auto_init_enabled",
  );
  return autoInitValue === "false" ? [] : ["The manifest lets Firebase register at launch"];
}

/** Each resource as `type/name`, whether a file, a value or a view id defines it. */
function listResources(files: ProjectFiles): string[] {
  return selectFiles(files, /^modules\/.*\/res\/.*\.xml$/).flatMap(([filePath, xml]) =>
    [
      ...filePath.matchAll(/(\w+)\/(\w+)\.xml$/g),
      ...xml.matchAll(/<(color|string|style) name="(\w+)"/g),
      ...xml.matchAll(/@\+(id)\/(\w+)/g),
    ].map(([, type, name]) => `${type}/${name}`),
  );
}

function findResourceFaults(files: ProjectFiles): string[] {
  const resources = listResources(files);
  return selectFiles(files, /^modules\/.*\.(kt|xml)$/).flatMap(([filePath, source]) =>
    [...source.matchAll(/(?:(?<![\w.])R\.|[">]@)(\w+)[./](\w+)/g)].flatMap(([, type, name]) => {
      // A module only declares its colors. The app's resources give them their values.
      const hasValue = type !== "color" || files[APP_COLORS_PATH]?.includes(`"${name}"`);
      return resources.includes(`${type}/${name}`) && hasValue
        ? []
        : [`${filePath} uses the missing resource ${type}/${name}`];
    }),
  );
}

export async function findAndroidProjectFaults(files: ProjectFiles): Promise<string[]> {
  const manifestXml = files[ANDROID_MANIFEST_PATH];
  if (!manifestXml) return [`Prebuild did not write ${ANDROID_MANIFEST_PATH}`];
  const manifest = (await XML.parseXMLAsync(manifestXml)) as Manifest;
  return [
    ...findReceiverFaults(manifest, files),
    ...findPermissionFaults(manifest),
    ...findBackupFaults(manifest),
    ...findFirebaseFaults(manifest),
    ...findResourceFaults(files),
    ...REQUIRED_SETTINGS.filter(
      ({ filePath, pattern }) => !pattern.test(files[filePath] ?? ""),
    ).map(({ fault }) => fault),
  ];
}
