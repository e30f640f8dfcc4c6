import { convertToTerm } from "./terms";

export function createTermSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/).map(convertToTerm));
}

/** Cooking methods that add little or nothing to a food, so that any one stands for another. */
export const COOKING_TERMS = createTermSet(`
  baked blackened boiled braised cooked grilled microwaved poached roasted sauteed seared steamed
  stewed gebacken gebraten gedampft gedunstet gegart gegrillt gekocht gekochte gekochter gekochtes
`);

export const UNCOOKED_TERMS = createTermSet("dry raw roh ungekocht trocken");

/** Sizes of a serving. The first group is what a menu serves when no size is asked for. */
export const USUAL_SIZE_TERMS = createTermSet("grande medium regular");
const SIZE_TERMS = new Set([
  ...USUAL_SIZE_TERMS,
  ...createTermSet("big giant jumbo large little mini short small tall trenta venti xl"),
]);

/** Terms that leave a food in its usual form, so that a name loses nothing by having them. */
export const NEUTRAL_TERMS = createTermSet(`
  any average based caffe classic eaten made natural natur only original oz fl piece plain
  prepared recipe standard style traditional type typical
`);

/** Descriptions that change a food's figures, so that a row with them beats a commoner one. */
export const PREPARATION_TERMS = new Set([
  ...COOKING_TERMS,
  ...UNCOOKED_TERMS,
  ...createTermSet(`
    bakery bottled deli fastfood flavoured frozen homemade lean restaurant salted takeaway takeout thick thin
    toasted whole wild
  `),
]);

/** Terms that describe a food without identifying it, so an exact result may lack them. */
export const DESCRIPTIVE_TERMS = new Set([
  ...PREPARATION_TERMS,
  ...SIZE_TERMS,
  ...NEUTRAL_TERMS,
  ...createTermSet(`
    aged bio blended bone boneless cage caught chilled chopped chunk chunky cold count creamy
    crispy crumbled crunchy ct cubed cut diced drained extra farm farmed fat fed fillet free fresh
    freshly frisch frische grass grated half halved hand homestyle hot inch leaf leftover link mature
    melted mild organic oven pack packet pan pouch pasture pc peeled percent premium pure raised range ready
    real ripe seasoned seedless sharp shaved shelled shredded size slice smooth soft store strip
    thinly tiefgefroren tk tossed trimmed unflavored unflavoured virgin warm
  `),
]);

/** Cuts and forms. They end a name without being its subject: "chicken thigh" is chicken. */
export const FORM_TERMS = createTermSet(`
  bowl breast chop chunk drumstick fillet isolate kernel leaf leg loin meat mince piece rasher seed
  slice steak strip tenderloin thigh wing
`);

/** Kinds of food that people leave unsaid: "gouda" is Gouda cheese, and "pozole" a soup. */
export const CLASS_TERMS = createTermSet(`
  bean beer beverage bread candy cereal cheese cocktail coffee cracker dessert dish drink fish
  fruit lettuce melon mushroom noodle nut pasta pastry pepper sausage snack squash tea wine
`);

/** What is made from a food or for it, and never meant by that food's name alone. */
export const DERIVATIVE_TERMS = createTermSet(`
  base butter chip cream crust dip dough dressing extract fat flour gravy jam juice mix oil paste
  powder sauce seasoning shell spread syrup topping
`);

/** Dishes and products that are not what they are made of: "lamb curry" is a curry, not lamb. */
export const DISH_TERMS = new Set([
  ...DERIVATIVE_TERMS,
  ...createTermSet(`
  bagel bake bar biscuit brownie bun burger burrito cake casserole cheesecake chili cookie crisp
  curry doughnut dumpling enchilada fajita fritter jerky kebab lasagna latte meatball milkshake
  muffin nugget omelette pancake pie pizza pudding quesadilla risotto roll salad sandwich shake
  smoothie soup stew stirfry sub taco tart waffle wrap yogurt
`),
]);

/** Foods that come in flavours, which do not make them another food: "chocolate whey" is whey. */
export const FLAVOURED_TERMS = createTermSet("bar casein creatine isolate powder shake skyr whey");

/** Terms in one group stand for each other in an exact result, at a small cost. */
const EQUIVALENT_TERM_GROUPS = [
  COOKING_TERMS,
  ...[
    "raw dry",
    "dry dried",
    "fried sauteed",
    "breaded battered",
    "lowfat reducedfat light",
    "diet zero",
    "meatless vegetarian vegan",
    "meatless vegetable",
    "vegetarian vegetable",
    "sandwich sub",
    "bun roll",
    "pancake hotcake",
    "cola coke",
    "cheese cheesy",
    "burger hamburger",
    "tender strip",
    "fastfood restaurant takeaway",
    "nondairy vegan",
    "toast toasted",
  ].map(createTermSet),
];

export function listEquivalentTerms(term: string): string[] {
  return EQUIVALENT_TERM_GROUPS.flatMap((group) => (group.has(term) ? [...group] : []));
}

/** The general words that sources use in place of an ingredient: "Muffin, fruit". */
const MEMBERS_BY_BROADER_TERM = new Map(
  Object.entries({
    fruit:
      "apple apricot banana berry blueberry cherry mango peach pear pineapple plum raspberry rhubarb strawberry blackberry cranberry",
    meat: "bacon beef chicken ham lamb meatball pepperoni pork sausage steak turkey",
    poultry: "chicken turkey",
    beef: "steak",
    fish: "cod haddock salmon tilapia tuna",
    seafood: "clam crab fish lobster salmon scallop shrimp tuna",
    vegetable: "broccoli carrot mushroom onion pea pepper spinach tomato zucchini",
    nut: "almond cashew hazelnut peanut pecan walnut",
    cheese: "cheddar feta mozzarella parmesan provolone swiss",
    nondairy: "almond oat soy",
    pasta: "fettuccine fusilli linguine macaroni penne rigatoni spaghetti",
  }).map(([term, members]) => [term, createTermSet(members)]),
);

export function isMemberOf(term: string, broaderTerm: string): boolean {
  return MEMBERS_BY_BROADER_TERM.get(broaderTerm)?.has(term) ?? false;
}

export function listBroaderTerms(term: string): string[] {
  return [...MEMBERS_BY_BROADER_TERM.keys()].filter((broaderTerm) => isMemberOf(term, broaderTerm));
}
