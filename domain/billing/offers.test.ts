import { expect, it } from "vitest";
import { listOffers, type StoreProduct } from "./offers";
import { PRODUCT_IDS, type Plan } from "./plans";

function buildProduct(plan: Plan, price: number, currencyCode = "EUR"): StoreProduct {
  return { id: PRODUCT_IDS[plan], displayPrice: `${price} ${currencyCode}`, price, currencyCode };
}

it("lists the plans on sale in a fixed order, and ignores other products", () => {
  const otherProduct = { ...buildProduct("monthly", 1), id: "other" };
  const products = [buildProduct("lifetime", 80), otherProduct, buildProduct("yearly", 30)];
  expect(listOffers(products, "App Store").map(({ title }) => title)).toEqual([
    "Yearly",
    "Lifetime",
  ]);
});

it("states a subscription's price, period and renewal in the store's own format", () => {
  expect(listOffers([buildProduct("yearly", 30)], "Google Play")).toMatchObject([
    {
      action: "Subscribe for 30 EUR a year",
      terms: expect.stringMatching(
        /^Renews at 30 EUR a year unless you cancel in your Google Play/,
      ),
    },
  ]);
});

it("states that the lifetime plan does not renew", () => {
  expect(listOffers([buildProduct("lifetime", 80)], "App Store")).toMatchObject([
    { action: "Buy for 80 EUR", terms: expect.stringContaining("Nothing renews") },
  ]);
});

it.each([
  [29.99, 4.99, "Save 49%"],
  [30, 5, "Save 50%"],
  [60, 5, null],
  [70, 5, null],
])("labels %d a year against %d a month as %s", (yearlyPrice, monthlyPrice, expected) => {
  const products = [buildProduct("yearly", yearlyPrice), buildProduct("monthly", monthlyPrice)];
  expect(listOffers(products, "App Store").map(({ badge }) => badge)).toEqual([expected, null]);
});

it.each([
  [29.99, "EUR", "About €2.50 a month"],
  [5000, "JPY", "About ¥417 a month"],
])("spreads %d %s over the months", (price, currencyCode, expected) => {
  const [offer] = listOffers([buildProduct("yearly", price, currencyCode)], "App Store");
  expect(offer?.detail).toBe(expected);
});
