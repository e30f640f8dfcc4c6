import type { Meal } from "../meal";
import { createSequenceMatcher, invertLists, parseSet } from "./wordLists";

// The words of a sentence that are not foods. All are lower-case, without accents or apostrophes.

/**
 * How a phrase relates to the one before it. After a `stop` it is always another food. After the
 * others it may be part of the same name: "mac and cheese", "tuna in water".
 */
export type Link = "stop" | "comma" | "and" | "or" | "with" | "madeOf" | "detail" | "without";

/** A `verb` introduces foods. A `pronoun` or an `aside` introduces talk about something else, such as the day. */
type Connective = Link | "verb" | "pronoun" | "aside";

export const matchConnective = createSequenceMatcher(
  invertLists<Connective>({
    stop: `
      ., +, plus, then, also, along with, together with, alongside, followed by, as well as
      accompanied by, accompanied with, paired with, complemented by, in addition to, side of
      not to mention, last but not least, in the form of, next to, beside, besides, to go with, down with, off with, out with, up with, it with, that with
      them with, this with, it in, them in, it on, it into, ended with, ending with, dazu, sowie, danach, dann
    `,
    comma: ")",
    and: "and, &, n, und, but",
    or: "or, /, nor, oder",
    with: `
      with, with added, and added, w, mit, on, auf, in, into, over, atop, on top of, on a bed of, over a bed of, served with
      served on, served in, served over, topped with, crowned with, topped off with, drizzled with, sprinkled with
      smothered in, smothered with, covered in, covered with, dipped in, slathered with, slathered in
      spread with, spread on, mixed with, mixed into, mixed in, garnished with, dressed with
      tossed with, tossed in, sweetened with, flavored with, seasoned with, layered with, nestled in
      wrapped in, tucked into, tucked in, loaded with, finished with, enhanced with, combined with
      blended with, stirred into, poured over, lightened with, complete with, between, inside
    `,
    madeOf: `
      :, made with, made of, made from, made up of, made using, prepared with, consisting of
      consisted of, consists of, containing, contained, contains, including, included, includes
      featuring, featured, features, filled with, stuffed with, packed with, composed of, comprised, comprised of, comprising, using
      that had, which had, it had, aus
    `,
    detail: "(, from, von, vom, specifically, namely",
    without: `
      no, without, with no, no added, without added, without any added, with no added, without adding, and no, minus, hold the, sans, excluding, skipped, skipping, free of
      didnt eat, did not eat, didnt have, did not have, didnt add, did not add, without eating
      not eating, instead of, ohne, kein, keine
    `,
    verb: `
      had, have, having, ate, eat, eating, drank, drinking, enjoyed, enjoy, enjoying, grabbed
      grabbing, got, got through, put, ordered, consumed, savored, savoured, savoring, devoured, sipped, sipped on
      sipping, sipping on, munched on, munching on, nibbled on, snacked on, snacking on, feasted on
      indulged in, indulging in, treated myself to, treating myself to, helped myself to, opted for
      went for, went with, chose, picked up, dug into, whipped up, i made, we made
      i cooked, i prepared, i added, adding, polished off, finished, finishing, decided on, settled on
      reached for, heated up, warmed up, cooked up, fried up, washed, poured, added, tried
      tasted, opened, cracked open, smashed, demolished, scarfed down, downed, chugged, took, used
      i grilled, i fried, i baked, i heated, i microwaved, i blended, i mixed, i spread, i sliced
      i peeled, i packed, i dipped, i sprinkled, i drizzled, i topped, i tossed, stirred, nibbled
      munched, squeeze in, squeezed in, threw together, threw in, tossed together, hatte, habe, gegessen, getrunken, gab es, esse
    `,
    pronoun: "i, im, ive, id, we, he, she, ich",
    aside: `
      to, for, at, as, after, before, during, while, when, because
      since, until, throughout, source of, dose of, on my, in my, on the way, on the go, on the side, in the morning
      off the grill, in the afternoon, in the evening, with my, with our, zum, zur, nach, vor
    `,
  }).set(",", "comma"),
);

