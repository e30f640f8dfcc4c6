import fc from "fast-check";
import { expect, test } from "vitest";
import { buildFood } from "@/test/support/records";
import type { Gap } from "../daySummary";
import type { WeighedFood } from "../food";
import { createGramsPortion, getDefaultPortion, sumPortions } from "../portion";
import {
  buildGapCandidates,
  listGapFoods,
  suggestForGap,
  summarizeSuggestion,
  type GapFood,
  type GapPreferences,
} from "./gapSuggestions";

function buildStaple(dietClass: GapFood["dietClass"], fields: Partial<WeighedFood>): GapFood {
  const food = buildFood({ source: "usda", defaultPortionG: 150, ...fields });
  return { usualPortion: getDefaultPortion(food), isOwn: false, dietClass };
}

function buildOwnFood({ usualPortion, dietClass }: GapFood, grams = usualPortion.grams): GapFood {
  return { usualPortion: createGramsPortion(usualPortion.food, grams), isOwn: true, dietClass };
}

function countIn(name: string, grams: number) {
  return { defaultPortionG: grams, serving: { name, grams } };
}

const chicken = buildStaple("meat", { name: "Chicken, grilled", protein100: 30, kcal100: 140 });
const turkey = buildStaple("meat", { name: "Turkey", protein100: 29, kcal100: 130 });
const salmon = buildStaple("pescatarian", { name: "Salmon, baked", protein100: 22, kcal100: 200 });
const skyr = buildStaple("vegetarian", {
  name: "Skyr, plain",
  protein100: 11,
  kcal100: 60,
  ...countIn("pot", 150),
});
const whey = buildStaple("vegetarian", {
  name: "Whey",
  protein100: 80,
  kcal100: 380,
  ...countIn("scoop", 30),
});
const egg = buildStaple("vegetarian", {
  name: "Egg",
  protein100: 13,
  kcal100: 140,
  ...countIn("egg", 50),
});
const cheese = buildStaple("vegetarian", {
  name: "Cheese",
  protein100: 25,
  kcal100: 400,
  ...countIn("slice", 20),
});
const milk = buildStaple("vegetarian", {
  name: "Milk",
  protein100: 3.4,
  kcal100: 47,
  defaultPortionG: 250,
});
const tofu = buildStaple("vegan", { name: "Tofu", protein100: 15, kcal100: 140 });

function buildCandidates(foods: GapFood[], preferences: Partial<GapPreferences> = {}) {
  return buildGapCandidates(foods, { diet: "anything", hiddenFoods: [], ...preferences });
}

/** Each suggestion as "Chicken 220 + Skyr 150". */
function listSuggestions(gap: Gap, foods: GapFood[], preferences?: Partial<GapPreferences>) {
  return suggestForGap(gap, buildCandidates(foods, preferences)).map(({ portions }) =>
    portions.map(({ food, grams }) => `${food.name.split(",")[0]} ${grams}`).join(" + "),
  );
}

test("a suggestion is the smallest round portion that reaches the goal", () => {
  expect(listSuggestions({ proteinG: 65, kcal: 900 }, [chicken])).toEqual(["Chicken 220"]);
});

test("a counted food is suggested in whole servings", () => {
  expect(listSuggestions({ proteinG: 30, kcal: 900 }, [whey])).toEqual(["Whey 60"]);
});

test("five slices of cheese are not doubled to ten", () => {
  const suggestions = listSuggestions({ proteinG: 50, kcal: 2000 }, [buildOwnFood(cheese, 100)]);

  expect(suggestions).toEqual(["Cheese 100"]);
});

test("a staple that reaches the goal outranks own foods that do not", () => {
  const foods = [buildOwnFood(egg, 100), buildOwnFood(milk), chicken];

  expect(listSuggestions({ proteinG: 60, kcal: 900 }, foods)[0]).toBe("Chicken 200");
});

test("an own food outranks a staple when both reach the goal", () => {
  const foods = [buildOwnFood(salmon), chicken];

  expect(listSuggestions({ proteinG: 40, kcal: 900 }, foods)[0]).toBe("Salmon 190");
});

test("a pair closes a gap that no single food can, with one main course", () => {
  const [suggestion] = listSuggestions({ proteinG: 90, kcal: 900 }, [chicken, turkey, skyr]);

  expect(suggestion).toBe("Chicken 250 + Skyr 150");
});

test("a gap that nothing closes gets the nearest portion and its shortfall", () => {
  const suggestions = suggestForGap(
    { proteinG: 200, kcal: 2400 },
    buildCandidates([skyr, chicken]),
  );

  expect(suggestions[0]).toMatchObject({ portions: [{ grams: 250 }], shortfallG: 125 });
});

