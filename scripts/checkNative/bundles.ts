import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { withTemporaryDirectory } from "./projectFiles";
import { runExpo } from "./runExpo";

const PLATFORMS = ["ios", "android"];
const PRODUCTION_ENTRY = "/index.tsx";

/** The Hermes compiler ships no Linux binary for Arm. */
const CAN_COMPILE_BYTECODE = process.platform !== "linux" || process.arch === "x64";

/** `sourcePaths` start with a slash at the project's root, as in Expo's source maps. */
export type Bundle = { platform: string; byteCount: number; sourcePaths: string[] };

function readBundle(outputDirectory: string, platform: string): Bundle {
  const directory = path.join(outputDirectory, "_expo/static/js", platform);
  const mapName = readdirSync(directory).find((fileName) => fileName.endsWith(".map"));
  if (!mapName) throw new Error(`The ${platform} export has no source map`);
  return {
    platform,
    byteCount: statSync(path.join(directory, path.basename(mapName, ".map"))).size,
    sourcePaths: JSON.parse(readFileSync(path.join(directory, mapName), "utf8")).sources,
  };
}

export function exportBundles(): Promise<Bundle[]> {
  return withTemporaryDirectory(async (outputDirectory) => {
    await runExpo([
      "export",
      ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
      ...(CAN_COMPILE_BYTECODE ? [] : ["--no-bytecode"]),
      "--source-maps",
      "--output-dir",
      outputDirectory,
    ]);
    return PLATFORMS.map((platform) => readBundle(outputDirectory, platform));
  });
}

export function findBundleFaults({ platform, sourcePaths }: Bundle): string[] {
  if (!sourcePaths.includes(PRODUCTION_ENTRY)) {
    return [`The ${platform} bundle lacks ${PRODUCTION_ENTRY}`];
  }
  return sourcePaths
    .filter((sourcePath) => /^\/(dev|test)\//.test(sourcePath))
    .map((sourcePath) => `The ${platform} bundle contains ${sourcePath}`);
}
