const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const devImports = {
  regex: "^(@/|(\\.\\.?/)+)(dev|test)/",
  message: "Shipped code must not import dev/ or test/.",
};
const serverImports = {
  regex: "^@/server/",
  message: "The app reaches the server through services/api only.",
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ["**/*.test.*"],
    rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "build/", "ios/", "android/", "test-results/"] },
  expoConfig,
  {
    rules: {
      // tsc covers these, and each one parses every imported package.
      "import/default": "off",
      "import/export": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      // Metro bundles every module that an index file exports.
      "no-restricted-imports": [
        "error",
        "date-fns",
        "@expo/vector-icons",
        "@expo-google-fonts/inter",
      ],
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  // Playwright reads a fixture's dependencies from its object pattern, which may be empty.
  {
    files: ["test/**"],
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  restrictImports(
    ["index.tsx", "{hooks,stores,db,services,constants,data,modules,plugins}/**/*.{ts,tsx}"],
    [devImports, serverImports],
  ),
  restrictImports(
    ["{services,db,stores}/**/*.{ts,tsx}"],
    [
      devImports,
      serverImports,
      {
        regex: "^(@/|(\\.\\./)+)(components|hooks)/",
        message: "Only the UI imports components/ and hooks/.",
      },
    ],
  ),
  restrictImports(
    ["{app,components}/**/*.{ts,tsx}"],
    [
      devImports,
      serverImports,
      {
        regex: "^(@/db/|axios$|expo-sqlite$)",
        allowTypeImports: true,
        message: "Screens read and write through hooks/.",
      },
    ],
  ),
  restrictImports(
    ["server/**/*.ts"],
    [
      devImports,
      { regex: "^@/(?!domain/|server/)", message: "The server shares only domain/ with the app." },
    ],
  ),
  restrictImports(
    ["domain/**/*.ts"],
    [
      {
        regex: "^(@/(?!domain/)|react|expo|@expo/|node:|axios$)",
        message: "domain/ is pure TypeScript: no React, Expo or I/O.",
      },
    ],
  ),
  {
    files: ["domain/**/*.ts"],
    rules: {
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "domain/ takes the time as an argument." },
      ],
    },
  },
  {
    files: ["{app,components,hooks,stores,db,services,domain}/**/*.{ts,tsx}"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "MemberExpression[property.name='toSorted']",
          message: "Array.prototype.toSorted is missing from some Hermes releases. Sort a copy.",
        },
        {
          selector: "BinaryExpression > Literal[value='web'], Property[key.name='web']",
          message: "Shipped code is for phones. Hand a browser substitute in from dev/.",
        },
      ],
    },
  },
]);
