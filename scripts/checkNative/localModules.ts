import { z } from "zod";
import { selectFiles, type ProjectFiles } from "./projectFiles";

const platformSchema = z.enum(["apple", "android"]);
const classListSchema = z.object({ modules: z.array(z.string()) }).optional();
const moduleConfigSchema = z.object({
  platforms: z.array(platformSchema).min(1),
  apple: classListSchema,
  android: classListSchema,
});

export type ModulePlatform = z.infer<typeof platformSchema>;

/** One platform's half of a directory in `modules/`. */
export type LocalModule = {
  directory: string;
  platform: ModulePlatform;
  nativeDirectory: string;
  /** Qualified by package on Android. */
  classNames: string[];
};

export function listLocalModules(files: ProjectFiles): LocalModule[] {
  const directories = selectFiles(files, /^modules\/[^/]+\//).map(([filePath]) =>
    filePath.split("/", 2).join("/"),
  );
  return [...new Set(directories)].flatMap((directory) => {
    const configJson = files[`${directory}/expo-module.config.json`];
    if (!configJson) throw new Error(`${directory} has no expo-module.config.json`);
    const config = moduleConfigSchema.parse(JSON.parse(configJson));
    return config.platforms.map((platform) => ({
      directory,
      platform,
      nativeDirectory: `${directory}/${platform === "apple" ? "ios" : "android"}`,
      classNames: config[platform]?.modules ?? [],
    }));
  });
}

/** Whether a Swift or Kotlin file declares `className`, which on Android includes its package. */
export function declaresClass(source: string, className: string): boolean {
  const packageName = source.match(/^package ([\w.]+)/m)?.[1];
  return [...source.matchAll(/^[a-z ]*class (\w+)/gm)].some(
    ([, name]) => (packageName ? `${packageName}.${name}` : name) === className,
  );
}
