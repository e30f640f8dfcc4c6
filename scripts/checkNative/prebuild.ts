import { cp, symlink } from "node:fs/promises";
import path from "node:path";
import { readProjectFiles, withTemporaryDirectory, type ProjectFiles } from "./projectFiles";
import { runExpo } from "./runExpo";

/** `app.config.ts` and everything that it imports or names. */
const PREBUILD_INPUTS = [
  "app.config.ts",
  "package.json",
  "tsconfig.json",
  "assets",
  "constants",
  "domain",
  "modules",
  "plugins",
  "services",
  "targets",
];

/** Runs prebuild on a copy of the project, so that a developer's `ios/` and `android/` are kept. */
export function generateNativeProjects(): Promise<ProjectFiles> {
  return withTemporaryDirectory(async (directory) => {
    for (const input of PREBUILD_INPUTS) {
      await cp(input, path.join(directory, input), { recursive: true });
    }
    await symlink(path.resolve("node_modules"), path.join(directory, "node_modules"), "junction");
    await runExpo(["prebuild", "--no-install"], directory);
    return readProjectFiles(directory, ["ios", "android", "modules", "targets"]);
  });
}
