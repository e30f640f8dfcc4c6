import { beforeAll, describe, expect, test } from "vitest";
import {
  ANDROID_MANIFEST_PATH,
  APP_COLORS_PATH,
  APP_STRINGS_PATH,
  GRADLE_PROPERTIES_PATH,
  findAndroidProjectFaults,
} from "./androidProject";
import { findLinkingFaults, resolveAutolinking } from "./autolinking";
import { findBundleFaults } from "./bundles";
import { findIosProjectFaults, IOS_PATHS } from "./iosProject";
import { findModuleFaults } from "./moduleInterfaces";
import { generateNativeProjects } from "./prebuild";
import { readNativeSources, type ProjectFiles } from "./projectFiles";
import { findSnapshotFaults, SNAPSHOT_PATHS } from "./snapshotFields";
import { findSyntaxFaults } from "./syntax";

const MODULE_INDEX = "modules/widgets/index.ts";
const MODULE_CONFIG = "modules/widgets/expo-module.config.json";
const SWIFT_MODULE = "modules/widgets/ios/WidgetsModule.swift";
const KOTLIN_MODULE =
  "modules/widgets/android/src/main/java/app/wheypoint/widgets/WidgetsModule.kt";
const SCANNER_INDEX = "modules/barcode-scanner/index.ts";
const WIDGET_LAYOUT = "modules/widgets/android/src/main/res/layout/widget_rings.xml";

const sources = readNativeSources();

type Defect = [
  title: string,
  filePath: string,
  original: string | RegExp,
  replacement: string,
  expectedFault: string,
];

/** One test for each defect: it is applied to the real files, and `findFaults` must report it. */
function testDefects(
  findFaults: (files: ProjectFiles) => string[] | Promise<string[]>,
  getFiles: () => ProjectFiles,
  defects: Defect[],
): void {
  test("accepts the project as it is", async () => {
    expect(await findFaults(getFiles())).toEqual([]);
  });

  test.each(defects)(
    "reports %s",
    async (_title, filePath, original, replacement, expectedFault) => {
      const files = getFiles();
      const brokenFiles = { ...files, [filePath]: files[filePath]!.replace(original, replacement) };
      expect(await findFaults(brokenFiles)).toContainEqual(expect.stringContaining(expectedFault));
    },
  );
}

describe("syntax", () => {
  testDefects(findSyntaxFaults, () => sources, [
    ["a missing brace in Swift", SWIFT_MODULE, /}\s*$/, "", SWIFT_MODULE],
    ["a missing brace in Kotlin", KOTLIN_MODULE, /}\s*$/, "", KOTLIN_MODULE],
    [
      "an unclosed call in a widget",
      "targets/widgets/Rings.swift",
      "(-90))",
      "(-90)",
      "Rings.swift",
    ],
  ]);
});

describe("snapshot fields", () => {
  const { typeScript, moduleSwift, targetSwift, kotlin } = SNAPSHOT_PATHS;
  testDefects(findSnapshotFaults, () => sources, [
    ["a field renamed in TypeScript", typeScript, "linkUrl:", "url:", "lacks WidgetSnapshot.url"],
    ["a field missing in Swift", moduleSwift, "let kcalText: String", "", "WidgetFigures.kcalText"],
    ["another type in Swift", moduleSwift, "kcalShare: Double", "kcalShare: Int", "kcalShare: Int"],
    ["a misspelled JSON key in Kotlin", kotlin, '"isGoalMet"', '"goalMet"', "goalMet"],
    ["Swift copies that differ", targetSwift, "startDate", "startedAt", "differs from"],
  ]);
});

describe("module interfaces", () => {
  testDefects(findModuleFaults, () => sources, [
    ["a function renamed in Swift", SWIFT_MODULE, "clearWidgets", "clear", "lacks function"],
    ["a function renamed in Kotlin", KOTLIN_MODULE, "clearWidgets", "clear", "lacks function"],
    ["a function missing in TypeScript", MODULE_INDEX, /clearWidgets.*/, "", "has function"],
    ["another module name", SWIFT_MODULE, '"Widgets"', '"Rings"', "lacks module name Widgets"],
    ["a commented-out name", KOTLIN_MODULE, "Name(", "// Name(", "lacks module name Widgets"],
    ["a renamed view prop", SCANNER_INDEX, "isTorchOn", "torch", "lacks prop torch"],
    ["a renamed view event", SCANNER_INDEX, "onDecode", "onScan", "lacks prop onScan"],
    ["a class in another package", MODULE_CONFIG, ".widgets.", ".widget.", "lacks class"],
  ]);
});

