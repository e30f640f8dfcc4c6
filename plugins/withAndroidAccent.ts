import { AndroidConfig, withAndroidStyles, type ConfigPlugin } from "expo/config-plugins";
import { colors } from "../constants/theme";

/**
 * Tints the date and time dialogs and the text cursor. The dialogs inherit the app's dark theme;
 * the date picker's own plugin is not used, because it bases them on a light one.
 */
const withAndroidAccent: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: "colorAccent",
      value: colors.brand,
    });
    return modConfig;
  });

export default withAndroidAccent;
