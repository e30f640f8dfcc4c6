import path from "node:path";
import { z } from "zod";
import { listCell, readCsv } from "./readCsv";

const BRANDS = readCsv(
  path.join(__dirname, "brands.csv"),
  z.object({
    name: z.string(),
    /** How the sources and users spell the brand. */
    spellings: listCell,
    /** Words that are true of all its items, such as the name of its maker. */
    implied: z.string(),
    /** Patterns of the items that people mean first, separated by " > ". */
    flagships: z.string().transform((cell) =>
      cell
        .split(" > ")
        .filter(Boolean)
        .map((pattern) => new RegExp(pattern, "i")),
    ),
  }),
  ";",
);

const FLAGSHIP_PRIOR = 40;
const FLAGSHIP_PRIOR_STEP = 2;

export function getBrandKey(text: string): string {
  return text.toLowerCase().replace(/\band\b|[^a-z\d]/g, "");
}

const BRANDS_BY_KEY = new Map(
  BRANDS.flatMap((brand) =>
    [brand.name, ...brand.spellings].map((text) => [getBrandKey(text), brand] as const),
  ),
);
const LISTED_NAMES = new Map([...BRANDS_BY_KEY].map(([key, { name }]) => [key, name]));

export function findListedBrand(text: string) {
  return BRANDS_BY_KEY.get(getBrandKey(text));
}

export function getBrandName(text: string): string {
  return findListedBrand(text)?.name ?? text;
}

/** Separates the longest brand name that starts `text`. `otherNames` is keyed by `getBrandKey`. */
export function splitLeadingBrand(text: string, otherNames?: Map<string, string>) {
  const words = text.split(" ");
  for (let wordCount = Math.min(words.length, 5); wordCount > 0; wordCount--) {
    const key = getBrandKey(words.slice(0, wordCount).join(" "));
    const brand = LISTED_NAMES.get(key) ?? otherNames?.get(key);
    if (brand) return { brand, rest: words.slice(wordCount).join(" ") };
  }
  return { brand: undefined, rest: text };
}

/** The prior that an item gains as one of its brand's best-known. */
export function getFlagshipPrior(brand: string, name: string): number {
  const rank = findListedBrand(brand)?.flagships.findIndex((pattern) => pattern.test(name)) ?? -1;
  return rank < 0 ? 0 : FLAGSHIP_PRIOR - rank * FLAGSHIP_PRIOR_STEP;
}
