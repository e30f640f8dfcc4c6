import { expect, test, vi } from "vitest";
import { writeRecords } from "@/db/recordWrites";
import { listScannedProducts } from "@/db/scannedProducts";
import { fixtureProductClient } from "@/dev/standIns/fixtureProductClient";
import { PRODUCT_FIXTURES } from "@/dev/standIns/productFixtures";
import { buildFood, createFoodChange } from "@/test/support/records";
import { openTestStore } from "@/test/support/sqlite";
import { resolveBarcode } from "./resolveBarcode";

const EAN_13 = PRODUCT_FIXTURES.proteinShake.code;
const UPC_E = "04210007";

async function createSources() {
  const products = {
    ...fixtureProductClient,
    lookUpProduct: vi.fn(fixtureProductClient.lookUpProduct),
  };
  return { store: await openTestStore(), products, isOnline: true };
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

test("a new barcode fails offline without a request", async () => {
  const sources = await createSources();

  await expect(resolveBarcode(EAN_13, { ...sources, isOnline: false })).rejects.toThrow();
  expect(sources.products.lookUpProduct).not.toHaveBeenCalled();
});
