import type { RecordPortion, TableSource } from "@/data/foodTableFormat";
import { MAX_MEASURES } from "@/domain/food";
import type { FoodCategory } from "@/domain/foodCategory";
import { roundHalfUp } from "@/domain/numbers";
import type { DietClass, IndexedLabel } from "@/domain/search/foodTable";
import { COMMON_PRIOR } from "@/domain/search/matchScore";
import { REGIONS, type Region } from "@/domain/search/region";
import { extractTerms, getHead, getPhraseKey, tokenize } from "@/domain/search/terms";
import { findListedBrand, getFlagshipPrior } from "./brands";
import { classifyDiet, refineCategory } from "./categories";
import type { CommonFood } from "./commonFoods";
import type { FoodGroup } from "./mergeFoods";
import { convertToAmerican, convertToBritish } from "./names";
import type { SourceFood } from "./sourceFood";
import { mergeMeasures } from "./sources/usdaMeasures";

export type EntryLabel = Pick<IndexedLabel, "kind" | "text" | "prior" | "regions">;

/** One row of the search results. `regions` of a record are those in which the row shows it. */
export type TableEntry = {
  name: string;
  usName: string;
  germanName?: string;
  brand?: string;
  impliedText: string;
  category: FoodCategory;
  diet: DietClass | null;
  isProduct: boolean;
  isProteinStaple: boolean;
  labels: EntryLabel[];
  records: (SourceFood & { regions: Region[] })[];
};

/** `prior` ranks an uncurated food of the source. `origin` tells two foods of one name apart. */
const SOURCES: Record<TableSource, { region: Region | null; prior: number; origin: string }> = {
  usda: { region: "US", prior: 7, origin: "US average" },
  sr: { region: "US", prior: 0, origin: "USDA reference" },
  cofid: { region: "GB", prior: 6, origin: "UK" },
  ciqual: { region: "EU", prior: 4, origin: "France" },
  bls: { region: "DE", prior: 3, origin: "Germany" },
  branded: { region: "US", prior: -24, origin: "" },
  menustat: { region: "US", prior: -24, origin: "" },
  estimate: { region: null, prior: 0, origin: "" },
};
const TIER_PRIORS = {
  common: COMMON_PRIOR + 4,
  staple: COMMON_PRIOR + 7,
  protein: COMMON_PRIOR + 9,
};
const ALIAS_PENALTY = 1;
/** With the bonus for its region this beats every tier, and without it none. */
const REGIONAL_ALIAS_PRIOR = TIER_PRIORS.protein + 1;
const SIMILAR_LABEL_PENALTY = 3;
const UNCOOKED_PENALTY = 4;
const RAW_CATEGORIES: FoodCategory[] = ["fruit", "nuts", "vegetable"];
const MENU_CATEGORIES: FoodCategory[] = ["pizza", "sandwich"];
const PACK_UNITS = ["bag", "bar", "bottle", "can", "scoop"];
const US_UNIT_NAMES = new Map(
  Object.entries({ omelette: "omelet", pot: "container", sachet: "packet" }),
);
const VOLUME_UNITS = ["cup", "tbsp", "tsp"];

function listHomeRegions(members: SourceFood[]): Region[] {
  return REGIONS.filter((region) =>
    members.some(({ source }) => SOURCES[source].region === region),
  );
}

function getSourcePrior({ source, brand, name, category, priorOffset = 0 }: SourceFood): number {
  const isUncooked = name.includes(", raw") && !RAW_CATEGORIES.includes(category);
  if (!brand) return SOURCES[source].prior + priorOffset - (isUncooked ? UNCOOKED_PENALTY : 0);
  const flagshipPrior = getFlagshipPrior(brand, name);
  // Among a brand's best-known items, their listed order counts for more than the source's hints.
  return (
    SOURCES.branded.prior +
    flagshipPrior +
    Math.round(flagshipPrior > 0 ? priorOffset / 3 : priorOffset)
  );
}

