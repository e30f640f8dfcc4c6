import path from "node:path";
import { z } from "zod";
import { FOOD_CATEGORIES, type FoodCategory } from "@/domain/foodCategory";
import type { DietClass } from "@/domain/search/foodTable";
import { parseLabel } from "@/domain/search/label";
import { createTermSet } from "@/domain/search/lexicon";
import { readCsv } from "./readCsv";

const patternCell = z
  .string()
  .transform((pattern) => new RegExp(pattern ? `^(${pattern})` : "(?!)"));

/** For each category, a pattern of each source's group names or codes. The first match applies. */
const GROUP_RULES = readCsv(
  path.join(__dirname, "categories.csv"),
  z.object({
    category: z.enum(FOOD_CATEGORIES),
    ciqual: patternCell,
    cofid: patternCell,
    bls: patternCell,
    sr: patternCell,
    usda: patternCell,
  }),
  ";",
);

/** Subjects that decide the category of a food in a mixed group. */
const SUBJECT_RULES = Object.entries({
  soup: "soup chowder bisque broth consomme stock ramen pho",
  sandwich: "sandwich burger cheeseburger hamburger sub wrap panini melt dog",
  pizza: "pizza calzone",
  taco: "taco burrito quesadilla enchilada fajita nacho tamale",
  sauce: "sauce dressing gravy dip vinaigrette mayonnaise pesto salsa",
  pasta: "pasta spaghetti noodle lasagna macaroni ravioli tortellini spaetzle",
  rice: "rice risotto pilau pilaf biryani paella",
  egg: "egg omelette",
  bread: "bread roll bagel bun tortilla toast baguette",
  bar: "bar",
  dessert: "cake pudding compote pancake waffle cookie mousse doughnut",
  coffee: "coffee latte espresso cappuccino mocha macchiato americano tea",
  cheese: "cheese",
  yogurt: "yogurt quark skyr",
  milk: "milk",
  fat: "butter oil",
  drink: "juice nectar",
} satisfies Partial<Record<FoodCategory, string>>).map(([category, words]) => ({
  category: category as FoodCategory,
  subjects: createTermSet(words),
}));
const MIXED_CATEGORIES: FoodCategory[] = [
  "dish",
  "restaurant",
  "grain",
  "milk",
  "drink",
  "fruit",
  "snack",
];

const FILLED_ROLL_NAME = /\b(cabbage|california|egg|sausage|spring|summer|sushi|tuna) roll/i;

const POULTRY_TERMS = createTermSet("chicken turkey duck goose hen poultry quail pheasant capon");
const MEAT_TERMS = new Set([
  ...POULTRY_TERMS,
  ...createTermSet(`
    bacon beef bison bolognese brisket burger cheeseburger chorizo frankfurter gelatin gelatine ham
    hamburger jerky lamb lard liver meat meatball meatloaf mutton pastrami pepperoni pork prosciutto
    rabbit salami sausage steak suet tallow veal venison collagen benedict charro
  `),
]);
const FISH_TERMS = createTermSet(`
  anchovy calamari clam cod crab fish haddock herring lobster mackerel mussel salmon sardine
  scallop seafood shrimp squid tilapia trout tuna kimchi
`);
const DAIRY_OR_EGG_TERMS = createTermSet(
  "butter casein cheese chocolate cream creamed egg ghee honey mashed mayonnaise milk paneer whey yogurt",
);
const PLANT_NAME =
  /\b(vegan|plant[- ]based|non-?dairy|(soy|soya|almond|oat|rice|coconut|pea|hemp) ?(milk|drink|yogurt|protein)|(peanut|almond|cashew|nut|seed) butter|butter beans?)\b/i;
const PLANT_PROTEIN_NAME = /^(seitan|tempeh|soy mince|textured soy)/i;
const MEATLESS_NAME = /\b(vegetarian|veggie|meatless|meat-free|quorn)\b/i;
const DIETS_BY_CATEGORY: [DietClass, FoodCategory[]][] = [
  ["meat", ["meat", "poultry", "sausage"]],
  ["pescatarian", ["fish"]],
  ["vegetarian", ["egg", "milk", "yogurt", "cheese", "supplement", "bread"]],
  ["vegan", ["legume", "nuts", "grain", "vegetable", "fruit"]],
];

/** The category that the subject of `name` decides, or else `groupCategory`. */
export function refineCategory(groupCategory: FoodCategory, name: string): FoodCategory {
  const label = parseLabel(name);
  if (groupCategory === "meat") {
    return label.some(({ term }) => POULTRY_TERMS.has(term)) ? "poultry" : "meat";
  }
  if (!MIXED_CATEGORIES.includes(groupCategory)) return groupCategory;
  if (FILLED_ROLL_NAME.test(name)) return groupCategory;
  const rule = SUBJECT_RULES.find(({ subjects }) =>
    label.some(({ term, role }) => role === "subject" && subjects.has(term)),
  );
  return rule?.category ?? groupCategory;
}

export function findCategory(
  source: Exclude<keyof (typeof GROUP_RULES)[number], "category">,
  group: string,
  name: string,
): FoodCategory {
  return refineCategory(
    GROUP_RULES.find((rule) => rule[source].test(group))?.category ?? "dish",
    name,
  );
}

/** The strictest diet that a food's name and category show it to fit; `null` if they don't tell. */
export function classifyDiet(name: string, category: FoodCategory): DietClass | null {
  const terms = parseLabel(name).map(({ term }) => term);
  const hasAnyOf = (termSet: Set<string>) => terms.some((term) => termSet.has(term));
  const diet =
    DIETS_BY_CATEGORY.find(([, categories]) => categories.includes(category))?.[0] ?? null;
  if (PLANT_PROTEIN_NAME.test(name)) return "vegan";
  if (MEATLESS_NAME.test(name)) return "vegetarian";
  if (diet === "meat" || diet === "pescatarian") return diet;
  if (PLANT_NAME.test(name) && diet && category !== "bread") return "vegan";
  if (hasAnyOf(MEAT_TERMS)) return "meat";
  if (hasAnyOf(FISH_TERMS)) return "pescatarian";
  return diet === "vegan" && hasAnyOf(DAIRY_OR_EGG_TERMS) ? "vegetarian" : diet;
}
