import { selectFiles, type ProjectFiles } from "./projectFiles";
import { SNAPSHOT_PATHS } from "./snapshotFields";

export const IOS_PATHS = {
  project: "ios/Wheypoint.xcodeproj/project.pbxproj",
  info: "ios/Wheypoint/Info.plist",
  appDelegate: "ios/Wheypoint/AppDelegate.swift",
  privacyManifest: "ios/Wheypoint/PrivacyInfo.xcprivacy",
  appEntitlements: "ios/Wheypoint/Wheypoint.entitlements",
  widgetEntitlements: "ios/.targets/WheypointWidgets/generated.entitlements",
};

const ALLOWED_USAGE_DESCRIPTIONS = ["NSCameraUsageDescription"];

function findMissingSettings(files: ProjectFiles): string[] {
  const appGroup = files[SNAPSHOT_PATHS.moduleSwift]?.match(/appGroup = "(.+)"/)?.[1];
  const appGroupEntitlement = `<key>com.apple.security.application-groups</key><array><string>${appGroup}</string>`;
  const requiredTextsByPath = {
    [IOS_PATHS.project]: [
      "WheypointWidgets.appex in Embed Foundation Extensions",
      "INFOPLIST_FILE = ../targets/widgets/Info.plist",
      `CODE_SIGN_ENTITLEMENTS = ${IOS_PATHS.widgetEntitlements.replace("ios/", "")}`,
      "PrivacyInfo.xcprivacy in Resources",
    ],
    [IOS_PATHS.info]: [
      "<key>NSSupportsLiveActivities</key><true/>",
      "<key>UIApplicationSceneManifest</key>",
      "<key>UISceneDelegateClassName</key>",
      "<key>ExpoLocalization_supportsRTL</key><false/>",
      ...ALLOWED_USAGE_DESCRIPTIONS,
    ],
    [IOS_PATHS.appDelegate]: ["ExpoReactNativeFactoryProvider"],
    [IOS_PATHS.privacyManifest]: ["1C8F.1", "<key>NSPrivacyTracking</key><false/>"],
    [IOS_PATHS.appEntitlements]: [
      appGroupEntitlement,
      "aps-environment",
      "com.apple.developer.applesignin",
    ],
    [IOS_PATHS.widgetEntitlements]: [appGroupEntitlement],
  };

  return Object.entries(requiredTextsByPath).flatMap(([filePath, requiredTexts]) => {
    const content = (files[filePath] ?? "").replace(/>\s+</g, "><");
    return requiredTexts
      .filter((text) => !content.includes(text))
      .map((text) => `${filePath} lacks ${text}`);
  });
}

function findNeedlessPermissions(files: ProjectFiles): string[] {
  const usageKeys: string[] = files[IOS_PATHS.info]?.match(/NS\w+UsageDescription/g) ?? [];
  return usageKeys
    .filter((key) => !ALLOWED_USAGE_DESCRIPTIONS.includes(key))
    .map((key) => `${IOS_PATHS.info} has the needless ${key}`);
}

/** SwiftUI compiles a reference to a missing color set, and draws nothing for it. */
function findMissingColorSets(files: ProjectFiles): string[] {
  return selectFiles(files, /^targets\/.*\.swift$/).flatMap(([filePath, source]) =>
    [...source.matchAll(/\bColor\("(\w+)"\)/g)]
      .filter(
        ([, name]) => !files[`targets/widgets/Assets.xcassets/${name}.colorset/Contents.json`],
      )
      .map(([, name]) => `${filePath} uses the missing color set ${name}`),
  );
}

export function findIosProjectFaults(files: ProjectFiles): string[] {
  return [findMissingSettings, findNeedlessPermissions, findMissingColorSets].flatMap(
    (findFaults) => findFaults(files),
  );
}
