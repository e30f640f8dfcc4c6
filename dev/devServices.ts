import { TextInput } from "react-native";
import type { PlatformUi } from "@/hooks/usePlatformUi";
import { createFoodCatalog } from "@/data/foodCatalog";
import type { Services } from "@/services/services";
import { openExpoSqlDriver } from "@/services/sqlite/expoSqlDriver";
import { showToast } from "@/stores/toastStore";
import { DEV_API_URL } from "./devApi";
import { showBrowserAlert } from "./standIns/BrowserAlert";
import { BrowserDateTimePicker } from "./standIns/BrowserDateTimePicker";
import { browserConnectivity } from "./standIns/browserConnectivity";
import { browserFilePicker } from "./standIns/browserFilePicker";
import { browserFileSharer } from "./standIns/browserFileSharer";
import { openBrowserFoodDatabase } from "./standIns/browserFoodDatabase";
import { browserSessionStorage } from "./standIns/browserSessionStorage";
import { createDevProductClient } from "./standIns/devProductClient";
import { createStoredFlagBilling } from "./standIns/storedFlagBilling";
import { createRecordingNotifier } from "./standIns/recordingNotifier";
import { createRecordingWidgetDisplay } from "./standIns/recordingWidgetDisplay";
import { createLocalPlatformSignIn } from "./standIns/localPlatformSignIn";

async function explainBrowserSettings(): Promise<void> {
  showToast({ tone: "error", message: "In a browser, change this from the address bar." });
}

export const devServices: Services = {
  apiUrl: DEV_API_URL,
  openSqlDriver: openExpoSqlDriver,
  foodCatalog: createFoodCatalog(openBrowserFoodDatabase),
  sessionStorage: browserSessionStorage,
  connectivity: browserConnectivity,
  products: createDevProductClient(),
  billing: createStoredFlagBilling(),
  notifier: createRecordingNotifier(),
  widgetDisplay: createRecordingWidgetDisplay(),
  platformSignIn: createLocalPlatformSignIn(),
  filePicker: browserFilePicker,
  fileSharer: browserFileSharer,
  openSystemSettings: explainBrowserSettings,
};

export const browserPlatformUi: PlatformUi = {
  showAlert: showBrowserAlert,
  DateTimePicker: BrowserDateTimePicker,
  // BottomSheetTextInput calls a TextInput.State method that react-native-web lacks.
  SheetTextInput: TextInput,
};
