import { describe, expect, it } from "vitest";
import { readPhrases } from "./phrases";
import { joinTokens, tokenizeText } from "./tokens";

/** Each phrase as "quantity size unit|words", without words of taste. */
function describePhrases(text: string): string[] {
  return readPhrases(tokenizeText(text), []).phrases.map(({ amount, words }) => {
    const amountText = [amount?.quantity, amount?.size, amount?.unit].filter(Boolean).join(" ");
    return `${amountText}|${joinTokens(words.filter(({ isOptional }) => !isOptional))}`;
  });
}

describe("an amount", () => {
  it.each([
    ["chicken 180g", "180 g|chicken"],
    ["180 G Chicken", "180 g|Chicken"],
    ["chicken180g", "180 g|chicken"],
    ["chicken-180g", "180 g|chicken"],
    ["chicken - 180g", "180 g|chicken"],
    ["chicken: 180g", "180 g|chicken"],
    ["~200g chicken", "200 g|chicken"],
    ["about 200 grams of chicken", "200 g|chicken"],
    ["rice (200 grams)", "200 g|rice"],
    ["0,2kg beef", "0.2 kg|beef"],
    ["1.250 kg beef", "1.25 kg|beef"],
    ["1 000 g beef", "1000 g|beef"],
    ["1 lb 4 oz beef", "20 oz|beef"],
    [".5 cup rice", "0.5 cup|rice"],
    ["1½ cups oats", "1.5 cup|oats"],
    ["1-1/2 cups oats", "1.5 cup|oats"],
    ["a cup and a half of oats", "1.5 cup|oats"],
    ["one and a half scoops whey", "1.5 scoop|whey"],
    ["three quarters of a cup of rice", "0.75 cup|rice"],
    ["two hundred and fifty grams of skyr", "250 g|skyr"],
    ["twenty-five almonds", "25|almonds"],
    ["half a dozen eggs", "6|eggs"],
    ["a couple of eggs", "2|eggs"],
    ["an egg", "1|egg"],
    ["eggs x2", "2|eggs"],
    ["2× eggs", "2|eggs"],
    ["half a banana", "0.5|banana"],
    ["teaspoon honey", "1 tsp|honey"],
    ["a scoop whey", "1 scoop|whey"],
    ["2 x 150g yogurt", "300 g|yogurt"],
    ["yogurt 150g x2", "300 g|yogurt"],
    ["a 12 fl. oz. can of cola", "12 fl oz|cola"],
    ["two 12-ounce cans of beer", "24 oz|beer"],
    ["1 (15 oz) can black beans", "15 oz|black beans"],
    ["half a 400g tin of tomatoes", "200 g|tomatoes"],
    ["a small single-serving bag of pretzels", "1 small bag|pretzels"],
    ["a cup (240 ml) of milk", "240 ml|milk"],
    ["eggs 2 (120 g)", "120 g|eggs"],
    ["2 eggs (120 g)", "120 g|eggs"],
    ["2 steaks, 200g each", "400 g|steaks"],
    ["a hearty 250 g serving of lasagna", "250 g|lasagna"],
    ["a banana that weighed 130 grams", "130 g|banana"],
    ["3 strips of bacon", "3 strip|bacon"],
    ["2 EL Olivenöl", "2 tbsp|Olivenöl"],
    ["eine halbe Dose Thunfisch", "0.5 can|Thunfisch"],
    ["drei Scheiben Käse", "3 slice|Käse"],
    ["ein Pfund Hack", "500 g|Hack"],
  ])("is read from %j", (text, expected) => {
    expect(describePhrases(text)).toEqual([expected]);
  });

  it.each(["5% mince", "93/7 beef", "7up", "ground turkey 99", "6 inch sub", "peanut butter cup"])(
    "is absent from the name %j",
    (text) => {
      expect(describePhrases(text)).toEqual([`|${text}`]);
    },
  );

  it.each([
    ["-5g rice", "above 0"],
    ["1,500 g rice", "thousands or a decimal"],
    ["1 500 g rice", "could be 1500 or 500"],
    ["1/0 cup rice", "not a number"],
    ["2-3 eggs", "is a range"],
    ["two or three eggs", "is a range"],
    ["1 5 eggs", "two numbers"],
    ["100g rice 200g", "more than one amount"],
  ])("is questioned in %j", (text, message) => {
    expect(readPhrases(tokenizeText(text), []).phrases[0]?.amount?.error).toContain(message);
  });
});

describe("a list", () => {
  it.each([
    "200g chicken, 150g rice",
    "200g chicken,150g rice",
    "200g chicken and 150g rice",
    "200g chicken with 150g rice",
    "200g chicken w/150g rice",
    "200g chicken+150g rice",
    "200g chicken & 150g rice",
    "200g chicken; 150g rice",
    "200g chicken\n150g rice",
    "- 200g chicken\n- 150g rice",
    "-200g chicken\n-150g rice",
    "1. 200g chicken\r\n2. 150g rice",
    "200g chicken 150g rice",
    "chicken 200g rice 150g",
    "chicken 200g 150g rice",
    "chicken, 200g, rice, 150g",
    "chicken (200g) rice (150g)",
    "200g chicken mit 150g rice",
    "200g chicken und 150g rice",
    "At 7 pm I had 200 grams of delicious chicken, along with a 150 g side of rice.",
  ])("is split in %j", (text) => {
    expect(describePhrases(text)).toEqual(["200 g|chicken", "150 g|rice"]);
  });
});

describe("the named meal", () => {
  it.each([
    ["For lunch I had soup", "lunch"],
    ["dinner: steak", "dinner"],
    ["I snacked on nuts", "snack"],
    ["zum Frühstück Quark", "breakfast"],
    ["a dinner roll", null],
    ["breakfast burrito for dinner", "dinner"],
    ["ice cream after dinner", null],
  ])("of %j is %s", (text, meal) => {
    expect(readPhrases(tokenizeText(text), []).meal).toBe(meal);
  });
});
