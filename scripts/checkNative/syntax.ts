import { Language, Parser, type Node } from "web-tree-sitter";
import { selectFiles, type ProjectFiles } from "./projectFiles";

async function createParser(languageName: string): Promise<Parser> {
  const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${languageName}.wasm`);
  return new Parser().setLanguage(await Language.load(grammarPath));
}

let parsers: Promise<{ swift: Parser; kotlin: Parser }> | undefined;

/** Parses a Swift or Kotlin file, chosen by the extension of `filePath`. */
export async function parseNativeFile(filePath: string, source: string): Promise<Node> {
  parsers ??= Parser.init().then(async () => ({
    swift: await createParser("swift"),
    kotlin: await createParser("kotlin"),
  }));
  const { swift, kotlin } = await parsers;
  const tree = (filePath.endsWith(".swift") ? swift : kotlin).parse(source);
  if (!tree) throw new Error(`The parser returned no tree for ${filePath}`);
  return tree.rootNode;
}

export function findNodes(root: Node, nodeType: string): Node[] {
  return root.descendantsOfType(nodeType).filter((node) => node !== null);
}

function findInnermostError(node: Node): Node {
  const child = node.children.find((candidate) => candidate?.hasError);
  return child ? findInnermostError(child) : node;
}

export async function findSyntaxFaults(files: ProjectFiles): Promise<string[]> {
  const faults: string[] = [];
  for (const [filePath, source] of selectFiles(files, /\.(swift|kt)$/)) {
    const root = await parseNativeFile(filePath, source);
    if (root.hasError) {
      faults.push(`${filePath}:${findInnermostError(root).startPosition.row + 1}: syntax error`);
    }
  }
  return faults;
}
