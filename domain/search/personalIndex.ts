import type { FoodTable, TableEntry } from "./foodTable";
import { createNameIndex, type Match, type NameIndex } from "./nameIndex";
import type { PersonalFood } from "./personalFood";
import { buildWordPostings } from "./wordPostings";

/** Table foods are found through the table's index, so only the other foods are indexed here. */
export type PersonalIndex = {
  personalFoods: PersonalFood[];
  foodsByEntry: Map<TableEntry, PersonalFood>;
  foodsByLabel: Map<string, PersonalFood[]>;
  labelIndex: NameIndex<string>;
};

const MAX_OWN_RESULTS = 8;
const MAX_INCIDENTAL_RESULTS = 3;
const LOG_COUNT_WEIGHT = 0.8;

function createLabelIndex(labels: string[]): NameIndex<string> {
  const getNames = (label: string) => [label];
  const wordPostings = buildWordPostings(labels.map(getNames));
  return createNameIndex({ items: labels, wordPostings, getNames });
}

/** Reuses the name index of `previous` when the names are unchanged, as they are after a log. */
export function createPersonalIndex(
  personalFoods: PersonalFood[],
  table: FoodTable,
  previous?: PersonalIndex,
): PersonalIndex {
  const foodsByEntry = new Map<TableEntry, PersonalFood>();
  const foodsByLabel = new Map<string, PersonalFood[]>();
  for (const personalFood of personalFoods) {
    const { name, brand } = personalFood.food;
    const entry = table.findEntry(personalFood.food);
    const label = brand ? `${name}, ${brand}` : name;
    if (entry) foodsByEntry.set(entry, personalFood);
    else foodsByLabel.set(label, [...(foodsByLabel.get(label) ?? []), personalFood]);
  }

  const labels = [...foodsByLabel.keys()];
  const hasSameLabels =
    previous?.foodsByLabel.size === labels.length &&
    labels.every((label) => previous.foodsByLabel.has(label));
  const labelIndex = hasSameLabels ? previous.labelIndex : createLabelIndex(labels);
  return { personalFoods, foodsByEntry, foodsByLabel, labelIndex };
}

function getRankScore({ textScore, item }: Match<PersonalFood>): number {
  return textScore + LOG_COUNT_WEIGHT * Math.log2(1 + item.logCount);
}

/** The personal foods to list above `tableMatches`, best first. */
export function findOwnFoods(
  terms: string,
  { foodsByEntry, foodsByLabel, labelIndex }: PersonalIndex,
  tableMatches: Match<TableEntry>[],
): PersonalFood[] {
  const [topTableMatch] = tableMatches;
  const createdMatches = labelIndex
    .findMatches(terms)
    .flatMap((match) => (foodsByLabel.get(match.item) ?? []).map((item) => ({ ...match, item })));
  // A logged table food that matches incidentally keeps its rank among the table's results.
  const loggedMatches = tableMatches.flatMap((match) => {
    const item = foodsByEntry.get(match.item);
    return item && (match.matchesSubject || !topTableMatch?.matchesSubject)
      ? { ...match, item }
      : [];
  });

  const maxErrorLevel = Math.min(
    topTableMatch?.errorLevel ?? Infinity,
    createdMatches[0]?.errorLevel ?? Infinity,
  );
  const matches = [...createdMatches, ...loggedMatches]
    .filter((match) => match.errorLevel <= maxErrorLevel)
    .sort((left, right) => getRankScore(right) - getRankScore(left));

  const hasTableAnswer =
    topTableMatch?.matchesSubject && topTableMatch.errorLevel === maxErrorLevel;
  const incidentalMatches = hasTableAnswer ? matches.filter((match) => !match.matchesSubject) : [];
  const excessMatches = new Set(incidentalMatches.slice(MAX_INCIDENTAL_RESULTS));
  return matches
    .filter((match) => !excessMatches.has(match))
    .slice(0, MAX_OWN_RESULTS)
    .map((match) => match.item);
}