/** "Goldbutt/Scholle, roh" is "Goldbutt, roh" and "Scholle, roh". */
function listGermanNames(name: string | undefined): string[] {
  if (!name) return [];
  const [, heads, rest] = /^(\p{L}+(?:\/\p{Lu}\p{L}+)+)([, ].*|)$/u.exec(name) ?? [];
  return heads ? heads.split("/").map((head) => head + rest) : [name];
}

/** A record's own names. A description that only reorders the name's words adds nothing. */
function listSourceLabels(food: SourceFood, regions: Region[]): EntryLabel[] {
  const prior = getSourcePrior(food);
  const { name, description = name, germanName } = food;
  const nameTerms = extractTerms(name);
  const addsWords = tokenize(description).some(({ term }) => !nameTerms.includes(term));
  const isMenuItem = food.source === "menustat" || MENU_CATEGORIES.includes(food.category);
  const isPackName = food.brand
    ? !isMenuItem || getFlagshipPrior(food.brand, name) > 0
    : food.source === "branded";
  const labels: EntryLabel[] = [
    { kind: isPackName ? "product" : "name", text: food.searchName ?? name, prior, regions },
  ];
  if (addsWords) labels.push({ kind: "alias", text: description, prior, regions });
  for (const text of listGermanNames(germanName)) {
    labels.push({ kind: "german", text, prior, regions: ["DE"] });
  }
  return labels;
}

function listCuratedLabels({ tier, name, us_name, aliases, german }: CommonFood): EntryLabel[] {
  const prior = TIER_PRIORS[tier];
  const regions = [...REGIONS];
  // With its head as an alias, a food is not ranked below others for the length of its name.
  const listWithHead = (text: string) => [text, getHead(text)];
  const aliasLabels = aliases.map((alias): EntryLabel => {
    const region = REGIONS.find((region) => alias.startsWith(`${region}:`));
    const text = alias.replace(/^(~|\w\w:)/, "");
    if (region) return { kind: "alias", text, prior: REGIONAL_ALIAS_PRIOR, regions: [region] };
    if (alias.startsWith("~"))
      return { kind: "similar", text, prior: prior - SIMILAR_LABEL_PENALTY, regions };
    // A synonym's state ("Penne, cooked") is a cost that other aliases do not have.
    if (/^[A-Z]/.test(text))
      return {
        kind: "synonym",
        text,
        prior: prior + (text.includes(",") ? 1 : -ALIAS_PENALTY),
        regions,
      };
    return { kind: "alias", text, prior: prior - ALIAS_PENALTY, regions };
  });
  return [
    ...[name, us_name]
      .filter(Boolean)
      .flatMap(listWithHead)
      .map((text): EntryLabel => ({ kind: "alias", text, prior, regions })),
    ...aliasLabels,
    ...german
      .flatMap(listWithHead)
      .map((text): EntryLabel => ({ kind: "german", text, prior, regions: ["DE"] })),
  ];
}

/** The first label of each wording. A German word that is also the English one adds nothing. */
function dropRepeatedLabels(labels: EntryLabel[]): EntryLabel[] {
  const keys = labels.map(({ text }) => getPhraseKey(text));
  const outranks = (earlier: EntryLabel, label: EntryLabel) =>
    earlier.prior >= label.prior &&
    label.regions.every((region) => earlier.regions.includes(region));
  return labels.filter(
    (label, index) =>
      keys[index] !== "" &&
      !labels
        .slice(0, index)
        .some(
          (earlier, earlierIndex) => keys[earlierIndex] === keys[index] && outranks(earlier, label),
        ),
  );
}

