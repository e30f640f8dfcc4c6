import { NativeModules } from "react-native";
import { nativeModules } from "./nativeModules";

// jest-expo provides the ExpoGo module, which a build of the app does not have.
const overrides: Record<string, unknown> = { ...nativeModules, ExpoGo: null };

const modulesCore = jest.requireMock("expo-modules-core");
for (const loaderName of ["requireNativeModule", "requireOptionalNativeModule"]) {
  const loadDefaultMock = modulesCore[loaderName];
  modulesCore[loaderName] = (name: string) =>
    name in overrides ? overrides[name] : loadDefaultMock(name);
}

for (const dialogName of ["DatePicker", "TimePicker", "MaterialDatePicker", "MaterialTimePicker"]) {
  NativeModules[`RNC${dialogName}`] = { open: jest.fn(), dismiss: jest.fn() };
}

jest.mock("expo/devtools", () => ({ getDevToolsPluginClientAsync: async () => null }));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// FlashList draws no rows until it has measured its native views. Its own jestSetup does this too,
// but replaces FlashList with an export that version 2.0.2 lacks.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));
