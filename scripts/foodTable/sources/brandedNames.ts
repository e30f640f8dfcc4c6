import { extractTerms } from "@/domain/search/terms";
import { findListedBrand, getBrandKey, splitLeadingBrand } from "../brands";
import { applyRewrites, convertCapitals, type Rewrite } from "../names";

/** The source cuts descriptions at this length, often within a word. */
const MAX_DESCRIPTION_LENGTH = 90;

const MIN_PARENT_BRAND_LENGTH = 4;
const COMPANY_WORDS = /\b(Foods?|Inc|Co|Company|Brands?|Farms?|Nutrition|Bars?|Llc)\b/;
const INNER_BRAND = /\b(Cheerios|Chex)\b/;

const PACK_REWRITES: Rewrite[] = [
  [/\bBbq\b/g, "BBQ"],
  [/[*®™]/g, ""],
  [/\([^)]*(\)|$)/g, ""],
  [
    /\b((Protein|Sugars?|Fiber|Bcaas|Leucine|Carbs) [\d.]+ G|Calories \d+)(,| (?=.*Protein)| (?=Nutrition))/gi,
    "",
  ],
  [/\b(Cr)(me)\b|\b(Caf)\b/g, "$1$3e$2"],
  [/Jalapeo/, "Jalapeño"],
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
    const terms = extractTerms(part);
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

/** "Quest Hero" is Quest's line. A brand of one short word, such as "On", starts too many others. */
function splitProductLine(brandText: string): { brand: string; line: string } {
  const { brand, rest } = splitLeadingBrand(brandText.replace(/^Plant-Based /, ""));
  if (!brand || (rest !== "" && brand.length < MIN_PARENT_BRAND_LENGTH) || /^On /.test(brandText))
    return { brand: brandText, line: "" };
  return { brand, line: COMPANY_WORDS.test(rest) ? "" : rest };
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
  // A flavour can precede the brand, and then the two are the name: "Honey Nut Cheerios".
  const innerBrand = INNER_BRAND.exec(description)?.[0];
  if (innerBrand) return { name: cleanName(description), brand: innerBrand };

  const leading = splitLeadingBrand(description, brandNames);
  const brandText = brandNames.get(getBrandKey(row.brand)) ?? leading.brand;
  if (!brandText) return { name: cleanName(description) };
  const { brand: maker, line } = splitProductLine(brandText);
  const leadingLine = leading.brand ? splitProductLine(leading.brand) : undefined;
  const productText =
    leadingLine?.brand === maker ? `${leadingLine.line} ${leading.rest}`.trim() : description;
  const text = getBrandKey(productText).includes(getBrandKey(line))
    ? productText
    : `${line} ${productText}`;

  // The brand that people know can follow its maker ("Dannon, Oikos") or be stated in its place.
  const { brand: secondBrand, rest } = splitLeadingBrand(text);
  const isMadeBy = (brand = "", other = "?") => findListedBrand(brand)?.implied.includes(other);
  if (isMadeBy(secondBrand, maker)) return { name: cleanName(rest), brand: secondBrand };
  const name = cleanName(isMadeBy(maker, secondBrand) ? rest : text);
  // The source omits the name of Clif's protein line.
  return {
    name: maker === "Clif" ? name.replace("Protein Bar", "Builders $&") : name,
    brand: maker,
  };
}
