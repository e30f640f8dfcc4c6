import { describe, expect, test, vi } from "vitest";
import type { AccountStore } from "@/db/accountStore";
import { writeRecords } from "@/db/recordWrites";
import { listScannedProducts } from "@/db/scannedProducts";
import { fixtureProductClient } from "@/dev/standIns/fixtureProductClient";
import { PRODUCT_FIXTURES } from "@/dev/standIns/productFixtures";
import type { Food } from "@/domain/food";
import { getDefaultPortion } from "@/domain/portion";
import {
  buildFood,
  buildPortionEntry,
  createEntryChange,
  createFoodChange,
} from "@/test/support/records";
import { openTestStore } from "@/test/support/sqlite";
import { resolveBarcode } from "./resolveBarcode";

const EAN_13 = PRODUCT_FIXTURES.proteinShake.code;
const UPC_E = "04210007";

const BUNDLED_PRODUCT = buildFood({ source: "branded", barcode: EAN_13 });

async function createSources(bundledProduct?: Food) {
  const products = {
    ...fixtureProductClient,
    lookUpProduct: vi.fn(fixtureProductClient.lookUpProduct),
  };
  const foodTable = {
    findByBarcode: async (barcode: string) =>
      barcode === bundledProduct?.barcode ? { food: bundledProduct } : null,
  };
  return { store: await openTestStore(), products, foodTable, isOnline: true };
}

test("a UPC-E code finds the product filed under its expansion", async () => {
  expect(await resolveBarcode(UPC_E, await createSources())).toMatchObject({
    food: { barcode: EAN_13 },
  });
});

test("a rescan in either form makes no request and no duplicate", async () => {
  const sources = await createSources();

  for (const barcode of [EAN_13, EAN_13, UPC_E]) await resolveBarcode(barcode, sources);

  expect(sources.products.lookUpProduct).toHaveBeenCalledOnce();
  expect(await listScannedProducts(sources.store, 10)).toHaveLength(1);
});

test("the user's own food wins over an earlier scan, offline too", async () => {
  const sources = await createSources();
  const ownFood = buildFood({ barcode: UPC_E });
  await resolveBarcode(EAN_13, sources);
  await writeRecords(sources.store, [createFoodChange(ownFood)]);

  expect(await resolveBarcode(EAN_13, { ...sources, isOnline: false })).toMatchObject({
    food: ownFood,
  });
});

async function logFood(store: AccountStore, food: Food) {
  const entry = buildPortionEntry({ date: "2025-01-08", meal: "lunch" }, getDefaultPortion(food));
  await writeRecords(store, [createEntryChange(entry)]);
}

test("a product logged from a search is found by its barcode offline", async () => {
  const sources = await createSources();
  const [shake] = await sources.products.searchProducts("shake", new AbortController().signal);
  await logFood(sources.store, shake);

  expect(await resolveBarcode(UPC_E, { ...sources, isOnline: false })).toEqual({
    outcome: "found",
    food: shake,
  });
});

test("an entry of a deleted own food does not answer for its barcode", async () => {
  const sources = await createSources();
  await logFood(sources.store, buildFood({ barcode: EAN_13 }));

  expect(await resolveBarcode(EAN_13, sources)).toMatchObject({ food: { source: "off" } });
});

test("a new barcode fails offline without a request", async () => {
  const sources = await createSources();

  await expect(resolveBarcode(EAN_13, { ...sources, isOnline: false })).rejects.toThrow();
  expect(sources.products.lookUpProduct).not.toHaveBeenCalled();
});

describe("a barcode of the bundled table", () => {
  test("scans offline", async () => {
    const sources = { ...(await createSources(BUNDLED_PRODUCT)), isOnline: false };

    expect(await resolveBarcode(EAN_13, sources)).toMatchObject({ food: BUNDLED_PRODUCT });
  });

  test.each([
    ["is down", () => Promise.reject(new Error("503"))],
    ["does not know it", async () => ({ outcome: "notFound" })],
    ["has only part of it", async () => ({ outcome: "incomplete" })],
  ])("scans when the product database %s", async (_title, lookUpProduct) => {
    const sources = await createSources(BUNDLED_PRODUCT);
    sources.products.lookUpProduct.mockImplementation(lookUpProduct);

    expect(await resolveBarcode(EAN_13, sources)).toMatchObject({ food: BUNDLED_PRODUCT });
  });

  test("takes the product database's values when it has them", async () => {
    expect(await resolveBarcode(EAN_13, await createSources(BUNDLED_PRODUCT))).toMatchObject({
      food: { source: "off" },
    });
  });
});
