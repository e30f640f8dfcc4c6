import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createEntryContent, entrySchema } from "@/domain/entry";
import {
  applyRowEdits,
  listReadyPortions,
  replaceRow,
  restoreRows,
  type RowEdits,
} from "@/domain/mealText/mealRows";
import {
  createFoodItem,
  createQuickAddItems,
  createSavedMealItem,
  listEntryContents,
} from "@/domain/mealText/ownItems";
import { createGramsPortion, getDefaultPortion } from "@/domain/portion";
import { buildFood, buildQuickEntry } from "../support/records";
import { readFirstChoice, readTerms, readText, readTypedFoods } from "./readerFixture";

describe("a typed meal", () => {
  it.each([
    [
      "3 eggs, 2 slices of toast with butter and a large latte",
      ["eggs", "toast", "butter", "large latte"],
    ],
    ["chicken, rice and broccoli", ["chicken", "rice", "broccoli"]],
    ["chicken rice broccoli", ["chicken", "rice", "broccoli"]],
    ["2 eggs and toast", ["eggs", "toast"]],
    ["10oz ribeye mashed potatoes", ["ribeye", "mashed potatoes"]],
    ["a stir-fry with 100g tofu and 80g broccoli", ["tofu", "broccoli"]],
    ["a wrap made with a tortilla and a cup of chicken", ["tortilla", "chicken"]],
    ["a bowl of cereal with 45g Cheerios and 200ml milk", ["Cheerios", "milk"]],
    ["oatmeal made with 200ml milk and a banana", ["oatmeal", "milk", "banana"]],
    ["At the pizza place I had a salad and a cola", ["salad", "cola"]],
    ["chicken qwxzy, then I had a cookie", ["chicken qwxzy", "cookie"]],
    ["big mac large fries and a diet coke", ["big mac", "large fries", "diet coke"]],
    ["I had rice, and I finished things off with a banana", ["rice", "banana"]],
    ["I had rice, made from fresh ingredients, and a banana", ["rice", "banana"]],
    ["I had rice, which really hit the spot, and a banana", ["rice", "banana"]],
    ["I had rice without any extras, and 120g of banana", ["rice", "banana"]],
    ["I had a star fruit and some Turkish delight", ["star fruit", "Turkish delight"]],
    ["85g of baked salmon made with oil", ["baked salmon", "oil"]],
    ["chipotle bowl with steak and white rice", ["chipotle steak", "chipotle white rice"]],
    ["a panini with ham and mozzarella, then an apple", ["panini", "apple"]],
    ["2 large eggs toast", ["large eggs", "toast"]],
    ["cheeseburger medium fries sprite", ["cheeseburger", "medium fries", "sprite"]],
    ["quarter pounder with cheese and a cola", ["quarter pounder with cheese", "cola"]],
    ["3 pancakes with syrup", ["pancakes", "syrup"]],
    ["1 cup egg whites with spinach", ["egg whites", "spinach"]],
    ["tofu, firm, 200g, rice", ["tofu, firm", "rice"]],
    ["fish and chips 400g, peas", ["fish and chips", "peas"]],
    ["a kind bar and a banana", ["kind bar", "banana"]],
    ["protein shake with 300ml milk", ["whey protein", "milk"]],
    ["a ham sandwich on 2 slices of rye, an apple", ["ham sandwich", "apple"]],
    [
      "At McDonald's I had a cheeseburger and fries",
      ["McDonald's cheeseburger", "McDonald's fries"],
    ],
    ["Feeling tired, I unwrapped a doughnut dusted with 5g of sugar", ["doughnut", "sugar"]],
    ["oats 80g whey 30g banana", ["oats", "whey", "banana"]],
    ["greek yogurt with blueberries and honey", ["greek yogurt", "blueberries", "honey"]],
    ["mac and cheese and a cola", ["mac and cheese", "cola"]],
    ["coffee with half and half", ["coffee", "half and half"]],
    ["ham and cheese sandwich and an apple", ["ham and cheese sandwich", "apple"]],
    ["rice 200g cooked, chicken 150g raw", ["rice, cooked", "chicken, raw"]],
    ["a sandwich made with 2 slices of bread and 50g ham", ["bread", "ham"]],
    ["After the game I inhaled pancakes and a banana", ["pancakes", "banana"]],
    ["250g Magerquark mit Haferflocken und einer Banane", ["Magerquark", "Haferflocken", "Banane"]],
  ])("%j has the foods %j", async (text, expected) => {
    expect(await readTerms(text)).toEqual(expected);
  });

  it("takes a form from words after the food, and a meal from the occasion", async () => {
    const reading = await readText(
      "For lunch I treated myself to a hearty 250 g serving of meat lasagna, along with a glass of milk that was low in fat",
    );
    expect(reading).toMatchObject({
      meal: "lunch",
      typedFoods: [
        {
          choice: {
            isExact: true,
            portion: { grams: 250, food: { name: expect.stringMatching(/lasagna/i) } },
          },
        },
        {
          choice: {
            isExact: true,
            portion: {
              unit: "glass",
              food: { name: expect.stringMatching(/milk.*(1%|low|reduced)/i) },
            },
          },
        },
      ],
    });
  });

  it("reads a pasted ingredient list into raw foods", async () => {
    const text =
      "Ingredients:\n2 lbs chicken thighs, cut into 1-inch pieces\n1½ cups long grain rice\n1 bell pepper, seeded and sliced\nServes 6";
    const typedFoods = await readTypedFoods(text, { prefersRaw: true });
    expect(typedFoods.map(({ choice }) => choice?.portion.food.name)).toEqual(
      [/thigh.*raw/i, /rice.*(dry|raw)/i, /pepper.*raw/i].map((name) =>
        expect.stringMatching(name),
      ),
    );
  });

  it("says what it left out", async () => {
    expect(await readText("a bagel with no butter or jam and a banana")).toMatchObject({
      typedFoods: [{ terms: "bagel" }, { terms: "banana" }],
      skippedTexts: ["no butter", "no jam"],
    });
  });

  it("marks a dish as only similar if it has a part that was left out", async () => {
    expect(await readFirstChoice("big mac no bun")).toMatchObject({
      isExact: false,
      unmatchedWords: ["no bun"],
    });
  });

  it.each(["qwxzy", "40p", "300 cal"])("keeps %j as a part that is not found", async (terms) => {
    expect(await readTypedFoods(`2 eggs and ${terms}`)).toMatchObject([
      {},
      { terms, choice: null },
    ]);
  });

  it("marks a part that is only similar to a food", async () => {
    expect((await readFirstChoice("chicken qwxzy and rice")).isExact).toBe(false);
  });

  it.each([
    ["egg ".repeat(251), "1,000 characters"],
    ["1 egg, ".repeat(31), "30 foods"],
  ])("is refused past a limit (%#)", async (text, limit) => {
    expect(await readText(text)).toEqual({
      kind: "limit",
      message: expect.stringContaining(limit),
    });
  });

  it("takes 30 foods", async () => {
    expect(await readTerms("1 egg, ".repeat(30))).toHaveLength(30);
  });
});

