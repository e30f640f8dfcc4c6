import { describe, expect, it } from "vitest";
import { createCustomItem, createLoggedItem, findFoods, findNames } from "./searchFixture";

async function countOwnMatches(text: string, ownItems: ReturnType<typeof createCustomItem>[]) {
  return (await findFoods(text, { ownItems })).filter(({ ownItem }) => ownItem).length;
}

describe("the food that was named", () => {
  it.each([
    ["butter", createLoggedItem("Peanut butter", 50), "Butter, salted"],
    ["potato", createLoggedItem("Sweet potato, cooked", 50), "Potato, boiled"],
    ["chocolate", createLoggedItem("Chocolate milk", 200), "Dark chocolate, 70% cocoa"],
    ["butter", createCustomItem("Peanut Butter"), "Butter, salted"],
    ["potato", createCustomItem("Sweet Potato"), "Potato, boiled"],
    ["apple", createCustomItem("Apple pie"), "Apple, raw"],
    ["rice", createCustomItem("Chicken and rice"), "White rice, cooked"],
    ["chicken", createCustomItem("Chicken with rice"), "Chicken breast, grilled"],
    ["whey", createCustomItem("Whey pancakes"), "Whey protein powder"],
  ])(
    "leads for %j, and an own food with the word follows it",
    async (text, ownItem, expectedName) => {
      const names = await findNames(text, { ownItems: [ownItem] });
      expect(names.slice(0, 2)).toEqual([expectedName, ownItem.name]);
    },
  );

  it("is followed by at most three such own foods", async () => {
    const ownItems = ["milk", "oats", "tart", "cake", "pie"].map((noun) =>
      createCustomItem(`Banana ${noun}`),
    );
    expect(await countOwnMatches("banana", ownItems)).toBe(3);
  });
});

describe("an own food", () => {
  it.each([
    ["a form of the named food", "milk", createLoggedItem("Milk, whole")],
    ["an alias of a logged food", "rice", createLoggedItem("Basmati rice, cooked")],
    ["the food that it is a variety of", "rice", createCustomItem("Jasmine Rice")],
    ["a product name", "whey", createCustomItem("Impact Whey")],
    ["a flavour", "whey", createCustomItem("Chocolate whey")],
    ["its brand", "ironw", createCustomItem("Crunch bar", "Ironworks")],
    ["a typo", "gainz bwol", createCustomItem("Gainz bowl")],
    ["another script", "твор", createCustomItem("Творог")],
    [
      "a first word that only starts a table food's name",
      "sunday",
      createCustomItem("Sunday chilli"),
    ],
    ["a name that the table has too", "apple pie", createCustomItem("Apple pie")],
    [
      "a saved meal's name",
      "usual breakfast",
      { name: "Usual breakfast", brand: null, logCount: 0, food: null },
    ],
  ])("leads when found by %s: %j", async (_case, text, ownItem) => {
    const [match] = await findFoods(text, { ownItems: [ownItem] });
    expect(match).toMatchObject({ ownItem, isExact: true });
  });

  it("is ranked by how often it is logged", async () => {
    const ownItems = [
      createLoggedItem("Chicken breast, grilled", 2),
      createLoggedItem("Chicken breast, raw", 30),
    ];
    const names = await findNames("chicken", { ownItems });
    expect(names.slice(0, 2)).toEqual(["Chicken breast, raw", "Chicken breast, grilled"]);
  });

  it("is not repeated among the table's results", async () => {
    const names = await findNames("almonds", { ownItems: [createLoggedItem("Almonds")] });
    expect(names.filter((name) => name === "Almonds")).toHaveLength(1);
  });

  it("keeps its source in a region that prefers another", async () => {
    const banana = createLoggedItem("Banana, raw");
    const [match] = await findFoods("banana", { region: "US", ownItems: [banana] });
    expect(match?.tableFood?.food.id).toBe(banana.food?.id);
  });

  it("keeps the name that it was logged under", async () => {
    const ownItems = [{ ...createLoggedItem("Cottage cheese"), name: "Hüttenkäse" }];
    const [match] = await findFoods("hütten", { region: "DE", ownItems });
    expect(match?.tableFood?.food.name).toBe("Hüttenkäse");
  });

  it("is left out for a near spelling of a word that the table has", async () => {
    expect(await countOwnMatches("beer", [createCustomItem("Beef")])).toBe(0);
  });

  it("is left out when it lacks a typed word", async () => {
    expect(await countOwnMatches("almond milk", [createCustomItem("Almond cake")])).toBe(0);
  });

  it("is one of at most eight that lead", async () => {
    const ownItems = Array.from({ length: 12 }, () => createCustomItem("Tempeh"));
    expect(await countOwnMatches("tempeh", ownItems)).toBe(8);
  });

  it("is found under its new name after a rename", async () => {
    const shake = createCustomItem("Morning shake");
    await findFoods("evening", { ownItems: [shake] });
    const [name] = await findNames("evening", { ownItems: [{ ...shake, name: "Evening shake" }] });
    expect(name).toBe("Evening shake");
  });
});
