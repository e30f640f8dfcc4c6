import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it } from "vitest";
import { SCHEMA_ID_HEADER } from "@/domain/sync/protocol";
import { describeOnBothStores } from "../support/contractSuite";
import { createEntryRecord, DEVICE_B, SAMPLE_FOOD, SAMPLE_ID } from "../support/recordFixtures";
import type { TestUser } from "../support/testApi";

const QUICK_ENTRY = createEntryRecord().data;
const { name: _name, ...SNAPSHOT } = SAMPLE_FOOD;

/** What release 1.0.0 writes for `grams` of the sample food. */
function createFirstReleaseEntry(grams: number) {
  const totals = { kcal: 1.2 * grams, proteinG: grams / 8, carbG: (9 * grams) / 100, fatG: 0 };
  return {
    ...QUICK_ENTRY,
    type: "weighed",
    foodId: SAMPLE_ID,
    foodSnapshot: SNAPSHOT,
    grams,
    ...totals,
  };
}

const ENTRY_WITH_FIBRE = {
  ...createFirstReleaseEntry(100),
  foodSnapshot: { ...SNAPSHOT, fibre100: 3 },
  fibreG: 3,
  amount: { quantity: 1, unit: "pot" },
};

describeOnBothStores("mixed releases", (api) => {
  let user: TestUser;
  beforeEach(async () => {
    user = await api.signUp();
  });

  /** Stores `storedData`, and then `data` as a later write without `fieldVersions`. */
  async function overwriteRecord(kind: string, storedData: object, data: object) {
    const stored = { ...createEntryRecord(), kind, data: storedData };
    await user.push([stored]);
    const [result] = await user.push([{ ...stored, data, updatedAt: 2000, deviceId: DEVICE_B }]);
    const [record] = (await user.pull()).records;
    return { result, record, data: record?.data };
  }

  describe("a write of release 1.0.0", () => {
    it("keeps the fields that it does not know when it changes the meal", async () => {
      const edited = { ...createFirstReleaseEntry(100), meal: "dinner" };
      const { data } = await overwriteRecord(
        "entry",
        { ...ENTRY_WITH_FIBRE, note: "Later" },
        edited,
      );
      expect(data).toEqual({ ...ENTRY_WITH_FIBRE, note: "Later", meal: "dinner" });
    });

    it("is accepted, and completed under a version that its app will pull", async () => {
      const { result, record } = await overwriteRecord(
        "entry",
        { ...QUICK_ENTRY, fibreG: 3 },
        QUICK_ENTRY,
      );
      expect([result, record?.updatedAt]).toEqual([{ status: "accepted", updatedAt: 2000 }, 2001]);
    });

    it("is answered with the complete record when it is sent again", async () => {
      const record = createEntryRecord();
      await user.push([{ ...record, data: { ...QUICK_ENTRY, fibreG: 3 } }]);
      expect(await user.push([record])).toMatchObject([
        { status: "superseded", record: { data: { fibreG: 3 } } },
      ]);
    });

    it("scales the fibre and drops the logged unit when it changes the grams", async () => {
      const { data } = await overwriteRecord(
        "entry",
        ENTRY_WITH_FIBRE,
        createFirstReleaseEntry(200),
      );
      const { foodSnapshot } = ENTRY_WITH_FIBRE;
      expect(data).toEqual({ ...createFirstReleaseEntry(200), foodSnapshot, fibreG: 6 });
    });

    it("keeps a quick add's fibre when it changes the protein", async () => {
      const edited = { ...QUICK_ENTRY, proteinG: 40 };
      const { data } = await overwriteRecord("entry", { ...QUICK_ENTRY, fibreG: 3 }, edited);
      expect(data).toEqual({ ...edited, fibreG: 3 });
    });

    it("keeps a food's fibre when it changes the protein", async () => {
      const edited = { ...SAMPLE_FOOD, protein100: 20 };
      const { data } = await overwriteRecord("food", { ...SAMPLE_FOOD, fibre100: 3 }, edited);
      expect(data).toEqual({ ...edited, fibre100: 3 });
    });

    it("keeps a recipe's yield and its other items whole when it adds an item", async () => {
      const [item, addedItem] = [100, 50].map((grams) => ({
        food: { ...SAMPLE_FOOD, id: randomUUID() },
        grams,
      }));
      const wholeItem = { ...item, amount: { quantity: 1, unit: "pot" } };
      const recipe = { name: "Trifle", items: [wholeItem], servingCount: 4 };
      const { data } = await overwriteRecord("savedMeal", recipe, {
        name: "Trifle",
        items: [item, addedItem],
      });
      expect(data).toEqual({ ...recipe, items: [wholeItem, addedItem] });
    });

    it("keeps an ingredient's food whole when it changes the grams", async () => {
      const food = { ...SAMPLE_FOOD, id: randomUUID() };
      const wholeFood = { ...food, fibre100: 3, origin: "import" };
      const item = { food: wholeFood, grams: 100, amount: { quantity: 1, unit: "pot" } };
      const { data } = await overwriteRecord(
        "savedMeal",
        { name: "Trifle", items: [item], cookedGrams: 500 },
        { name: "Trifle", items: [{ food, grams: 200 }] },
      );
      expect(data).toEqual({
        name: "Trifle",
        items: [{ food: wholeFood, grams: 200 }],
        cookedGrams: 500,
      });
    });

    it("leaves a food without a weight when it changes the protein", async () => {
      const food = {
        ...SAMPLE_FOOD,
        defaultPortionG: 200,
        serving: { name: "serving", grams: 200 },
      };
      const perServing = { kcal: 240, proteinG: 25, carbG: 18, fatG: null };
      const { data } = await overwriteRecord(
        "food",
        { ...food, perServing },
        { ...food, protein100: 20 },
      );
      expect(data).toMatchObject({ perServing: { ...perServing, proteinG: 40 } });
    });

    describe("over a food whose portion is 3 cookies", () => {
      const createCookies = (grams: number) => ({
        ...SAMPLE_FOOD,
        defaultPortionG: grams,
        serving: { name: "cookie", grams },
      });
      const storedFood = {
        ...createCookies(30),
        serving: { name: "cookie", grams: 10 },
        servingSize: { quantity: 3, unit: "cookie" },
        isLabelPerServing: true,
      };

      it("keeps the count when it changes the name", async () => {
        const { data } = await overwriteRecord("food", storedFood, {
          ...createCookies(30),
          name: "Oat",
        });
        expect(data).toEqual({ ...storedFood, name: "Oat" });
      });

      it("takes a count that the write states", async () => {
        const edited = {
          ...storedFood,
          serving: { name: "cookie", grams: 15 },
          servingSize: { quantity: 2, unit: "cookie" },
        };
        expect((await overwriteRecord("food", storedFood, edited)).data).toEqual(edited);
      });

      it("drops the count when it changes the portion", async () => {
        const { data } = await overwriteRecord("food", storedFood, createCookies(50));
        expect(data).toEqual(createCookies(50));
      });
    });

    it("is stored as it is over a record with no other fields", async () => {
      const { record } = await overwriteRecord("entry", createFirstReleaseEntry(100), QUICK_ENTRY);
      expect(record).toEqual({
        ...createEntryRecord(),
        id: record?.id,
        updatedAt: 2000,
        deviceId: DEVICE_B,
      });
    });
  });

  describe("a write of a later release", () => {
    it("is stored with its unknown fields, at any depth", async () => {
      const foodSnapshot = { ...SNAPSHOT, sugar100: 4 };
      const data = { ...createFirstReleaseEntry(100), foodSnapshot, tags: [{ name: "gym" }] };
      const record = { ...createEntryRecord(), data };
      await user.push([record]);
      expect((await user.pull()).records).toEqual([record]);
    });

    it.each([
      ["too many values", { extra: Array.from({ length: 300 }, () => ({})) }],
      ["too long a text", { extra: "x".repeat(5000) }],
      ["too deep a value", { extra: JSON.parse(`${"[".repeat(12)}${"]".repeat(12)}`) }],
      ["too long a name", { ["x".repeat(65)]: 1 }],
      ["a NUL", { extra: ["a\0b"] }],
      ["an unpaired surrogate in a key", { extra: { "\ud800": 1 } }],
    ])("is rejected, not trimmed, for %s", async (_case, fields) => {
      const record = { ...createEntryRecord(), data: { ...QUICK_ENTRY, ...fields } };
      expect(await user.push([record])).toMatchObject([{ status: "rejected" }]);
    });

    it("is rejected if its unknown fields and the stored ones are too much together", async () => {
      const text = "x".repeat(3000);
      const { result } = await overwriteRecord(
        "entry",
        { ...QUICK_ENTRY, a: text },
        { ...QUICK_ENTRY, b: text },
      );
      expect(result?.status).toBe("rejected");
    });
  });

  it("names its schemas in every sync reply", async () => {
    const responses = [
      await user.request("GET", "/v1/sync/bootstrap"),
      await user.request("GET", "/v1/sync/pull"),
      await user.request("POST", "/v1/sync/push", { records: [] }),
    ];
    const schemaIds = new Set(responses.map(({ headers }) => headers[SCHEMA_ID_HEADER]));
    expect([...schemaIds]).toEqual([expect.stringMatching(/^[0-9a-f]{16}$/)]);
  });
});
