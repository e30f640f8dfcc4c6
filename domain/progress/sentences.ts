/** Joins each number to its unit with a no-break space, so that a line cannot end between them. */
export function bindUnits(text: string): string {
  return text.replace(/(\d) (g|kcal|kg|lb|st)\b/g, "$1\u00a0$2");
}

export function joinSentences(sentences: (string | null)[]): string {
  return sentences.filter((sentence) => sentence !== null).join(" ");
}
