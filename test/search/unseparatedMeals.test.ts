import { describe, expect, it } from "vitest";
import { readTerms, readText, readTypedFoods } from "./readerFixture";

async function readGramsByTerms(text: string) {
  const typedFoods = await readTypedFoods(text);
  return Object.fromEntries(typedFoods.map(({ terms, choice }) => [terms, choice?.portion.grams]));
}

describe("foods with nothing between them", () => {
  it.each([
    ["greek yogurt 200g honey blueberries", ["greek yogurt", "honey", "blueberries"]],
    ["tuna mayo jacket potato", ["tuna mayo", "jacket potato"]],
    ["bagel peanut butter", ["bagel", "peanut butter"]],
    ["cottage cheese pineapple", ["cottage cheese", "pineapple"]],
    ["steak potato butter", ["steak", "potato", "butter"]],
    ["chicken wrap crisps", ["chicken wrap", "crisps"]],
    ["protein bar apple string cheese", ["protein bar", "apple", "string cheese"]],
    ["chobani 0% granola strawberries", ["chobani 0%", "granola", "strawberries"]],
    ["oatmeal 1 banana 1 cup oat milk", ["oatmeal", "banana", "oat milk"]],
    ["chiken rice brocoli", ["chiken", "rice", "brocoli"]],
  ])("are separated in %j", async (text, expected) => {
    expect(await readTerms(text)).toEqual(expected);
  });

  it.each(["oats milk whey", "eggs bagel", "eggs bacon", "raspberries granola"])(
    "are separated after the plural in %j",
    async (text) => {
      expect(await readTerms(text)).toEqual(text.split(" "));
    },
  );

  it.each(["tuna crackers", "cereal milk", "yogurt granola", "burger fries", "toast butter"])(
    "are not another food that has the words %j",
    async (text) => {
      expect(await readTerms(text)).toEqual(text.split(" "));
    },
  );

  it.each([
    "turkey chorizo",
    "goats cheese",
    "water melon",
    "walkers crisps",
    "bran flakes cereal",
    "minced onions",
    "reduced fat turkey sausage",
    "gold standard vanilla",
    "eggs omelette",
    "brussels sprouts",
  ])("are not found in the one name %j", async (text) => {
    expect(await readTerms(text)).toEqual([text]);
  });
});

describe("an amount between two foods", () => {
  it.each([
    ["milk 300ml whey", { milk: 300, whey: 30 }],
    ["whey 2 scoops milk", { whey: 60, milk: 244 }],
    ["chicken 1 cup rice", { chicken: 120, rice: 158 }],
    ["banana 40g whey", { banana: 126, whey: 40 }],
    ["oats 120g banana", { oats: 120, banana: 126 }],
    ["chicken 200 rice", { chicken: 200, rice: 180 }],
    ["egg x4 smoked salmon 60g bagel", { egg: 200, "smoked salmon": 60, bagel: 105 }],
    ["greek yogurt 1 cup whey half scoop walnuts", { "greek yogurt": 245, whey: 15 }],
  ])("goes to the food that it fits in %j", async (text, expected) => {
    expect(await readGramsByTerms(text)).toMatchObject(expected);
  });

  it.each([
    ["salmon 6oz quinoa 1 cup green beans", "quinoa"],
    ["6oz salmon quinoa 1 cup green beans", "green beans"],
  ])("that fits both stands where the earlier one does in %j", async (text, expectedTerms) => {
    const typedFoods = await readTypedFoods(text);
    expect(typedFoods.find(({ amount }) => amount?.unit === "cup")?.terms).toBe(expectedTerms);
  });

  it("is questioned if it is the only weight and meat follows it", async () => {
    const [rice] = await readTypedFoods("rice 6 oz chicken");
    expect(rice?.choice?.amountError).toBe("“6 oz” could be for rice or chicken. Add a comma");
  });

  it("that fits both is questioned if it is the first", async () => {
    const [, pineapple] = await readTypedFoods("cottage cheese 1 cup pineapple");
    expect(pineapple?.choice?.amountError).toBe(
      "“1 cup” could be for cottage cheese or pineapple. Add a comma",
    );
  });
});

it.each([
  ["protein shake 2 scoops whey 300ml milk", "protein shake", { whey: 60, milk: 300 }],
  [
    "overnight oats 60g oats 150g greek yogurt",
    "overnight oats",
    { oats: 60, "greek yogurt": 150 },
  ],
  ["rührei aus 4 eiern", "rührei", { eiern: 200 }],
])("%j counts the ingredients and not their heading", async (text, heading, expected) => {
  expect(await readGramsByTerms(text)).toEqual(expected);
  expect(await readText(text)).toMatchObject({ skippedTexts: [heading] });
});

describe("a count of pieces after a food", () => {
  it.each([
    ["bacon 4 strips", { bacon: 32 }],
    ["bacon, 4 strips", { bacon: 32 }],
    ["bacon (four strips)", { bacon: 32 }],
    ["eggs 3 bacon 2 strips", { eggs: 150, bacon: 16 }],
    ["eggs 3 bacon 2 strips toast", { eggs: 150, bacon: 16, toast: 25 }],
    ["turkey sausage 2 links", { "turkey sausage": 120 }],
    ["dark chocolate 2 squares", { "dark chocolate": 20 }],
    ["tofu half a block", { tofu: 200 }],
    ["300g salmon (2 fillets)", { salmon: 300 }],
  ])("is that food's amount in %j", async (text, expected) => {
    expect(await readGramsByTerms(text)).toEqual(expected);
  });

  it.each([
    ["fries 3 strips", ["fries", "strips"]],
    ["bacon 2 links", ["bacon", "links"]],
    ["soup 2 rolls", ["soup", "rolls"]],
  ])("is another food in %j", async (text, expected) => {
    expect(await readTerms(text)).toEqual(expected);
  });
});

it.each([
  ["rice 100g dry chicken 200g", ["White rice, dry", "Chicken breast, grilled"]],
  ["chicken 200g raw rice 100g dry", ["Chicken breast, raw", "White rice, dry"]],
  ["chicken 200g dry rice 100g", ["Chicken breast, grilled", "White rice, dry"]],
  ["chicken 200g raw spinach 50g", ["Chicken breast, grilled", "Spinach, raw"]],
])("raw or dry between two foods goes to the one that it fits in %j", async (text, expected) => {
  const typedFoods = await readTypedFoods(text);
  expect(typedFoods.map(({ choice }) => choice?.portion.food.name)).toEqual(expected);
});
