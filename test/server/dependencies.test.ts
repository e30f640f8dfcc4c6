import { isBuiltin } from "node:module";
import path from "node:path";
import { build } from "esbuild";
import { expect, it } from "vitest";
import serverPackage from "@/server/package.json";

// Workspaces hoist the app's packages, so an undeclared one fails only in a server-only install.
it("declares every package that the server bundle imports", async () => {
  const { metafile } = await build({
    entryPoints: [path.join(__dirname, "../../server/main.ts")],
    bundle: true,
    packages: "external",
    platform: "node",
    metafile: true,
    write: false,
  });

  const packageNames = Object.values(metafile.outputs)
    .flatMap((output) => output.imports.map((entry) => entry.path))
    .filter((specifier) => !isBuiltin(specifier))
    .map((specifier) => specifier.split("/", specifier.startsWith("@") ? 2 : 1).join("/"));

  expect(new Set(packageNames)).toEqual(new Set(Object.keys(serverPackage.dependencies)));
});
