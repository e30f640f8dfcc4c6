import { z } from "zod";

const SHORT_CODE_LENGTH = 8;
const EAN_13_LENGTH = 13;
const BARCODE_MESSAGE = "Enter the 8 to 14 digits under the bars";

export const CHECK_DIGIT_MESSAGE = "This barcode seems to have a typo. Compare it with the pack.";

/** Pads `digits` as Open Food Facts does, so that a UPC-A code equals its EAN-13 form. */
export function normalizeBarcode(digits: string): string {
  const significantDigits = digits.replace(/^0+/, "");
  const length = significantDigits.length > SHORT_CODE_LENGTH ? EAN_13_LENGTH : SHORT_CODE_LENGTH;
  return significantDigits.padStart(length, "0");
}

/** Text in, normalised barcode out. Blank text gives `null`. */
export const optionalBarcodeField = z
  .string()
  .overwrite((text) => text.normalize("NFKC").replace(/[\s-]/g, ""))
  .regex(/^(\d{8,14})?$/, BARCODE_MESSAGE)
  .transform((digits) => (digits ? normalizeBarcode(digits) : null));

export const barcodeField = optionalBarcodeField.pipe(z.string(BARCODE_MESSAGE));

function hasGtinChecksum(digits: string): boolean {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/** GS1's four zero-suppression rules, from UPC-E to EAN-13 and back. The first match applies. */
const UPC_E_CONVERSIONS: [RegExp, string][] = [
  [/^([01]\d\d)(\d{3})([012])(\d)$/, "0 $1 $3 0000 $2 $4"],
  [/^([01]\d{3})(\d\d)3(\d)$/, "0 $1 00000 $2 $3"],
  [/^([01]\d{4})(\d)4(\d)$/, "0 $1 00000 $2 $3"],
  [/^([01]\d{5})([5-9]\d)$/, "0 $1 0000 $2"],
  [/^0([01]\d\d)([012])0000(\d{3})(\d)$/, "$1 $3 $2 $4"],
  [/^0([01]\d{3})00000(\d\d)(\d)$/, "$1 $2 3 $3"],
  [/^0([01]\d{4})00000(\d)(\d)$/, "$1 $2 4 $3"],
  [/^0([01]\d{5})0000([5-9]\d)$/, "$1 $2"],
];

/** `barcode`, then its expanded or zero-suppressed form if it can be written as UPC-E. */
export function listBarcodeForms(barcode: string): string[] {
  const conversion = UPC_E_CONVERSIONS.find(([pattern]) => pattern.test(barcode));
  if (!conversion) return [barcode];
  const otherForm = barcode.replace(...conversion).replaceAll(" ", "");
  // A UPC-E code carries the check digit of its expansion, which tells most EAN-8 codes apart.
  const expandedForm = barcode.length === EAN_13_LENGTH ? barcode : otherForm;
  return hasGtinChecksum(expandedForm) ? [barcode, otherForm] : [barcode];
}

export function hasValidCheckDigit(barcode: string): boolean {
  return listBarcodeForms(barcode).some(hasGtinChecksum);
}

export function findFoodByBarcode<Item extends { barcode: string | null }>(
  foods: Item[],
  barcode: string,
): Item | undefined {
  const barcodeForms = listBarcodeForms(barcode);
  return foods.find((food) => food.barcode !== null && barcodeForms.includes(food.barcode));
}
