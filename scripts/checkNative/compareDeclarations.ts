/** One fault for each declaration that only TypeScript or only the native code at `location` has. */
export function compareDeclarations(
  location: string,
  expected: string[],
  actual: string[],
): string[] {
  return [
    ...expected
      .filter((declaration) => !actual.includes(declaration))
      .map((declaration) => `${location} lacks ${declaration}`),
    ...actual
      .filter((declaration) => !expected.includes(declaration))
      .map((declaration) => `${location} has ${declaration}, which TypeScript does not declare`),
  ];
}
