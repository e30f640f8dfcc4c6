import { convertToTerm, splitWords } from "./search/terms";

export type NamedItem = { name: string; brand?: string | null };

/** The items whose name or brand contains every word of `filterText`, in any case or accents. */
export function filterByName<Item extends NamedItem>(items: Item[], filterText: string): Item[] {
  const filterWords = splitWords(filterText);
  if (filterWords.length === 0) return items;
  const spellingsByWord = filterWords.map((word) => [word, convertToTerm(word)]);
  return items.filter(({ name, brand }) => {
    const label = splitWords(`${name} ${brand ?? ""}`).join(" ");
    return spellingsByWord.every((spellings) => spellings.some((word) => label.includes(word)));
  });
}

export function sortByName<Item extends NamedItem>(items: Item[]): Item[] {
  const collator = new Intl.Collator("en", { numeric: true, sensitivity: "base" });
  return [...items].sort((left, right) => collator.compare(left.name, right.name));
}
