require("tsx/cjs");
const { getConfig } = require("expo/config");
const { parseBuildSettings } = require("./services/buildSettingsSchema");

// Xcode and Gradle bundle an existing native project without running prebuild and its check.
parseBuildSettings(getConfig(__dirname).exp.extra, {
  isRelease: process.env.NODE_ENV === "production",
});

module.exports = require("./metro.base.config")(__dirname);
