import { createTermSet } from "../search/lexicon";
import { parseList, parseSet } from "./wordLists";

// What the reader must know about food words to tell where one food ends and the next begins.

/** Parts of names that would otherwise be read as an amount, a size, a connective or a filler word. */
export const FIXED_NAMES = parseList(`
  half and half, half & half, half n half, 7 up, seven up, five guys, 5 guys, 3 musketeers
  three musketeers, 5 hour, 7 eleven, 100 grand, fiber one, fibre one, quarter pounder, leg quarter
  breast quarter, three bean salad, 3 bean salad, three bean chili, 4 cheese pizza, four cheese
  three cheese, 3 cheese pizza, 1000 island, pound cake, pot pie, pot roast, pot noodle, pot sticker
  head cheese, loaf cake, ball park, honey bunches, thumb print
  hot pot, cup noodle, cup noodles, cup a soup, cup cake, spoon bread, jerk chicken, el pollo loco
  big mac, big macs, big king, little caesars, little debbie, mini wheats, thin mints, medium rare
  thin crust, thick crust, medium crust, regular crust, small curd, large curd, medium grain
  in n out, in and out, jack in the box, chick fil a, a & w, a la, a1, on the cob, in the hole
  in blankets, in a blanket, over easy, over medium, over hard, sunny side up, bone in, skin on
  on the rocks, on the border, ready to drink, ready to eat, ready to heat, ready to feed, no bake
  mac and cheese, mac & cheese, mac n cheese, half fat, half caf, half caffeine, wafer thin, jumbo oats, gram flour, chicken 65
  glass noodle, glass noodles, drinking yogurt, drinking chocolate, plant based, high noon, rule one
  rice a roni, simply orange, so delicious, one bar, gold standard, ben and jerrys, ben & jerrys, in a hole, just egg, good culture, my protein, cool whip, cold brew, cold cut, cold cuts, golden syrup
  sweet potato, sweet potatoes, sweet tea, sweet corn, sweet and sour, sweet & sour, sweet chili
  sweet roll, energy drink, energy drinks, energy bar, energy bars, side salad, rich tea, all bran
  cheez it, cheez its, halo top, day old, extra virgin, extra lean, extra firm, pre workout drink
  flavored drink, flavoured drink, soft drink, sports drink, fruit drink, juice drink, protein drink
  fat added, sugar added, salt added, calcium added, butter added, added fat, vitamin c, hi c, deep dish, chocolate chunk, chunk light, juice pack, water pack
  iso 100, syntha 6, six star, on whey, big 100, 647 bread, core power 26, core power 42
  fairlife 26, fairlife 30, fairlife 42, killer bread 21, 21 whole grains
  jumbo jack, double double, little hamburger, little cheeseburger, cheesy gordita crunch
  ghost energy, bang energy, c4 energy, nu energy, little gem, mini cheddars, fish supper
  fage total, breakfast jack, im eigenen saft
`);

/** Words that choose among a food's forms, so they can follow it: "milk, skimmed". */
export const FORM_WORDS = parseSet(`
  raw, uncooked, cooked, boiled, hard, soft, fried, pan, deep, stir, air, grilled, broiled, baked
  roasted, steamed, poached, scrambled, sauteed, seared, stewed, braised, smoked, toasted, mashed
  microwaved, breaded, battered, coated, rotisserie, dry, dried, frozen, canned, tinned, bottled
  drained, rinsed, peeled, chopped, diced, sliced, shredded, grated, minced, crushed, cubed, melted
  softened, beaten, trimmed, divided, halved, ripe, plain, whole, skim, skimmed, semi, low, reduced
  full, non, nonfat, lowfat, fat, free, light, lite, lean, diet, zero, sodium, high, calorie
  unsweetened, sweetened, unsalted, salted, flavored, flavoured, unflavored, decaf, decaffeinated
  iced, hot, brewed, instant, reconstituted, skinless, boneless, homemade, restaurant, fast, food
  store, bought, prepackaged, packaged, deli, recipe, home, bakery, school, cafeteria, organic
  skin, peel, coating, removed, not, ready, to, heat, eat, fortified, enriched, spicy, mild, on
  thin, thick, crust, rare, medium, small, large, regular, roh, gekocht, gebraten, gegrillt
  lunch, fiber, fibre, marinated, over, easy, sunny, less, only, caffeinated, white, brown, black, red, green, lactose, gluten, caffeine, ice, added, calcium, from, fresh
  trocken, fettarm, mager, natur
`);

/** Foods that are served beside or on others, so "chicken and rice" is two foods and not a dish. */
export const SIDE_TERMS = createTermSet(`
  apple avocado banana berries blueberries bread broccoli chicken coffee egg fries granola honey oats
  pasta potato rice salad salmon steak strawberries toast whey
  banane beeren brot ei eier haferflocken honig kartoffeln nudeln pommes reis salat
`);

