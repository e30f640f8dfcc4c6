import pluralize from "pluralize";
import type { Amount } from "../food";
import { SYMBOLS_BY_SPELLING } from "../unitNames";
import { GRAMS_PER_UNIT, MILLILITRES_PER_UNIT } from "../units";
import { createSequenceMatcher, invertLists, parseList, parseSet } from "./wordLists";

/** Units that an entry cannot hold, as an amount of one that it can. */
export const UNIT_EQUIVALENTS = new Map<string, Amount>([
  ["mg", { quantity: 0.001, unit: "g" }],
  ["pfund", { quantity: 500, unit: "g" }],
  ["quart", { quantity: 4, unit: "cup" }],
  ["gallon", { quantity: 16, unit: "cup" }],
]);

/** The spellings, in English and German, beyond those that number fields read. */
const UNIT_SPELLINGS = invertLists({
  pfund: "pfund",
  quart: "quart, qt",
  gallon: "gallon",
  tsp: "teaspoonful, tl, teeloffel",
  tbsp: "tbl, tblsp, tablespoonful, spoon, spoonful, el, essloffel, loffel",
  cup: "cup, cupful, c, tasse, tassen",
  "cubic inch": "cubic inch, inch cube",
  "surface inch": "surface inch, square inch",
  serving: "serving, portion, helping, order, side order, stack, portionen",
  bowl: "bowl, bowlful, schussel, schusseln, schale, schalen",
  plate: "plate, plateful, dish, teller",
  bag: "bag, tute, tuten, beutel",
  packet: "packet, sachet, envelope, packchen, pck, pkt",
  package: "package, pack, pkg, box, packung, packungen",
  pouch: "pouch",
  pot: "pot, tub, container, becher",
  carton: "carton, juice box",
  jar: "jar",
  can: "can, tin, dose, dosen",
  bottle: "bottle, flasche, flaschen",
  glass: "glass, glas, glaser",
  mug: "mug",
  pint: "pint",
  shot: "shot, jigger",
  scoop: "scoop, messloffel, kugel, kugeln",
  ladle: "ladle, kelle, kellen",
  handful: "handful, handvoll",
  pinch: "pinch, dash, prise, prisen, msp, messerspitze",
  sprinkle: "sprinkle, sprinkling, dusting",
  splash: "splash, schuss",
  drizzle: "drizzle, squeeze, squirt",
  dollop: "dollop, smear, dab, klecks",
  pat: "pat",
  knob: "knob, thumb",
  piece: "piece, pc, count, ct, chunk, item, stuck, stucke, stk",
  slice: "slice, rasher, scheibe, scheiben",
  clove: "clove, zehe, zehen",
  bunch: "bunch, bund",
  head: "bulb, kopf, kopfe, knolle, knollen",
  stalk: "stange, stangen",
  sprig: "zweig, zweige, stiel, stiele",
  leaf: "blatt, blatter",
  cube: "wurfel",
});

/** Nouns that name a food by themselves, and are units in "2 strips of bacon". */
export const PIECE_NOUNS = parseSet(`
  ball, bar, bite, block, breast, cone, cube, cutlet, ear, fillet, filet, floret, head, leaf, link
  loaf, patty, ring, rod, roll, section, segment, sheet, skewer, sleeve, spear, sprig, square, stalk
  stick, strip, wedge
`);

/** The `PIECE_NOUNS` that are units without "of" even in the singular: "1 block tofu". */
export const BARE_PIECE_NOUNS = parseSet("ball, block, ear, head, loaf, sleeve, sprig, stalk");

/** The foods that a piece noun measures when it follows them: "bacon 3 strips", not "kfc 3 strips". */
export const FOOD_WORDS_BY_PIECE_NOUN = new Map(
  Object.entries({
    ball: "mozzarella",
    block: "cheese, feta, halloumi, paneer, tempeh, tofu",
    breast: "chicken, duck",
    cube: "cheese, sugar, tofu",
    cutlet: "chicken, pork, turkey",
    ear: "corn",
    fillet: "bass, chicken, cod, fish, haddock, mackerel, salmon, tilapia, trout",
    floret: "broccoli, cauliflower",
    head: "broccoli, cabbage, cauliflower, garlic, lettuce",
    link: "chorizo, sausage, sausages",
    patty: "beef, chicken, sausage, turkey",
    spear: "asparagus, broccoli, pickle, pickles",
    square: "chocolate",
    stalk: "celery",
    stick: "butter, celery, cheese, jerky",
    strip: "bacon, beef, chicken, jerky, steak",
  }).map(([noun, foodWords]) => [noun, parseSet(foodWords)]),
);

/** Units that hold many items or loose food, so they do not count pieces of it. */
export const BULK_UNITS = new Set([
  ...GRAMS_PER_UNIT.keys(),
  ...MILLILITRES_PER_UNIT.keys(),
  ...parseList(
    "serving, bowl, plate, bag, package, handful, pinch, scoop, cubic inch, surface inch",
  ),
]);

const UNITS_BY_SPELLING = new Map<string, string>(
  [...SYMBOLS_BY_SPELLING].filter(([, symbol]) => isAbsoluteUnit(symbol) && symbol !== "st"),
);
for (const [spelling, unit] of [...UNIT_SPELLINGS, ...PIECE_NOUNS.entries()]) {
  UNITS_BY_SPELLING.set(spelling, unit).set(pluralize(spelling), unit);
}

/** The unit that `spelling` names, such as "tbsp" for "Tablespoons". */
export function findUnit(spelling: string): string | undefined {
  return UNITS_BY_SPELLING.get(spelling.toLowerCase());
}

export const matchUnit = createSequenceMatcher(UNITS_BY_SPELLING);

/** Whether `unit` has the same size for every food. */
export function isAbsoluteUnit(unit: string | null): boolean {
  return unit !== null && (GRAMS_PER_UNIT.has(unit) || MILLILITRES_PER_UNIT.has(unit));
}

/** The weight of each size relative to a medium one, for foods that list no such size. */
export const SIZE_FACTORS = {
  mini: 0.4,
  thin: 0.7,
  small: 0.75,
  medium: 1,
  large: 1.3,
  thick: 1.4,
  "extra large": 1.6,
};

export type Size = keyof typeof SIZE_FACTORS;

export const matchSize = createSequenceMatcher(
  invertLists<Size>({
    mini: `mini, miniature, tiny, bite size, bite sized, fun size, fun sized, snack size, snack sized`,
    thin: "thin, dunne",
    small:
      "small, little, personal, child size, child sized, kid size, kid sized, klein, kleine, kleiner, kleines, kleinen",
    medium: "medium, med, grande, regular, standard, average, normal, mittlere, mittelgrosse",
    large: "large, lg, venti, big, king size, king sized, gross, grosse, grosser, grosses, grossen",
    thick: "thick, dicke",
    "extra large": "extra large, xl, jumbo, huge, giant, massive",
  }),
);
