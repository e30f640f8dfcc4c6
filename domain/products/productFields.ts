import { decode as decodeHtmlEntities } from "html-entities";
import { isInRange } from "../numbers";
import { capitalize, MAX_NAME_LENGTH, nameSchema } from "../text";
import { readNumber, readProductNutrition, type Fields } from "./productNutrition";

const SERVING_RANGE_G = { min: 1, max: 750 };

/** In order of preference. `xx` is the service's code for a name that has no language. */
const NAME_LANGUAGES = "en xx fr de es it nl pt pl cs sk sv da nb fi hu ro el tr ru ar ja zh";
const NAME_FIELDS = [
  "product_name",
  ...NAME_LANGUAGES.split(" ").map((language) => `product_name_${language}`),
  "generic_name",
];

/** The fields to request from Open Food Facts. */
export const PRODUCT_FIELDS = [
  "code",
  ...NAME_FIELDS,
  "brands",
  "nutriments",
  "nutrition",
  "no_nutrition_data",
  "serving_quantity",
  "serving_quantity_unit",
  "product_quantity_unit",
];

function readText(value: unknown): string | null {
  if (typeof value !== "string") return null;
  const text = decodeHtmlEntities(value, { scope: "strict" }).trim().slice(0, MAX_NAME_LENGTH);
  return nameSchema.safeParse(text).data ?? null;
}

/** The search service lists brands as tags, such as "xx:orchard-lane". */
function readBrand(brands: unknown): string | null {
  if (!Array.isArray(brands)) return readText(readText(brands)?.split(",")[0]);
  const brand = readText(brands[0])?.replace(/^[a-z]{2}:/, "") ?? "";
  const isTag = brand === brand.toLowerCase();
  return readText(isTag ? brand.split("-").map(capitalize).join(" ") : brand);
}

/** Reads a product record, in which any field may be missing or of an unexpected type. */
export function readProductFields(product: Fields) {
  const servingG = readNumber(product.serving_quantity) ?? 0;
  return {
    name: NAME_FIELDS.map((field) => readText(product[field])).find(Boolean) ?? null,
    brand: readBrand(product.brands),
    servingG: isInRange(servingG, SERVING_RANGE_G) ? servingG : null,
    isLiquid: (product.serving_quantity_unit ?? product.product_quantity_unit) === "ml",
    ...readProductNutrition(product),
  };
}