describe("the user's own items", () => {
  const oats = createGramsPortion(buildFood({ name: "Jumbo oats" }), 80);
  const shake = createSavedMealItem({
    id: randomUUID(),
    name: "Morning shake",
    portions: [oats, oats],
  });

  it("come first, in their usual amount", async () => {
    const ownItems = [createFoodItem(oats.food, 3, oats)];
    expect((await readFirstChoice("oats and a banana", { ownItems })).portion).toEqual(oats);
  });

  it("stay whole although their name has a link in it", async () => {
    const ownItems = [createFoodItem(buildFood({ name: "Chicken and rice" }))];
    expect(await readTerms("300g chicken and rice, 1 apple", { ownItems })).toEqual([
      "chicken and rice",
      "apple",
    ]);
  });

  it("include a saved meal, which logs a share of each of its items", async () => {
    const { portion } = await readFirstChoice("half a morning shake", { ownItems: [shake] });
    expect(listEntryContents(portion, shake)).toMatchObject([{ grams: 40 }, { grams: 40 }]);
  });

  it.each([
    ["Oats + Whey protein powder", "30g whey and an apple"],
    ["Eggs and toast", "2 eggs and toast"],
  ])("do not put the saved meal %j into %j", async (name, text) => {
    const ownItems = [createSavedMealItem({ id: randomUUID(), name, portions: [oats] })];
    expect(await readTypedFoods(text, { ownItems })).toEqual(await readTypedFoods(text));
  });

  it("include a named quick add, which logs as a quick add", async () => {
    const entry = buildQuickEntry("2027-01-04", { nameSnapshot: "Canteen special", kcal: 700 });
    const ownItems = createQuickAddItems([{ ...entry, id: randomUUID() }]);
    const { portion } = await readFirstChoice("canteen", { ownItems });
    const { date, meal, createdAt, ...content } = entry;
    expect(listEntryContents(portion, ownItems[0])).toEqual([content]);
  });
});

