import { getHead } from "@/domain/search/terms";

type Rewrite = [pattern: RegExp, replacement: string];

const SPELLING_FIXES: Rewrite[] = [
  [/\s+/g, " "],
  [/ ?,(?!\d) ?/g, ", "],
  [/ ?-> ARCHIVE/, ""],
  [/\(s\)/g, ""],
  [/\(average food\)/, "(average)"],
  [/\b(Yoghurt|cabbage)or\b/, "$1 or"],
  [/Yoghurt/, "Yogurt"],
  [/\b(seasonned|seasoneded)\b/, "seasoned"],
  [/Molokhia,? ?beef-based mdish/, "Molokhia, beef-based dish"],
  [/\ba oignon\b/, "an onion"],
  [/\b(wih|whith|w)\b/g, "with"],
  [/\bwo\b/, "without"],
  [/\baw\b/, "raw"],
  [/\beg\./, "e.g."],
  [/végétables/, "vegetables"],
  [/moringaleaves/, "moringa leaves"],
  [/Vicoria ananas/, "Victoria pineapple"],
  [/tradtion|traditionnal/, "traditional"],
  [/\bMaiz\b/, "Maize"],
  [/pastryt/, "pastry"],
  [/knuckle oh ham/, "knuckle of ham"],
  [/based desert/, "based dessert"],
  [/\brhum\b/, "rum"],
  [/buffala's/, "buffalo"],
  [/artifical/, "artificial"],
  [/ormineral/, "or mineral"],
  [/miscellaneaous/, "miscellaneous"],
  [/fortifed/, "fortified"],
  [/hazelut/, "hazelnut"],
  [/\blavour/, "flavour"],
  [/cerels/, "cereal"],
  [/\bcoffe\b/, "coffee"],
  [/fa minimumt/, "fat minimum"],
  [/strols/, "sterols"],
  [/alohol/, "alcohol"],
  [/fluride/, "fluoride"],
  [/Chick pea/, "Chickpea"],
  [/Meat balls/, "Meatballs"],
  [/Pop-corn/, "Popcorn"],
];

const EVERYDAY_WORDING: Rewrite[] = [
  [/,? pre-?packed/, ""],
  [/, to be reheated/, ""],
  [/, flesh without skin/g, ", peeled"],
  [/, flesh and skin/, ", with skin"],
  [/, (without seeds|pitted)\b/g, ""],
  [/,? from cow's milk/, ""],
  [/boiled\/cooked in water/, "boiled"],
  [/roasted\/baked/, "roasted"],
  [/grilled\/pan-fried/, "grilled"],
  [/sautéed\/pan-fried/, "pan-fried"],
  [/dehydrated,? (and )?reconstituted/, "made from powder"],
  [/dried or dehydrated/, "dried"],
  [/(sampled in|from) the island (of )?La /, "from "],
  [/^French bean/, "Green beans"],
  [/^Garden peas/, "Peas"],
  [/^Sweet pepper/, "Bell pepper"],
  [/^Courgette or zucchini/, "Zucchini"],
  [/^Shrimp or prawn/, "Shrimp"],
  [/^European pilchard or sardine/, "Sardine"],
  [/^Button mushroom or cultivated mushroom/, "Button mushroom"],
  [/^Yogurt or fermented milk/, "Yogurt"],
  [/^Quark or dairy specialty/, "Quark"],
  [/^Sandwich loaf/, "Sliced bread"],
  [/^Turkey, escalope/, "Turkey breast"],
  [/^(Beef|Veal), minced steak/, "$1 mince"],
  [/^(Almond|Soy|Oat|Rice|Chestnut) drink/, "$1 milk"],
  [/^Carbonated beverage or (fruit )?soft drink/, "Fizzy $1drink"],
  [/^Soup, ([^,(]+)(?=,|$)/, "$1 soup"],
];

function applyRewrites(name: string, rewrites: Rewrite[]): string {
  const text = rewrites
    .reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), name)
    .replace(/[, ]+$/, "")
    .trim();
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Ciqual's name with its spacing and spelling corrected. */
export function correctName(publishedName: string): string {
  return applyRewrites(publishedName, SPELLING_FIXES);
}

/** The corrected name in shorter, everyday words. Two foods can shorten to the same name. */
export function shortenName(publishedName: string): string {
  return applyRewrites(correctName(publishedName), EVERYDAY_WORDING);
}

/** The alternatives that start a name: "Lard" and "pork fat" for "Lard or pork fat". */
export function listAlternativeNames(name: string): string[] {
  const alternatives = getHead(name).split(" or ");
  return alternatives.length > 1 ? alternatives : [];
}