/** Additions that a "no" carries over to: "without milk and sugar". */
export const CONDIMENT_TERMS = createTermSet(`
  butter cheese coating cream dressing fat gravy ketchup lettuce mayo milk mustard oil onion pepper
  pickle salt sauce skin sugar syrup tomato
`);

export const BREAD_TERMS = createTermSet(`
  bagel baguette biscuit bread bun croissant muffin pita roll rye shell sourdough toast tortilla wrap
  wheat wholemeal
`);
const SALAD_LEAF_TERMS = createTermSet(
  "arugula cabbage cucumber greens kale lettuce rocket romaine spinach",
);
const SHAKE_BASE_TERMS = createTermSet("juice kefir milch milk powder water whey yogurt");

/** A dish whose base is listed after it is only a heading: "a sandwich with 2 slices of bread". */
export const BASES_BY_DISH = new Map(
  Object.entries({
    "burger burrito cheeseburger dog hamburger hotdog quesadilla sandwich sub taco toastie wrap":
      BREAD_TERMS,
    bowl: createTermSet("oats quinoa rice"),
    salad: SALAD_LEAF_TERMS,
    "eiweissshake proteinshake shake smoothie": SHAKE_BASE_TERMS,
    "omelett omelette ruhrei scramble": createTermSet("egg ei eier eiern"),
  }).flatMap(([dishes, bases]) => [...createTermSet(dishes)].map((dish) => [dish, bases] as const)),
);

export const OAT_TERMS = createTermSet("haferflocken oats");
export const PORRIDGE_TERMS = createTermSet("haferbrei oatmeal oats porridge");

/** Dishes whose weight includes whatever is listed as being in them. */
export const FILLED_DISH_TERMS = createTermSet(`
  burger burrito casserole cheeseburger curry enchilada hamburger lasagna nachos omelette pizza
  quesadilla salad sandwich smoothie soup stew sub taco wrap
`);

/** Meats that name a dish's variety, where bacon or wings are added to it or served beside it. */
export const MAIN_INGREDIENT_TERMS = createTermSet(`
  beef chicken duck fish lamb pork prawns salmon shrimp steak tuna turkey
  garnelen hahnchen huhn kalb lachs lamm pute rind thunfisch
`);

export const MAIN_CATEGORIES = parseSet(
  "bar, egg, fish, meat, pizza, poultry, restaurant, taco, sandwich, sausage, supplement, yogurt",
);
export const SIDE_CATEGORIES = parseSet(`
  bread, coffee, drink, egg, fruit, grain, legume, milk, pasta, rice, snack, vegetable
`);
export const MEAT_CATEGORIES = parseSet("fish, meat, poultry, sausage");
/** Foods that others are made from or taste of: "mango sauce", "lentil pasta". */
export const INGREDIENT_CATEGORIES = parseSet(
  "dessert, fruit, grain, legume, nuts, sauce, sweet, vegetable",
);
export const FLAVOURED_CATEGORIES = parseSet(
  "alcohol, bar, bread, coffee, dessert, drink, grain, milk, sauce, snack, supplement, sweet, yogurt",
);
export const PRODUCE_CATEGORIES = parseSet("fruit, nuts, vegetable");
export const DISH_CATEGORIES = parseSet("dish, pizza, sandwich, soup, taco");

const SPREAD_TERMS = createTermSet("butter cheese jam jelly margarine nutella syrup");

/** A spread is a food of its own beside bread, although some tables list the pair. */
export function isBreadAndSpread(firstNoun: string, secondNoun: string): boolean {
  return BREAD_TERMS.has(firstNoun) && SPREAD_TERMS.has(secondNoun);
}

/** Products that are named after an ingredient, as "fig jam" is, or else served with a food. */
export const ACCOMPANIMENT_TERMS = createTermSet("butter chips crisps gravy jam syrup yogurt");

/** Side words that are a flavour when they lead another: "banana whey". */
export const FLAVOUR_TERMS = createTermSet(
  "apple banana berries blueberries coffee honey strawberries",
);

/** Words that season the food after them: "honey garlic chicken" is one dish. */
export const SEASONING_TERMS = createTermSet(`
  barbecue buffalo butter chili chocolate cinnamon coconut garlic ginger herb honey lemon lime maple
  miso mustard pepper pesto protein schoko sesame soy teriyaki vanilla vanille
`);

/** Parts of a dish whose absence changes its values. */
export const SUBSTANTIAL_PART_TERMS = createTermSet(`
  bacon beans bread bun cheese cream crust dressing egg fries guacamole mayo meat noodles rice roll
  sauce shell tortilla wrap yolk
`);

export const HOT_DRINK_TERMS = createTermSet("americano coffee espresso kaffee tea tee");
export const MILK_TERMS = createTermSet("hafermilch milch milk");
