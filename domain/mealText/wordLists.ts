/** The entries of `list`, which separates them with commas or line breaks. */
export function parseList(list: string): string[] {
  return list.trim().split(/\s*[,\n]\s*/);
}

export function parseSet(list: string): Set<string> {
  return new Set(parseList(list));
}

/** Maps each entry of each list to the key of that list. */
export function invertLists<Key extends string>(lists: Record<Key, string>): Map<string, Key> {
  const keys = Object.keys(lists) as Key[];
  return new Map(keys.flatMap((key) => parseList(lists[key]).map((entry) => [entry, key])));
}

type SequenceMatch<Value> = { value: Value; wordCount: number };
export type SequenceMatcher<Value> = (
  words: string[],
  index: number,
) => SequenceMatch<Value> | null;

/** Creates a matcher for the longest key of `entries` that `words` spell from `index` on. */
export function createSequenceMatcher<Value>(entries: Map<string, Value>): SequenceMatcher<Value> {
  const maxLengthByFirstWord = new Map<string, number>();
  for (const key of entries.keys()) {
    const [firstWord = "", ...otherWords] = key.split(" ");
    const maxLength = Math.max(maxLengthByFirstWord.get(firstWord) ?? 0, otherWords.length + 1);
    maxLengthByFirstWord.set(firstWord, maxLength);
  }

  return (words, index) => {
    const maxLength = maxLengthByFirstWord.get(words[index] ?? "") ?? 0;
    for (let wordCount = Math.min(maxLength, words.length - index); wordCount > 0; wordCount--) {
      const value = entries.get(words.slice(index, index + wordCount).join(" "));
      if (value !== undefined) return { value, wordCount };
    }
    return null;
  };
}
