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
    // Recorded calls would keep every test's component tree in memory.
    clearMocks: true,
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
  // No worker processes: one that has rendered the whole app needs longer to exit than the 500 ms
  // that Jest allows. `npm run test:native` starts one Jest for each platform instead.
  maxWorkers: 1,
  // With an empty cache, the first test compiles every route.
  testTimeout: 300_000,
};
