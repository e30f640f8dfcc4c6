const { randomUUID } = require("node:crypto");

// Workers inherit this, so they share one compilation of the styles.
process.env.JEST_RUN_ID = randomUUID();

/** Packages that ship ES modules or uncompiled source, which Metro compiles for a phone. */
const COMPILED_PACKAGE_PREFIXES = [
  "@expo",
  "@gorhom",
  "@react-native",
  "@shopify/flash-list",
  "expo",
  "gifted-charts-core",
  "nativewind",
  "p-limit",
  "react-freeze",
  "react-native",
  "saxen",
  "standard-navigation",
  "uuid",
  "yocto-queue",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/native"],
    resolver: "<rootDir>/test/native/support/resolver.js",
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/test/native/support/setUpNativeModules.ts",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/native/support/setUpRuntime.ts"],
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          caller: { name: "metro", bundler: "jest", platform },
          plugins: [require.resolve("./test/native/support/requireContextPlugin")],
        },
      ],
      "\\.css$": ["<rootDir>/test/native/support/cssTransformer.js", { platform }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${COMPILED_PACKAGE_PREFIXES.join("|")})`],
  };
}

/** @type {import("jest").Config} */
module.exports = {
  projects: ["ios", "android"].map(createProject),
  // One for each platform: a third would compile the same modules again.
  maxWorkers: 2,
  // A worker keeps the modules of every file that it ran. With gigabytes to free, it takes longer
  // to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: "300MB",
  // With an empty cache, the first test compiles every route.
  testTimeout: 300_000,
};
