import ts from "typescript";
import { compareDeclarations } from "./compareDeclarations";
import type { ProjectFiles } from "./projectFiles";
import { findNodes, parseNativeFile } from "./syntax";

export const SNAPSHOT_PATHS = {
  typeScript: "domain/widgetSnapshot.ts",
  moduleSwift: "modules/widgets/ios/WidgetSnapshot.swift",
  targetSwift: "targets/widgets/WidgetSnapshot.swift",
  kotlin: "modules/widgets/android/src/main/java/app/wheypoint/widgets/WidgetSnapshot.kt",
};

const TYPE_NAMES = ["WidgetSnapshot", "WidgetFigures"];

const TYPESCRIPT_TYPES: Record<string, string> = {
  String: "string",
  Double: "number",
  Long: "number",
  Bool: "boolean",
  Boolean: "boolean",
};

/** Each field as `Type.field: type`. */
function listTypeScriptFields(source: string): string[] {
  const file = ts.createSourceFile("snapshot.ts", source, ts.ScriptTarget.Latest, true);
  return file.statements.filter(ts.isTypeAliasDeclaration).flatMap(({ name, type }) => {
    if (!TYPE_NAMES.includes(name.text) || !ts.isTypeLiteralNode(type)) return [];
    return type.members
      .filter(ts.isPropertySignature)
      .map((field) => `${name.text}.${field.getText().replace(/;$/, "")}`);
  });
}

/** Swift decodes a field by its name, and Kotlin by the JSON key in its initializer. */
function describeNativeField(declaration: string): string {
  const [, name, type = ""] = declaration.match(/(\w+): ([^\s=]+)/) ?? [];
  const jsonKey = declaration.match(/"(\w+)"/)?.[1] ?? name;
  return `${jsonKey}: ${TYPESCRIPT_TYPES[type] ?? type}`;
}

async function listNativeFields(filePath: string, source: string): Promise<string[]> {
  const root = await parseNativeFile(filePath, source);
  return findNodes(root, "class_declaration").flatMap((declaration) => {
    const typeName = declaration.text.match(/^(?:struct|class) (\w+)/)?.[1] ?? "";
    if (!TYPE_NAMES.includes(typeName)) return [];
    return findNodes(declaration, "property_declaration").map(
      (field) => `${typeName}.${describeNativeField(field.text)}`,
    );
  });
}

export async function findSnapshotFaults(files: ProjectFiles): Promise<string[]> {
  const { typeScript, moduleSwift, targetSwift, kotlin } = SNAPSHOT_PATHS;
  const expectedFields = listTypeScriptFields(files[typeScript] ?? "");
  if (expectedFields.length === 0) return [`${typeScript} declares no snapshot fields`];

  const faults: string[] = [];
  for (const filePath of [moduleSwift, kotlin]) {
    const fields = await listNativeFields(filePath, files[filePath] ?? "");
    faults.push(...compareDeclarations(filePath, expectedFields, fields));
  }
  if (files[moduleSwift] !== files[targetSwift]) {
    faults.push(`${targetSwift} differs from ${moduleSwift}`);
  }
  return faults;
}
