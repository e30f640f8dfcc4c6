const resolveWithoutNativeWorklets = require("react-native-worklets/jest/resolver");

/** Metro prefers a package's `react-native` entry. Worklets do not compile from its CommonJS one. */
function preferNativeEntry(packageJson) {
  const nativeEntry = packageJson["react-native"];
  return typeof nativeEntry === "string" ? { ...packageJson, main: nativeEntry } : packageJson;
}

module.exports = (request, options) =>
  resolveWithoutNativeWorklets(request, { ...options, packageFilter: preferNativeEntry });
