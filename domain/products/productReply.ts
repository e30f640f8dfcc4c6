import { z } from "zod";
import { createPortionFields, type Food } from "../food";
import { deriveFoodId } from "../ids";
import { convertToPer100g, type NutrientKey } from "../nutrients";
import { listDoubtfulNutrients } from "../plausibility";
import { barcodeField } from "./barcode";
import { FALLBACK_PORTION_G, type FoodDraft } from "./foodDraft";
import { readProductFields } from "./productFields";
import { fieldsSchema, type Fields } from "./productNutrition";

export type ProductLookup =
  | { outcome: "found"; food: Food }
  | { outcome: "incomplete"; draft: FoodDraft; doubtfulNutrients: NutrientKey[] }
  | { outcome: "notFound" };

const productReplySchema = z.union([
  // API 2 answers an unknown code with 0, and API 3 with "failure".
  z.object({ status: z.literal([0, "failure"]) }),
  z.object({ product: fieldsSchema }),
]);

const searchReplySchema = z.union([
  z.object({ products: z.array(fieldsSchema) }).transform(({ products }) => products),
  z.object({ hits: z.array(fieldsSchema) }).transform(({ hits }) => hits),
]);

function parseProduct(product: Fields, barcode: string): ProductLookup {
  const { name, brand, servingG, isLiquid, basis, values, otherSources } =
    readProductFields(product);
  const { kcal, proteinG } = values;
  const isPer100g = basis === "per100g";
  const doubtfulNutrients = isPer100g ? listDoubtfulNutrients(values, otherSources) : [];
  const portionG = servingG ?? FALLBACK_PORTION_G;
  const volume = isLiquid ? { quantity: portionG, unit: "ml" } : undefined;

  if (
    !isPer100g ||
    name === null ||
    kcal === null ||
    proteinG === null ||
    doubtfulNutrients.length > 0
  ) {
    const draft: FoodDraft = {
      name: name ?? "",
      brand,
      barcode,
      basis,
      values,
      portionG: servingG,
      servingSize: servingG && volume ? volume : null,
    };
    return { outcome: "incomplete", draft, doubtfulNutrients };
  }

  const food: Food = {
    id: deriveFoodId("off", barcode),
    source: "off",
    externalId: barcode,
    barcode,
    name,
    brand,
    ...convertToPer100g({ ...values, kcal, proteinG }, 100),
    ...createPortionFields(portionG, volume),
  };
  return { outcome: "found", food };
}

/** Reads the body of Open Food Facts' reply for `barcode`. Throws if `reply` is not such a body. */
export function parseProductReply(reply: unknown, barcode: string): ProductLookup {
  const body = productReplySchema.parse(reply);
  return "product" in body ? parseProduct(body.product, barcode) : { outcome: "notFound" };
}

/** The loggable products in either search service's reply. Throws if `reply` is not such a body. */
export function parseSearchReply(reply: unknown): Food[] {
  return searchReplySchema.parse(reply).flatMap((product) => {
    const { data: barcode } = barcodeField.safeParse(product.code);
    const lookup = barcode === undefined ? undefined : parseProduct(product, barcode);
    return lookup?.outcome === "found" ? [lookup.food] : [];
  });
}
