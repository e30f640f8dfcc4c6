require("tsx/cjs");
const { NATIVE_COLORS } = require("../../plugins/nativeColors");

const APP_GROUPS_KEY = "com.apple.security.application-groups";

/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  type: "widget",
  name: "WheypointWidgets",
  displayName: config.name,
  bundleIdentifier: ".widgets",
  deploymentTarget: "16.4",
  colors: NATIVE_COLORS,
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
