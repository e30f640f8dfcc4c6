import { tokenize } from "@/domain/search/terms";
import { findListedBrand, getBrandKey, splitLeadingBrand } from "../brands";
import { applyRewrites, convertCapitals, type Rewrite } from "../names";

/** The source cuts descriptions at this length, often within a word. */
const MAX_DESCRIPTION_LENGTH = 90;

const INNER_BRAND = /\b(Cheerios|Chex)\b/;

const PACK_REWRITES: Rewrite[] = [
  [/[*®™]/g, ""],
  [/\([^)]*(\)|$)/g, ""],
  [/\b\d+ ?(g|grams?)( of)? protein( per \w+)?/gi, "Protein"],
  [
    /[\d./-]*\d[ -]?(fl\.? ?oz|fluid ounces?|oz|ounces?|lbs?|pounds?|g|grams?|ml|l|liters?|quarts?|qt|pints?|gal(lons?)?|count|ct|pack|pk)\b\.?( (box|bag|cup|tub|jar|bottle|carton|loaf|can|pouch)e?s?\b)?/gi,
    "",
  ],
  [
    /\b(half gallon|(naturally (& |and )?)?(artificially )?flavou?red|with other natural flavors?|grade a+|ultra-pasteurized|pasteurized|homogenized|vitamins? a (&|and) d)\b/gi,
    "",
  ],
  [/\b((mega|giant|large|family|mid) size|bowlpak|singlepak|twin pack|each|flavou?r|\d+x)\b/gi, ""],
  [/ - /g, ", "],
  [/(\w)- /g, "$1-"],
  [/\bDrk\b/, "Drink"],
  [/(Almond|Oat|Soy|Coconut|Cashew)milk/g, "$1 Milk"],
];

/** Drops each comma-separated part that repeats earlier words, as the source does with flavours. */
function dropRepeatedParts(name: string): string {
  const seenTerms = new Set<string>();
  const parts = name.split(", ").filter((part) => {
    const terms = tokenize(part).map(({ term }) => term);
    const isNew = terms.some((term) => !seenTerms.has(term));
    terms.forEach((term) => seenTerms.add(term));
    return isNew;
  });
  return parts.join(", ");
}

function cleanName(text: string): string {
  return applyRewrites(dropRepeatedParts(applyRewrites(text, PACK_REWRITES)), []).replace(
    / (With|In|And|Of|On|The|For)(?= )/g,
    (word) => word.toLowerCase(),
  );
}

/** "Quest Hero" is Quest. A brand of one short word, such as "On", starts too many others. */
function findParentBrand(text: string): string | undefined {
  const { brand, rest } = splitLeadingBrand(text);
  return rest === "" || text.length - rest.length > 5 ? brand : undefined;
}

/**
 * A product's brand and its name without the brand, pack size or repeated flavour. `brandNames`
 * holds the source's brands by `getBrandKey`.
 */
export function convertProductName(
  row: { brand: string; description: string },
  brandNames: Map<string, string>,
): { name: string; brand?: string } {
  const isCut = row.description.length >= MAX_DESCRIPTION_LENGTH;
  const description = convertCapitals(
    isCut ? row.description.replace(/(, [^,]{0,40}| \S*)$/, "") : row.description,
  );
  const statedBrand = findParentBrand(row.brand) ?? brandNames.get(getBrandKey(row.brand));
  const leading = splitLeadingBrand(description, brandNames);
  // A flavour can precede the brand, and then the two are the name: "Honey Nut Cheerios".
  const innerBrand = INNER_BRAND.exec(description)?.[0];
  if (innerBrand) return { name: cleanName(description), brand: innerBrand };
  const maker = statedBrand ?? leading.brand;
  const text = leading.brand === maker ? leading.rest : description;
  // A maker's line can be the brand that people know: "Dannon, Oikos".
  const line = splitLeadingBrand(text);
  const isLine = line.brand && maker && findListedBrand(line.brand)?.implied.includes(maker);
  const brand = isLine ? line.brand : maker;
  const name = cleanName(isLine ? line.rest : text);
  // The source omits the name of Clif's protein line.
  return { name: brand === "Clif" ? name.replace(/Protein Bar/, "Builders $&") : name, brand };
}
