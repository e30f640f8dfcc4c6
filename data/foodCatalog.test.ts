import Sqlite from "better-sqlite3";
import { describe, expect, it, vi } from "vitest";
import { FOOD_TABLE_PATH } from "@/dev/tableFoods";
import { hasWeight } from "@/domain/food";
import { deriveFoodId } from "@/domain/ids";
import { getDefaultPortion } from "@/domain/portion";
import { RECORD_KINDS } from "@/domain/sync/recordKinds";
import releasedCodes from "@/test/search/releasedCodes.json";
import { openFoodCatalog, openFoodDatabase } from "@/test/support/foodCatalog";
import { buildPortionEntry } from "@/test/support/records";
import { createFoodCatalog } from "./foodCatalog";
import { createTableFood, SELECT_RECORDS, type RecordRow } from "./tableFood";

const catalog = openFoodCatalog();

describe("every bundled food", () => {
  const foods = new Sqlite(FOOD_TABLE_PATH, { readonly: true })
    .prepare<[], RecordRow>(SELECT_RECORDS)
    .all()
    .map((row) => createTableFood(row, "US").food);

  it("can be logged in its default portion", { timeout: 120_000 }, () => {
    const invalidNames = foods.flatMap((food) => {
      const entry = buildPortionEntry(
        { date: "2026-03-02", meal: "lunch" },
        getDefaultPortion(food),
      );
      const { error } = RECORD_KINDS.entry.schema.safeParse(entry);
      return error ? `${food.name}: ${error.message}` : [];
    });
    expect(invalidNames).toEqual([]);
  });

  it("that is nearly pure fat has a default portion of at most 35 g", () => {
    const fats = foods.filter(
      (food) => hasWeight(food) && !food.brand && food.kcal100 > 800 && food.defaultPortionG > 35,
    );
    expect(fats.map(({ name }) => name)).toEqual([]);
  });
});

describe("findFood", () => {
  it.each(["ciqual", "usda"] as const)("finds every %s food of release 1.0.0", async (source) => {
    const missingCodes: string[] = [];
    for (const externalId of releasedCodes[source].split(" ")) {
      if (!(await catalog.findFood({ source, externalId }, "US"))) missingCodes.push(externalId);
    }
    expect(missingCodes).toEqual([]);
  });

  it("gives a food of release 1.0.0 its id and published figures", async () => {
    const tableFood = await catalog.findFood({ source: "ciqual", externalId: "36018" }, "US");
    expect(tableFood?.food).toMatchObject({
      id: deriveFoodId("ciqual", "36018"),
      name: "Chicken breast, grilled",
      kcal100: 141,
      protein100: 30.1,
    });
  });

  it("finds nothing for a code of another source", async () => {
    expect(await catalog.findFood({ source: "usda", externalId: "36018" }, "US")).toBeNull();
  });

  it("excludes fibre from a US food's carbohydrate", async () => {
    const tableFood = await catalog.findFood({ source: "usda", externalId: "41201010" }, "US");
    expect(tableFood?.food).toMatchObject({ carb100: 17.17, fibre100: 4.4 });
  });
});

describe("findByBarcode", () => {
  it("finds a product and gives it the barcode", async () => {
    const tableFood = await catalog.findByBarcode("0073731071601");
    expect(tableFood?.food).toMatchObject({ brand: "Mission", barcode: "0073731071601" });
  });

  it("finds nothing for an unknown barcode", async () => {
    expect(await catalog.findByBarcode("4000000000006")).toBeNull();
  });
});

describe("listProteinStaples", () => {
  it("offers nothing that needs cooking", async () => {
    const staples = await catalog.listProteinStaples("US");
    expect(staples.filter(({ food }) => /\b(raw|dry)\b/.test(food.name))).toEqual([]);
  });

  it("offers foods of every diet", async () => {
    const diets = (await catalog.listProteinStaples("GB")).map(({ diet }) => diet);
    expect(new Set(diets)).toEqual(new Set(["meat", "pescatarian", "vegetarian", "vegan"]));
  });
});

describe("the database", () => {
  it("stays closed until the first query", () => {
    const openDatabase = vi.fn();
    createFoodCatalog(openDatabase);
    expect(openDatabase).not.toHaveBeenCalled();
  });

  it("is opened again after a failure", async () => {
    const openDatabase = vi
      .fn()
      .mockRejectedValueOnce(new Error("Disk full"))
      .mockImplementation(openFoodDatabase);
    const { findFoods } = createFoodCatalog(openDatabase);
    const options = { region: "US", ownItems: [] } as const;
    await expect(findFoods("egg", options)).rejects.toThrow("Disk full");
    expect(await findFoods("egg", options)).not.toEqual([]);
  });
});
