import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { Alert, Switch } from "react-native";
import type { PlatformUi } from "@/hooks/usePlatformUi";
import { DeviceDateTimePicker } from "./DeviceDateTimePicker";

export const devicePlatformUi: PlatformUi = {
  showAlert: (...alertArguments) => Alert.alert(...alertArguments),
  DateTimePicker: DeviceDateTimePicker,
  // Its declared ref type is gesture-handler's wrapper, which forwards to a TextInput.
  SheetTextInput: BottomSheetTextInput as PlatformUi["SheetTextInput"],
  Switch,
};
