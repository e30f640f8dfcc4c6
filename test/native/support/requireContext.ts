import { readdirSync } from "node:fs";
import path from "node:path";

export function createRequireContext(callerDirectory: string, relativeDirectory: string) {
  const directory = path.resolve(callerDirectory, relativeDirectory);
  const keys = readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((entry) => /\.tsx?$/.test(entry))
    .map((entry) => `./${entry}`);
  return Object.assign((key: string) => jest.requireActual(path.join(directory, key)), {
    keys: () => keys,
  });
}
