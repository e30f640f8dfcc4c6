const { execFileSync } = require("node:child_process");
const { randomUUID } = require("node:crypto");
const { cssToReactNativeRuntime } = require("react-native-css-interop/css-to-rn");

// The output depends on the class names in every source file, so it is cached for one run only.
const RUN_ID = randomUUID();

/** Compiles `global.css` as NativeWind does in Metro, so that class names resolve to styles. */
module.exports = {
  getCacheKey: (_source, _path, { transformerConfig }) => `${RUN_ID}-${transformerConfig.platform}`,
  process(_source, cssPath, { transformerConfig }) {
    const css = execFileSync("npx", ["tailwindcss", "--input", cssPath], {
      env: { ...process.env, NATIVEWIND_OS: transformerConfig.platform },
      stdio: "pipe",
    });
    const styles = cssToReactNativeRuntime(css, {
      inlineRem: 16,
      ignorePropertyWarningRegex: ["^--tw-"],
    });
    return {
      code: `require("nativewind").StyleSheet.registerCompiled(${JSON.stringify(styles)});`,
    };
  },
};