describe("linking", () => {
  const results = resolveAutolinking();
  testDefects(
    (files) => findLinkingFaults(files, results),
    () => sources,
    [["an unlinked class", MODULE_CONFIG, '"WidgetsModule"', '"Other"', "not linked on apple"]],
  );

  test("reports a precompiled expo-camera", () => {
    const android = results.android.replace("buildFromSource", "unused");
    expect(findLinkingFaults(sources, { ...results, android })).toEqual([
      expect.stringContaining("ML Kit"),
    ]);
  });
});

describe("prebuild", () => {
  let projects: ProjectFiles;
  beforeAll(async () => {
    projects = await generateNativeProjects();
  });

  describe("iOS", () => {
    const { project, info, appEntitlements, widgetEntitlements } = IOS_PATHS;
    testDefects(findIosProjectFaults, () => projects, [
      ["a missing widget target", project, /WheypointWidgets/g, "", "WheypointWidgets.appex"],
      [
        "a widget in another App Group",
        widgetEntitlements,
        "group.app",
        "group.x",
        "application-groups",
      ],
      ["a missing scene manifest", info, "UIApplicationSceneManifest", "", "SceneManifest"],
      ["a missing entitlement", appEntitlements, "applesignin", "", "applesignin"],
      [
        "disabled Live Activities",
        info,
        /(LiveActivities<\/key>\s*)<true/,
        "$1<false",
        "LiveActivities",
      ],
      ["a needless permission", info, "NSCamera", "NSMicrophone", "needless NSMicrophone"],
      [
        "an unknown color",
        "targets/widgets/Palette.swift",
        "theme_card",
        "stone",
        "color set stone",
      ],
    ]);
  });

  describe("Android", () => {
    const manifest = ANDROID_MANIFEST_PATH;
    testDefects(findAndroidProjectFaults, () => projects, [
      ["a missing receiver", manifest, /<receiver.*?<\/receiver>/s, "", "APPWIDGET_UPDATE"],
      ["a receiver without a class", manifest, "MidnightReceiver", "Alarm", "widgets.Alarm"],
      ["a needless permission", manifest, 'AUDIO" tools:node="remove"', 'AUDIO"', "RECORD_AUDIO"],
      ["a missing permission", manifest, /<uses-permission.*CAMERA.*/, "", "CAMERA"],
      ["enabled backups", manifest, 'allowBackup="false"', 'allowBackup="true"', "backups"],
      ["ML Kit", GRADLE_PROPERTIES_PATH, "scanner-enabled=false", "scanner-enabled=true", "ML Kit"],
      ["a download of ML Kit", manifest, /<meta-data.*mlkit.*/, "", "download ML Kit"],
      ["a mirrored layout", APP_STRINGS_PATH, "supportsRTL", "unused", "mirror"],
      ["Firebase auto-init", manifest, /<meta-data.*auto_init.*/, "", "Firebase"],
      ["an unknown view id", WIDGET_LAYOUT, "widget_kcal_text", "kcal", "id/widget_kcal_text"],
      ["a color without a value", APP_COLORS_PATH, "theme_card", "card", "color/theme_card"],
    ]);
  });
});

describe("bundles", () => {
  function findFaults(sourcePaths: string[]): string[] {
    return findBundleFaults({ platform: "ios", byteCount: 1, sourcePaths });
  }

  test.each(["/dev/testLogins.ts", "/test/support/records.ts"])("reports %s", (sourcePath) => {
    expect(findFaults(["/index.tsx", sourcePath])).toEqual([
      `The ios bundle contains ${sourcePath}`,
    ]);
  });

  test("accepts a dependency's own dev directory", () => {
    expect(findFaults(["/index.tsx", "/node_modules/library/dev/index.js"])).toEqual([]);
  });

  test("reports a bundle without the production entry", () => {
    expect(findFaults(["/project/dev/index.tsx"])).toEqual(["The ios bundle lacks /index.tsx"]);
  });
});