/** Words that are never part of a food's description. */
const FUNCTION_WORDS = parseSet(`
  the, of, some, any, my, our, your, his, her, their, its, it, they, them, this, these, those, that
  thats, which, what, there, here, me, us, myself, was, were, is, are, am, pm, be, been, being, has
  did, do, will, would, could, came, comes, went, about, around, roughly, approximately, approx, ca
  circa, nearly, almost, maybe, perhaps, probably, like, ish, exactly, only, very, really, quite
  pretty, rather, so, too, well, um, uh, okay, ok, please, log, add, today, todays, tonight
  yesterday, morning, afternoon, evening, night, midday, noon, earlier, later, again, finally, lastly
  additionally, afterwards, afterward, weighing, weighed, weighs, weight, totaling, totalling, total
  amounting, measuring, worth, served, serving, portion, helping, bit, touch, hint, lot, lots, amount
  kind, sort, type, variety, version, sized, size, each, apiece, both, either, along, together
  rinsed, deveined, divided, softened, beaten, optional, assorted, various, medley, mixture, perfection
  guideline, separately, straight, course, local, nearby, entirely, completely, mostly, fully, already, still
  etwa, etwas, ungefahr, heute, gestern, noch, der, die, das, dem, den, je
`);

/** Words about the taste or the occasion. They count only where they are in a food's name. */
const OPTIONAL_WORDS = parseSet(`
  delicious, tasty, yummy, hearty, refreshing, satisfying, lovely, nice, great, amazing, wonderful
  delightful, scrumptious, flavorful, flavourful, savory, savoury, comforting, wholesome, nutritious
  healthy, indulgent, decadent, generous, modest, decent, solid, hefty, good, perfect, favorite
  favourite, usual, classic, traditional, simple, basic, quick, easy, convenient, handy, juicy, tender
  succulent, fluffy, crisp, crispy, crunchy, creamy, rich, smooth, zesty, tangy, gooey, chewy, flaky
  moist, silky, fragrant, aromatic, golden, colorful, vibrant, warm, warmed, cool, cold, chilled
  icy, steaming, piping, cozy, fizzy, bubbly, freshly, lightly, perfectly, nicely, simply, slightly
  thinly, finely, gently, generously, beautifully, deliciously, just, single, individual, entire
  leftover, leftovers, little, sweet, fresh, fun, treat, meal, dish, side, snack, dessert, drink
  beverage, day, start, started, starting, kicked, kick, off, up, out, all, top, everything, extra
  flavor, flavour, taste, sweetness, crunch, dipping, boost, energy, measure, made, prepared
  heaping, heaped, whopping, dishes, sides, part, enough, oddly, pick, feast, selection
  eaten, style, based, now, first, last, late, early, mid, post, pre, workout, lecker, leckere
  reif, reife
`);

/** General words, which are optional in a sentence. In a search they may be a brand: "Balance". */
export const PROSE_WORDS = parseSet(`
  able, absolute, absolutely, accent, accompaniment, accompany, accompanying, actually, addition
  additional, adds, alternative, although, altogether, always, anything, anyway, appetite
  appetizer, appetizing, array, assortment, authentic, awesome, balanced, beautiful
  began, begin, beginning, beloved, best, better, bliss, bold, brighten, brimming, bring, bringing
  brought, burst, bursting, busy, by, call, cap, capped, capping, carry, casual, centerpiece
  certainly, choice, choices, close, combination, combo, comfort, companion, complement
  complemented, complementing, completed, completing, component, components, conclude, concluded
  consist, content, contrast, couldnt, counter, coupled, crafted, craving, cravings, creaminess
  create, created, creating, curb, daily, definitely, delectable, delicate, delight, delights
  depth, easily, element, elements, elevate, elevated, else, end, ended, ending, energize
  energized, energizing, enhance, enhanced, enhancing, enjoyable, enjoyment, ensure, ensuring
  entree, especially, even, ever, every, excellent, exotic, experience, extras, fancy, fantastic
  fare, feel, feeling, felt, filling, final, find, finish, fix, fixings, flavors, form, found, freshness
  fuel, fueled, fueling, further, gave, get, getting, give, gives, giving, going, goodies
  goodness, gorgeous, guilty, happy, heavenly, help, helped, highlight, highlighted, hit, hits
  hitting, however, hunger, hydrate, hydrated, hydrating, hydration, ideal, if, include
  incorporated, incredible, incredibly, indulge, indulgence, ingredient, ingredients, instead
  invigorating, irresistible, item, items, keep, keeping, keeps, kept, kickstart, kickstarted
  least, leisurely, let, lineup, liven, love, loved, luscious, main, make, makes, making, managed
  mealtime, menu, might, moderate, moderation, moment, mood, mouthwatering, much, must, naturally
  neatly, need, needed, note, nothing, nourishing, nourishment, nutrient, nutrients, nutrition
  offer, offered, offering, once, option, options, other, others, overall, own, paired, pairing
  particularly, per, plate, pleasant, pleasure, plenty, provide, provided, provides, providing, punch
  quench, quenched, quenching, quickly, quiet, realized, refresh, refreshed, refreshment, relax
  relaxing, relished, remaining, resist, rest, reward, richness, right, ritual, rounded, rounding
  routine, same, satisfied, satisfy, seasonal, see, should, show, something, source, specific
  spot, staple, star, straightforward, stuff, substantial, such, sumptuous, sure, sweeten, tasting
  temptation, tempting, texture, textures, than, thing, things, think, thirst, though, thought
  through, tide, tooth, topped, toppings, totally, truly, twist, typical, unwind, usually, via
  want, wanted, warmth, way, welcome, where, whilst, wonderfully, yet, you
`);

