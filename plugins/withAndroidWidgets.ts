import {
  AndroidConfig,
  withAndroidColors,
  withAndroidManifest,
  withPlugins,
  type ConfigPlugin,
} from "expo/config-plugins";
import { NATIVE_COLORS } from "./nativeColors";

function createIntentFilter(actionNames: string[]) {
  return [{ action: actionNames.map((name) => ({ $: { "android:name": name } })) }];
}

const WIDGET_RECEIVER = {
  $: {
    "android:name": "app.wheypoint.glance.ProteinWidgetProvider",
    "android:exported": "false",
    "android:label": "@string/widget_label",
  } as const,
  "intent-filter": createIntentFilter(["android.appwidget.action.APPWIDGET_UPDATE"]),
  "meta-data": [
    {
      $: {
        "android:name": "android.appwidget.provider",
        "android:resource": "@xml/widget_info",
      },
    },
  ],
};

const MIDNIGHT_RECEIVER = {
  $: {
    "android:name": "app.wheypoint.widgets.MidnightReceiver",
    "android:exported": "false",
  } as const,
  "intent-filter": createIntentFilter([
    "android.intent.action.BOOT_COMPLETED",
    "android.intent.action.MY_PACKAGE_REPLACED",
    "android.intent.action.TIME_SET",
  ]),
};

const DISMISSAL_RECEIVER = {
  $: {
    "android:name": "app.wheypoint.widgets.DismissalReceiver",
    "android:exported": "false",
  } as const,
};

const RECEIVERS = [WIDGET_RECEIVER, MIDNIGHT_RECEIVER, DISMISSAL_RECEIVER];

const withReceivers: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherReceivers = (application.receiver ?? []).filter(({ $ }) =>
      RECEIVERS.every((receiver) => receiver.$["android:name"] !== $["android:name"]),
    );
    application.receiver = [...otherReceivers, ...RECEIVERS];
    return modConfig;
  });

const withThemeColors: ConfigPlugin = (config) =>
  withAndroidColors(config, (modConfig) => {
    for (const [name, value] of Object.entries(NATIVE_COLORS)) {
      AndroidConfig.Colors.assignColorValue(modConfig.modResults, { name, value });
    }
    return modConfig;
  });

/** Registers the receivers of `modules/widgets` and supplies the colors that it draws with. */
const withAndroidWidgets: ConfigPlugin = (config) =>
  withPlugins(config, [withReceivers, withThemeColors]);

export default withAndroidWidgets;