/** A US record keeps the survey's weights of a slice, a bagel or a cup. Others take the curated. */
function getCuratedPortion(commonFood: CommonFood, food: SourceFood): RecordPortion {
  const isUsFood = SOURCES[food.source].region === "US";
  const surveyMeasures = food.source === "usda" ? food.portion.measures : [];
  const measures = commonFood.measures.map(({ name, grams }) => {
    const surveyG = surveyMeasures.find((measure) => measure.name === name)?.grams ?? grams;
    const isSameUnit = surveyG < grams * 2 && surveyG > grams / 2 && !PACK_UNITS.includes(name);
    return {
      name: (isUsFood && US_UNIT_NAMES.get(name)) || name,
      grams: isSameUnit ? surveyG : grams,
    };
  });
  const [curatedUnit] = commonFood.measures;
  const unitCount = commonFood.portion_g / (curatedUnit?.grams ?? NaN);
  const isCounted =
    Number.isInteger(unitCount * 2) &&
    (unitCount === 1 || !VOLUME_UNITS.includes(curatedUnit?.name ?? ""));
  const grams = isCounted
    ? roundHalfUp(unitCount * (measures[0]?.grams ?? 0), 1)
    : commonFood.portion_g;
  return { grams, measures };
}

function listRecords({ members, commonFood }: FoodGroup): TableEntry["records"] {
  const surveyMeasures = members
    .filter(({ source }) => source === "usda" || source === "sr")
    .map(({ portion }) => portion.measures);
  const findShownFood = (region: Region) =>
    members.find(({ source }) => SOURCES[source].region === region) ?? members[0];
  return members.map((food) => {
    const portion = commonFood ? getCuratedPortion(commonFood, food) : food.portion;
    const sharedMeasures = food.brand ? [] : surveyMeasures;
    // One slot stays free for the millilitre of a drink.
    const measures = mergeMeasures(portion.measures, ...sharedMeasures).slice(0, MAX_MEASURES - 1);
    const regions = REGIONS.filter((region) => findShownFood(region) === food);
    return { ...food, portion: { ...portion, measures }, regions };
  });
}

function createEntry(group: FoodGroup): TableEntry {
  const { members, commonFood } = group;
  const [{ source, isHidden, impliedText, ...firstFood }] = members;
  const brand = commonFood ? undefined : firstFood.brand;
  const isProduct = !commonFood && (brand !== undefined || source === "branded");
  const name = commonFood?.name ?? firstFood.name;
  const category = commonFood ? refineCategory(firstFood.category, name) : firstFood.category;
  const diet = classifyDiet(`${name}, ${impliedText ?? ""}`, category);
  // A recipe's name can show that it has meat or fish, but not that it has none.
  const isDietKnown = source !== "estimate" || diet === "meat" || diet === "pescatarian";
  const sourceLabels = members
    .filter((food) => !commonFood || food.source !== "branded")
    .flatMap((food) => listSourceLabels(food, listHomeRegions(members)));
  const labels = commonFood ? [...listCuratedLabels(commonFood), ...sourceLabels] : sourceLabels;
  return {
    name: isProduct ? name : convertToBritish(name),
    usName: commonFood?.us_name || (isProduct ? name : convertToAmerican(name)),
    germanName: commonFood?.german[0] ?? members.find((food) => food.germanName)?.germanName,
    brand,
    impliedText: [impliedText, brand && findListedBrand(brand)?.implied].filter(Boolean).join(" "),
    category,
    diet: isDietKnown ? diet : null,
    isProduct,
    isProteinStaple: commonFood?.tier === "protein",
    labels:
      isHidden && !commonFood ? [] : dropRepeatedLabels(isProduct ? labels.slice(0, 1) : labels),
    records: listRecords(group),
  };
}

/** The table's rows. Where two generic foods have one name, the later one states its origin. */
export function createEntries(groups: FoodGroup[]): TableEntry[] {
  const usedNames = new Set<string>();
  return groups.map((group) => {
    const entry = createEntry(group);
    if (entry.isProduct || entry.labels.length === 0) return entry;
    const nameKeys = [entry.name, entry.usName].map(getPhraseKey);
    const isDuplicateName = !group.commonFood && nameKeys.some((key) => usedNames.has(key));
    nameKeys.forEach((key) => usedNames.add(key));
    const suffix = isDuplicateName ? ` (${SOURCES[group.members[0].source].origin})` : "";
    return { ...entry, name: entry.name + suffix, usName: entry.usName + suffix };
  });
}
