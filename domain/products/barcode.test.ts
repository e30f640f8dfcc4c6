import { expect, test } from "vitest";
import { barcodeField, hasValidCheckDigit, listBarcodeForms } from "./barcode";

test.each([
  ["042100005264", "0042100005264"],
  ["00042100005264", "0042100005264"],
  [" 2 000000-000015 ", "2000000000015"],
  ["0000001234565", "01234565"],
  ["２００００03５", "20000035"],
  ["12000000000012", "12000000000012"],
])("%j is read as %s", (text, expected) => {
  expect(barcodeField.parse(text)).toBe(expected);
});

test.each(["", "1234567", "123456789012345", "2000000O00015"])("%j is refused", (text) => {
  expect(barcodeField.safeParse(text).error?.issues[0]?.message).toBe(
    "Enter the 8 to 14 digits under the bars",
  );
});

test.each([
  ["04252614", "0042100005264"],
  ["01234531", "0012300000451"],
  ["01234543", "0012340000053"],
  ["01234565", "0012345000065"],
])("UPC-E %s and %s are forms of each other", (upcE, ean13) => {
  expect(listBarcodeForms(upcE)).toEqual([upcE, ean13]);
  expect(listBarcodeForms(ean13)).toEqual([ean13, upcE]);
});

test.each(["20000035", "04252610", "2000000000015"])("%s has no other form", (barcode) => {
  expect(listBarcodeForms(barcode)).toEqual([barcode]);
});

test.each([
  ["2000000000015", true],
  ["04252614", true],
  ["2000000000016", false],
])("the check digit of %s is valid: %s", (barcode, expected) => {
  expect(hasValidCheckDigit(barcode)).toBe(expected);
});
