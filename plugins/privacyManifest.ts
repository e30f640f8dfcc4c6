import type { ExpoConfig } from "expo/config";

/**
 * The reasons declared by React Native and the Expo modules, which Apple does not always read from
 * static pods, and 1C8F.1 for the snapshot that the app shares with its widgets.
 */
const REASONS_BY_API_CATEGORY = {
  UserDefaults: ["CA92.1", "1C8F.1"],
  FileTimestamp: ["C617.1", "0A2A.1", "3B52.1"],
  DiskSpace: ["E174.1", "85F4.1"],
  SystemBootTime: ["35F9.1"],
};

/** What the server stores. `DeviceID` is the push token; `OtherDataTypes` is sex and birth year. */
const COLLECTED_DATA_TYPES = [
  "EmailAddress",
  "UserID",
  "DeviceID",
  "Health",
  "OtherUserContent",
  "PurchaseHistory",
  "OtherDataTypes",
];

export const PRIVACY_MANIFEST: NonNullable<ExpoConfig["ios"]>["privacyManifests"] = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  })),
};
