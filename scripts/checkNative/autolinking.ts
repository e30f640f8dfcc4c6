import { execFileSync } from "node:child_process";
import { listLocalModules, type ModulePlatform } from "./localModules";
import type { ProjectFiles } from "./projectFiles";

type AutolinkingResults = Record<ModulePlatform, string>;

function resolvePlatform(platform: ModulePlatform): string {
  const args = [
    require.resolve("expo/bin/autolinking"),
    "resolve",
    "--platform",
    platform,
    "--json",
  ];
  return execFileSync(process.execPath, args, { encoding: "utf8" });
}

/** The JSON from which CocoaPods and Gradle learn which modules to link. */
export function resolveAutolinking(): AutolinkingResults {
  return { apple: resolvePlatform("apple"), android: resolvePlatform("android") };
}

/** The precompiled expo-camera library depends on ML Kit whatever `gradle.properties` says. */
function findPrecompiledCameraFaults({ android }: AutolinkingResults): string[] {
  const isBuiltFromSource =
    JSON.parse(android).configuration?.buildFromSource?.includes("expo-camera");
  return isBuiltFromSource ? [] : ["expo-camera is precompiled on android, which links ML Kit"];
}

export function findLinkingFaults(files: ProjectFiles, results: AutolinkingResults): string[] {
  const unlinkedFaults = listLocalModules(files).flatMap(({ platform, classNames }) =>
    classNames
      .filter((className) => !results[platform].includes(JSON.stringify(className)))
      .map((className) => `${className} is not linked on ${platform}`),
  );
  return [...unlinkedFaults, ...findPrecompiledCameraFaults(results)];
}