describe("an edited row", () => {
  const SETTINGS = { region: "US", foodUnit: "g" } as const;
  const sourdough = getDefaultPortion(buildFood({ name: "My sourdough" }));

  async function readRows(text: string, edits: RowEdits) {
    const pinnedTerms = Object.values(edits).map(({ terms }) => terms);
    return applyRowEdits(await readTypedFoods(text, { pinnedTerms }), edits, SETTINGS).rows;
  }

  async function editLastRow(text: string, portions: (typeof sourdough)[]) {
    return replaceRow({}, (await readRows(text, {})).at(-1)!, portions);
  }

  it("survives foods typed before and after it", async () => {
    const edits = await editLastRow("2 eggs and toast", [sourdough]);
    expect(listReadyPortions(await readRows("tea, 2 eggs and toast and jam", edits))[2]).toEqual(
      sourdough,
    );
  });

  it("does not swallow an addition typed after it", async () => {
    const edits = await editLastRow("steak and baked potato", [sourdough]);
    expect(await readRows("steak and baked potato with butter", edits)).toHaveLength(3);
  });

  it("takes an amount typed later", async () => {
    const edits = await editLastRow("2 eggs and toast", [sourdough]);
    expect(listReadyPortions(await readRows("2 eggs and toast 70g", edits))[1]).toMatchObject({
      food: sourdough.food,
      grams: 70,
    });
  });

  it("stays removed until it is put back", async () => {
    const edits = await editLastRow("2 eggs and toast", []);
    expect(await readRows("2 eggs and toast, tea", edits)).toHaveLength(2);
    expect(await readRows("2 eggs and toast, tea", restoreRows(edits))).toHaveLength(3);
  });
});

it.each(["40p 500 kcal", "1 (15 oz) can black beans, 12 fl oz milk"])(
  "reads %j alike with other spaces",
  async (text) => {
    expect(await readText(` ${text.replaceAll(" ", " \u00a0")}`)).toEqual(await readText(text));
  },
);

it("reads any text, and only into portions that an entry can hold", async () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      "egg",
      "rice",
      "milk",
      "big mac",
      "whey",
      "pizza",
      "constructor",
      "lunch",
      "no",
    ),
    fc.constantFrom(
      "x",
      "g",
      "kg",
      "mg",
      "cup",
      "pinch",
      "pint",
      "half",
      "a",
      "large",
      "dozen",
      "p",
    ),
    fc.constantFrom("and", "with", "of", "each", "/", ",", ".", "-", "½", "(", ")", "\n", "+"),
    fc.nat(9999).map(String),
    fc.nat(12).map(String),
    fc.string({ unit: "binary", maxLength: 2 }),
  );
  const texts = fc
    .array(fc.tuple(fragment, fc.constantFrom(" ", " ", "")), { maxLength: 16 })
    .map((parts) => parts.flat().join(""));
  const property = fc.asyncProperty(texts, fc.constantFrom("g", "oz"), async (text, foodUnit) => {
    for (const { choice } of await readTypedFoods(text, { foodUnit })) {
      const slot = { date: "2027-01-04", meal: "lunch", createdAt: 0 };
      expect(
        choice && entrySchema.safeParse({ ...createEntryContent(choice.portion), ...slot }).error,
      ).toBeFalsy();
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 400 });
});
