import { z } from "zod";
import type { Food } from "../food";
import { deriveFoodId } from "../ids";
import { barcodeField } from "./barcode";
import { listDoubtfulNutrients } from "./doubtfulNutrients";
import { FALLBACK_PORTION_G, type FoodDraft, type LabelNutrient } from "./foodDraft";
import { fieldsSchema, readProductFields, type Fields } from "./productFields";

export type ProductLookup =
  | { outcome: "found"; food: Food }
  | { outcome: "incomplete"; draft: FoodDraft; doubtfulNutrients: LabelNutrient[] }
  | { outcome: "notFound" };

const productReplySchema = z.union([
  z.object({ status: z.literal(0) }),
  z.object({ product: fieldsSchema }),
]);

const searchReplySchema = z.object({ products: z.array(fieldsSchema) });

function parseProduct(product: Fields, barcode: string): ProductLookup {
  const { name, brand, servingG, per100g, perServing, otherSources } = readProductFields(product);
  const doubtfulNutrients = listDoubtfulNutrients(per100g, otherSources);
  const { kcal, protein, carb, fat } = per100g;

  if (name === null || kcal === null || protein === null || doubtfulNutrients.length > 0) {
    const isPerServing = protein === null && kcal === null && perServing.protein !== null;
    const draft: FoodDraft = {
      name: name ?? "",
      brand,
      barcode,
      basis: isPerServing ? "perServing" : "per100g",
      portionG: servingG,
      servingName: null,
      ...(isPerServing ? perServing : per100g),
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
    kcal100: kcal,
    protein100: protein,
    carb100: carb,
    fat100: fat,
    defaultPortionG: servingG ?? FALLBACK_PORTION_G,
    serving: null,
  };
  return { outcome: "found", food };
}

/** Reads the body of Open Food Facts' reply for `barcode`. Throws if `reply` is not such a body. */
export function parseProductReply(reply: unknown, barcode: string): ProductLookup {
  const body = productReplySchema.parse(reply);
  return "product" in body ? parseProduct(body.product, barcode) : { outcome: "notFound" };
}

/** The loggable products in the body of a search reply. Throws if `reply` is not such a body. */
export function parseSearchReply(reply: unknown): Food[] {
  return searchReplySchema.parse(reply).products.flatMap((product) => {
    const { data: barcode } = barcodeField.safeParse(product.code);
    const lookup = barcode === undefined ? undefined : parseProduct(product, barcode);
    return lookup?.outcome === "found" ? [lookup.food] : [];
  });
}
