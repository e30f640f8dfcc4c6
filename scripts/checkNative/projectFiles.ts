import { readdirSync, readFileSync, statSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

/** File contents by POSIX path, relative to the project's root. */
export type ProjectFiles = Record<string, string>;

const TEXT_FILE =
  /\.(swift|kt|ts|json|xml|gradle|podspec|plist|entitlements|xcprivacy|pbxproj|properties)$/;

/** Gradle writes its output inside each module. */
const BUILD_OUTPUT = /\/android\/build\//;

export function readProjectFiles(rootDirectory: string, directories: string[]): ProjectFiles {
  const filePaths = directories
    .flatMap((directory) =>
      readdirSync(path.join(rootDirectory, directory), { recursive: true, encoding: "utf8" }).map(
        (entry) => path.posix.join(directory, ...entry.split(path.sep)),
      ),
    )
    .filter((filePath) => TEXT_FILE.test(filePath) && !BUILD_OUTPUT.test(filePath))
    .filter((filePath) => statSync(path.join(rootDirectory, filePath)).isFile());
  return Object.fromEntries(
    filePaths.map((filePath) => [
      filePath,
      readFileSync(path.join(rootDirectory, filePath), "utf8"),
    ]),
  );
}

export function readNativeSources(): ProjectFiles {
  return readProjectFiles(".", ["modules", "targets", "domain"]);
}

export function selectFiles(files: ProjectFiles, pathPattern: RegExp): [string, string][] {
  return Object.entries(files).filter(([filePath]) => pathPattern.test(filePath));
}

export async function withTemporaryDirectory<Result>(
  action: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), "wheypoint-native-"));
  try {
    return await action(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
