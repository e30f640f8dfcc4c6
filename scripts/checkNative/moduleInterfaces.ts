import ts from "typescript";
import { compareDeclarations } from "./compareDeclarations";
import { declaresClass, listLocalModules, type LocalModule } from "./localModules";
import { selectFiles, type ProjectFiles } from "./projectFiles";
import { findNodes, parseNativeFile } from "./syntax";

/** The module's name, its functions and its view's props, as `index.ts` declares them. */
function listTypeScriptMembers(source: string): string[] {
  const file = ts.createSourceFile("index.ts", source, ts.ScriptTarget.Latest, true);
  const functions = file.statements
    .filter(ts.isClassDeclaration)
    .flatMap((declaration) => declaration.members.filter(ts.isMethodDeclaration))
    .map((method) => `function ${method.name.getText()}`);
  const props = file.statements
    .filter(ts.isInterfaceDeclaration)
    .flatMap((declaration) => declaration.members.filter(ts.isPropertySignature))
    .map((property) => `prop ${property.name.getText()}`);
  const moduleName = source.match(/requireNative(?:Module|View)(?:<\w+>)?\(\s*"(\w+)"/)?.[1];
  return [`module name ${moduleName}`, ...functions, ...props];
}

const MEMBER_KINDS: Record<string, string> = {
  Name: "module name",
  Function: "function",
  AsyncFunction: "function",
  Prop: "prop",
  Events: "prop",
};

async function listNativeMembers(sources: [string, string][]): Promise<string[]> {
  const members = new Set<string>();
  for (const [filePath, source] of sources) {
    for (const call of findNodes(await parseNativeFile(filePath, source), "call_expression")) {
      const [, callee = "", argumentList = ""] =
        call.text.match(/^(\w+)(?:<[^(]+>)?\(([^)]*)/) ?? [];
      // A view's events are props. A module's own events are not members of its class.
      const isModuleEvent = callee === "Events" && !/\bView\(/.test(source);
      if (!MEMBER_KINDS[callee] || isModuleEvent) continue;
      for (const [, name] of argumentList.matchAll(/"(\w+)"/g)) {
        members.add(`${MEMBER_KINDS[callee]} ${name}`);
      }
    }
  }
  return [...members];
}

async function findFaultsInModule(
  files: ProjectFiles,
  localModule: LocalModule,
): Promise<string[]> {
  const { directory, nativeDirectory, classNames } = localModule;
  if (classNames.length === 0)
    return [`${nativeDirectory} has no class in expo-module.config.json`];

  const sources = selectFiles(files, new RegExp(`^${nativeDirectory}/.*\\.(swift|kt)$`));
  const expectedMembers = listTypeScriptMembers(files[`${directory}/index.ts`] ?? "");
  return [
    ...classNames
      .filter((className) => !sources.some(([, source]) => declaresClass(source, className)))
      .map((className) => `${nativeDirectory} lacks class ${className}`),
    ...compareDeclarations(nativeDirectory, expectedMembers, await listNativeMembers(sources)),
  ];
}

export async function findModuleFaults(files: ProjectFiles): Promise<string[]> {
  const faults = listLocalModules(files).map((localModule) =>
    findFaultsInModule(files, localModule),
  );
  return (await Promise.all(faults)).flat();
}
