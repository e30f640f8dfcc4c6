/** Joins each number to its unit with a no-break space, so that a line cannot end between them. */
export function bindUnits(text: string): string {
  return text.replace(/(\d) (g|kcal)\b/g, "$1\u00a0$2");
}