test("a food without a weight is suggested in servings", () => {
  const perServing = { kcal: 300, proteinG: 28, carbG: null, fatG: null };
  const food = { id: "wrap", name: "Wrap", source: "custom", perServing };
  const wrap = { usualPortion: getDefaultPortion(food), isOwn: true, dietClass: null };

  expect(suggestForGap({ proteinG: 50, kcal: 900 }, buildCandidates([wrap]))).toMatchObject([
    { portions: [{ quantity: 2, grams: null }], shortfallG: 0 },
  ]);
});

test.each([
  ["pescatarian", ["Salmon 100", "Tofu 140", "Skyr 300"]],
  ["vegetarian", ["Tofu 140", "Skyr 300"]],
  ["vegan", ["Tofu 140"]],
] as const)("a %s is offered only what they eat", (diet, expected) => {
  const foods = [chicken, salmon, skyr, tofu];

  expect(listSuggestions({ proteinG: 20, kcal: 900 }, foods, { diet })).toEqual(expected);
});

test("a new vegetarian is not offered the meat that they used to log", () => {
  const foods = [buildOwnFood(chicken)];

  expect(listSuggestions({ proteinG: 20, kcal: 900 }, foods, { diet: "vegetarian" })).toEqual([]);
});

test.each([
  [["vegan", "meat"], 0],
  [["vegan", "pescatarian"], 0],
  [["vegan", "vegetarian", null], 1],
  [[null], 1],
] as const)("a recipe of %j gives a vegetarian %i suggestions", (dietClasses, expectedCount) => {
  const portion = getDefaultPortion({ ...chicken.usualPortion.food, source: "recipe" });
  const ingredients = dietClasses.map((diet, entryId) => ({ food: buildFood(), diet, entryId }));
  const foods = listGapFoods([{ portion, tableFood: null, ingredients }], []);

  expect(listSuggestions({ proteinG: 20, kcal: 900 }, foods, { diet: "vegetarian" })).toHaveLength(
    expectedCount,
  );
});

test("a hidden food is not suggested", () => {
  const hiddenFoods = [chicken.usualPortion.food];

  expect(listSuggestions({ proteinG: 20, kcal: 900 }, [chicken], { hiddenFoods })).toEqual([]);
});

test("a staple is left out when the user logs another record of the same food", () => {
  const staple = { food: chicken.usualPortion.food, diet: "meat", entryId: 1 };
  const ownPortion = getDefaultPortion(buildFood({ source: "ciqual" }));
  const foods = listGapFoods([{ portion: ownPortion, tableFood: staple }], [staple]);

  expect(foods).toMatchObject([{ isOwn: true, dietClass: "meat" }]);
});

test("a met goal gets no suggestions", () => {
  expect(listSuggestions({ proteinG: 0, kcal: 900 }, [chicken])).toEqual([]);
});

test.each([
  [80, "Salmon and skyr would do it"],
  [200, "Start with salmon"],
])("a gap of %s g is summarised as: %s", (proteinG, expected) => {
  const [suggestion] = suggestForGap({ proteinG, kcal: 2000 }, buildCandidates([skyr, salmon]));

  expect(summarizeSuggestion(suggestion)).toBe(expected);
});

const gapArbitrary = fc.record({
  proteinG: fc.integer({ min: 1, max: 1600 }).map((tenths) => tenths / 10),
  kcal: fc.integer({ min: -100, max: 1200 }),
});
const candidatesArbitrary = fc
  .shuffledSubarray([
    chicken,
    turkey,
    salmon,
    skyr,
    whey,
    tofu,
    ...[egg, cheese, milk].map((food) => buildOwnFood(food)),
  ])
  .map((foods) => buildCandidates(foods));

test("no suggestion exceeds the calories left", () => {
  const property = fc.property(gapArbitrary, candidatesArbitrary, (gap, candidates) =>
    suggestForGap(gap, candidates).every(({ portions }) => sumPortions(portions).kcal <= gap.kcal),
  );
  expect(fc.check(property, { seed: 1 }).counterexample).toBeNull();
});

test("the first suggestion closes the gap whenever an exhaustive search can", () => {
  const property = fc.property(gapArbitrary, candidatesArbitrary, (gap, candidates) => {
    const closesGap = (proteinG: number, kcal: number) =>
      proteinG + 0.01 > gap.proteinG && kcal <= gap.kcal;
    const options = candidates.flatMap((candidate) => candidate.options);
    const isClosable = options.some(
      (left) =>
        closesGap(left.proteinG, left.kcal) ||
        options.some(
          (right) =>
            right.portion.food !== left.portion.food &&
            closesGap(left.proteinG + right.proteinG, left.kcal + right.kcal),
        ),
    );
    const { proteinG, kcal } = sumPortions(suggestForGap(gap, candidates)[0]?.portions ?? []);

    expect(closesGap(proteinG, kcal)).toBe(isClosable);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
