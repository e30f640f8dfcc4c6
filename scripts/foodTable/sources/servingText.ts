import pluralize from "pluralize";
import type { Amount } from "@/domain/food";

export const GRAMS_PER_OUNCE = 28.35;

const UNITS = `bag bagel bar biscuit bottle bowl box brownie bun burger burrito can carton container
  cookie cup donut egg fillet flatbread hoagie hotcake link meatball muffin nugget package packet
  pancake pastry patty piece pita pizza pouch roll salad sandwich sausage scoop shake slice stick
  strip sub taco tbsp tender tortilla tub tube waffle wing wrap`.split(/\s+/);
const UNITS_BY_WORD = new Map([
  ...UNITS.flatMap((unit) => [unit, pluralize.plural(unit)].map((word) => [word, unit] as const)),
  ...Object.entries({ c: "cup", count: "piece", mcnuggets: "piece", pc: "piece", pkg: "package" }),
]);

/** Reads a label's or menu's serving, such as "2 level scoops" or "1/2 Cup". */
export function parseServingText(text: string): Amount | undefined {
  const [, whole = 0, numerator, denominator = 1, words = ""] =
    /^(?:about )?(?:(\d) (?=\d\/))?([\d.]+)(?:\/(\d+))? ?([a-z ]+)/.exec(text.toLowerCase()) ?? [];
  const quantity = Number(whole) + Number(numerator) / Number(denominator);
  const [firstWord = "", secondWord = ""] = words.split(" ");
  if (!(quantity > 0) || /^(oz|onz|oza|fl|g|grm|ml|in)$/.test(firstWord)) return undefined;
  const unit = UNITS_BY_WORD.get(firstWord) ?? UNITS_BY_WORD.get(secondWord);
  return unit ? { quantity: Number(quantity.toFixed(3)), unit } : undefined;
}