/** Words of an aside that the food table also knows, as in "after the game" and "on leg day". */
export const OCCASION_WORDS = parseSet(`
  game, leg, legs, back, chest, shoulder, shoulders, date, bar, club, party, break, run, gym, work
  place, joint, spot, chain, shop, restaurant, cafe, diner, house, truck, stand, buffet, canteen
  takeout, takeaway, delivery, chilly, commute, weather, meeting, meetings
  stay, stayed, hydrated, cooled, picnic, practice, training, session, shift, desk, couch, park
  home, school, office, movie, movies, car, bed, family, friend, friends, kids, wife, husband, mom
  dad, dog, heart, hand, food, fuel, light, full, hungry, fast, round, finish, wash, dip, spread
  wrap, mix, pair, balance, complete, power, spice, protein, carbs, fiber, fibre, fat, time, go
`);

const VERB_OR_ADVERB = /..(ed|ing|ly)$/;
const FOOD_WITH_VERB_ENDING = /(dress|dumpl|fill|frost|herr|pudd|stuff|topp|^w)ing$|eed$|elly$/;

/** Whether `word` looks like a verb or an adverb, or speaks of the occasion. */
export function isNonFoodWord(word: string): boolean {
  return (
    OCCASION_WORDS.has(word) || (VERB_OR_ADVERB.test(word) && !FOOD_WITH_VERB_ENDING.test(word))
  );
}

export function isFunctionWord(word: string): boolean {
  return FUNCTION_WORDS.has(word);
}

export function isOptionalWord(word: string): boolean {
  return OPTIONAL_WORDS.has(word);
}

export function isFillerWord(word: string): boolean {
  return isFunctionWord(word) || isOptionalWord(word);
}

/** What a number counts when it is not an amount of food: "at 7 pm", "a 30 minute run". */
export const NON_FOOD_UNITS = parseSet(`
  am, pm, oclock, uhr, minute, minutes, min, mins, hour, hours, mile, miles, km, reps, sets, days
`);

/** What a number describes when it is part of a name: "6 inch sub", "12 grain bread". */
export const NAME_UNITS = parseSet(
  "inch, inches, cal, cals, calorie, calories, kcal, grain, layer, spice, topping, alarm",
);

const MEALS_BY_WORD = invertLists<Meal>({
  breakfast: "breakfast, brekkie, brunch, fruhstuck",
  lunch: "lunch, lunchtime, mittagessen, mittag, mittags",
  dinner: "dinner, dinnertime, supper, abendessen, abendbrot",
  snack: "snack, snacks, snacked, snacking, snacktime",
});
const WORDS_BEFORE_MEAL_IN_NAME = parseSet(`
  english, irish, roast, tv, full, cooked, instant, school, big, fruit, corn, rice, cheese, carnation
`);
const WORDS_AFTER_MEAL_IN_NAME = parseSet(`
  bar, biscuit, bowl, burrito, cake, casserole, cereal, cracker, drink, essential, link, meat, mix
  muffin, pack, pastry, patty, pizza, potatoe, roll, sandwich, sausage, shake, size, sized, taco
  tart, tea, wrap
`);

/** The meal that the word at `index` names, unless it is in a food's name: "dinner roll". */
export function findNamedMeal(words: string[], index: number): Meal | undefined {
  const meal = MEALS_BY_WORD.get(words[index] ?? "");
  if (!meal || WORDS_BEFORE_MEAL_IN_NAME.has(words[index - 1] ?? "")) return undefined;
  return WORDS_AFTER_MEAL_IN_NAME.has(words[index + 1]?.replace(/s$/, "") ?? "") ? undefined : meal;
}
