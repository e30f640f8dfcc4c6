import type { FoodLookup } from "./foodLookup";
import type { Phrase } from "./phrases";
import { parseSet } from "./wordLists";

const DRY_CATEGORIES = parseSet("grain, legume, pasta, rice");
const RAW_CATEGORIES = parseSet("egg, fish, fruit, meat, nuts, poultry, sweet, vegetable");

/** The categories of food that each word is usually said of. */
const CATEGORIES_BY_STATE = new Map([
  ["dry", DRY_CATEGORIES],
  ["trocken", DRY_CATEGORIES],
  ["raw", RAW_CATEGORIES],
  ["roh", RAW_CATEGORIES],
  ["uncooked", new Set([...DRY_CATEGORIES, ...RAW_CATEGORIES])],
  ["cooked", new Set([...DRY_CATEGORIES, ...RAW_CATEGORIES])],
]);

function findStateCategories(phrase: Phrase | undefined): Set<string> | undefined {
  return phrase?.linkText === "" ? CATEGORIES_BY_STATE.get(phrase.words[0]?.word ?? "") : undefined;
}

/** Whether the first word of the phrase at `index` says how the food before it was weighed. */
async function startsWithPreviousState(phrases: Phrase[], index: number, lookup: FoodLookup) {
  const [previous, phrase, next] = [phrases[index - 1], phrases[index], phrases[index + 1]];
  const categories = findStateCategories(phrase);
  if (!previous?.amount?.isTrailing || !phrase || !categories || phrase.words.length < 2) {
    return false;
  }
  if (next?.words.length === 1 && findStateCategories(next)) return true;

  async function canHaveState(words: Phrase["words"]): Promise<boolean> {
    const match = await lookup.findBestMatch(await lookup.selectText(words));
    return Boolean(categories?.has(match?.food.category ?? ""));
  }
  return (await canHaveState(previous.words)) && !(await canHaveState(phrase.words.slice(1)));
}

/** Gives the "dry" of "rice 100g dry chicken 200g" a phrase of its own, which describes the rice. */
export async function separateWeighingStates(phrases: Phrase[], lookup: FoodLookup) {
  const separatedPhrases: Phrase[] = [];
  for (const [index, phrase] of phrases.entries()) {
    if (await startsWithPreviousState(phrases, index, lookup)) {
      separatedPhrases.push(
        { ...phrase, words: phrase.words.slice(0, 1), amount: null },
        { ...phrase, words: phrase.words.slice(1), link: "stop" },
      );
    } else {
      separatedPhrases.push(phrase);
    }
  }
  return separatedPhrases;
}
