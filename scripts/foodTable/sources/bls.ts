import path from "node:path";
import { z } from "zod";
import { findCategory } from "../categories";
import { applyRewrites, type Rewrite } from "../names";
import { findRulePortion } from "../portionRules";
import { numberCell, readCsv } from "../readCsv";
import type { SourceFood } from "../sourceFood";

const rowSchema = z.object({
  bls_code: z.string(),
  name_de: z.string(),
  name_en: z.string(),
  kcal: numberCell,
  protein_g: numberCell,
  carbohydrate_g: numberCell,
  fat_g: numberCell,
  fibre_g: numberCell,
});

/** Additives, and calculated rows for frozen foods after cooking, which repeat the fresh ones. */
const DROPPED_NAME =
  /\(E ?\d{3}|^(?!Potato|French|Fish fing|Pizza).*deep-frozen, (boiled|stewed|steamed|fried|braised|grilled|baked|poached)|fatty tissue|infant|baby food/i;

const ENGLISH_REWRITES: Rewrite[] = [
  [/"/g, ""],
  [/Potatoe\b/, "Potato"],
  [/ \(with fat and salt\)/, ", with fat"],
  [/containig/, "containing"],
  [/deep-frozen/, "frozen"],
  [/fried without fat \(oven\)/, "roasted"],
  [/fried without fat \(pan\)/, "pan-fried without fat"],
  [/ min\. (\d+) % fat in dry matter/, ", $1% fat in dry matter"],
  [/(\d) %/g, "$1%"],
  [
    / \((yeast dough|cake batter|shortcrust pastry|quark oil dough|sponge[^)]*|infusion|ready-made[^)]*)\)/,
    "",
  ],
  [/^Chicken egg/, "Egg"],
  [/ mature$/, ", dry"],
  [/^Yogurt (?=low-fat|mild)/, "Yogurt, "],
  [/min\. ([\d.]+%) to max\. [\d.]+%/, "$1"],
  [/ (egg-free|mature)\b/, ""],
  [
    /(?<=[\w)])(?<!\b(with|and|or|of|in|from|not|hard|soft|hot|cold)) (raw|boiled|stewed|steamed|(pan-|deep-)?fried|braised|grilled|baked|roasted|poached|dried|frozen|canned|smoked|breaded|(un)?sweetened)(?=,|$| without| \()/,
    ", $2",
  ],
];

const GERMAN_REWRITES: Rewrite[] = [
  [/"/g, ""],
  [/ \((Hefeteig|Rührmasse|Mürbeteig|Quark-Öl-Teig|Biskuitmasse|Getränk|Fertigprodukt)\)/, ""],
  [/ bis max\. [\d,]+ %/, ""],
  [/ mind\. (?=\d)/, ", "],
  [/ reif$/, ", trocken"],
  [/ (eifrei|reif)\b/, ""],
  [/ \(mit Fett und Salz\)/, ", mit Fett"],
  [/ \((Plunderteig|Schokobiskuit|Biskuit|Brandmasse|Blätterteig)\)/, ""],
  [/ von (heller\/weißer|dunkler\/brauner) Grundsauce/, ""],
  [/mit Grundsauce dunkel\/braun/, "mit dunkler Sauce"],
  [/mit Grundsauce hell\/weiß/, "mit heller Sauce"],
  [/^(\S+) Fleisch(?=,| [a-z])/, "$1"],
  [/teigwaren/g, "nudeln"],
  [/Teigwaren/g, "Nudeln"],
  [
    /^(Fruchtsaftgetränk|Fruchtsaftschorle|Speiseeis|Brotaufstrich|Puddingpulver) (?=[A-Z])/,
    "$1, ",
  ],
  [
    /^([A-ZÄÖÜ][^ ,]+) (?!mit|und|aus|in|im|vom|von|für|nach|ohne|au|con|sin|al)(?=[a-zäöü])/,
    "$1, ",
  ],
  [
    /(?<=[^,]) (roh|gekocht|gedünstet|gedämpft|gebraten|geschmort|gegrillt|gebacken|frittiert|pochiert|getrocknet|tiefgefroren|geräuchert|paniert|(un)?gesüßt)(?=,|$| ohne| im| \()/,
    ", $1",
  ],
];

/** A bare name means the plain food, and not the frozen one or a dish with a sauce. */
const VARIANT_NAME = /, frozen$| (with|in) .*(sauce|gravy)/;
const VARIANT_PRIOR = -7;

/** Reads the Bundeslebensmittelschlüssel. */
export function readBlsFoods(directory: string): SourceFood[] {
  return readCsv(path.join(directory, "bls.csv"), rowSchema).flatMap((row) => {
    const { kcal, protein_g: proteinG, carbohydrate_g: carbG, fat_g: fatG, fibre_g: fibreG } = row;
    if (kcal === null || proteinG === null || DROPPED_NAME.test(row.name_en)) return [];
    const name = applyRewrites(row.name_en, ENGLISH_REWRITES);
    const category = findCategory("bls", row.bls_code, name);
    return {
      source: "bls",
      code: row.bls_code,
      name,
      germanName: applyRewrites(row.name_de, GERMAN_REWRITES),
      category,
      priorOffset: VARIANT_NAME.test(name) ? VARIANT_PRIOR : 0,
      nutrients: { kcal, proteinG, carbG, fatG, fibreG },
      portion: findRulePortion(category, /\bmature$/.test(row.name_en) ? "dry" : name, kcal),
    };
  });
}
