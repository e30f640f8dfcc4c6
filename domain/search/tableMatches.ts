import { memoizeByText } from "../collections";
import { selectCandidates } from "./candidates";
import type { IndexedLabel } from "./foodTable";
import { parseLabel } from "./label";
import { UNCOOKED_TERMS } from "./lexicon";
import {
  COMMON_PRIOR,
  FLAGSHIP_PRIOR,
  getRegionalPrior,
  scoreLabel,
  type MatchScore,
  type ParsedLabel,
} from "./matchScore";
import { listRespacings, readQueryWords, type QueryContext, type QueryWord } from "./queryWords";
import type { Region } from "./region";
import { extractTerms, tokenize, type Token } from "./terms";

export type TableMatch = MatchScore & { label: IndexedLabel };

export type TableQuery = QueryContext & { region: Region; prefersRaw: boolean };

/** More than a screen of results, since estimates differ from scores and entries have aliases. */
const CANDIDATE_COUNT = 44;
const MAX_RESPACING_COUNT = 3;
const RESPACING_PENALTY = 4;
/** An alias such as "chestnut mushrooms" says little about a query that has only part of it. */
const PARTIAL_ALIAS_PENALTY = 10;
const RAW_BONUS = 8;

const parsedLabels = new WeakMap<IndexedLabel, ParsedLabel>();

const listBrandTerms = memoizeByText(extractTerms);

export function getParsedLabel(label: IndexedLabel): ParsedLabel {
  const parsedLabel = parsedLabels.get(label) ?? {
    terms: parseLabel(label.text, label.impliedText, label.kind === "product"),
    brandTerms: label.brandNames.map(listBrandTerms),
    isProduct: label.kind === "product",
    isCommon: label.prior >= (label.brandNames.length > 0 ? FLAGSHIP_PRIOR : COMMON_PRIOR),
  };
  parsedLabels.set(label, parsedLabel);
  return parsedLabel;
}

export function listRequiredWords(words: QueryWord[]): string[] {
  return words.filter(({ isOptional }) => !isOptional).map(({ text }) => text);
}

/** The words of a "similar" label that are not words of the food that it leads to. */
function listAbsentWords(words: QueryWord[], label: IndexedLabel): string[] {
  const foodTerms = extractTerms(label.impliedText);
  const absentWords = listRequiredWords(words.filter(({ term }) => !foodTerms.includes(term)));
  return absentWords.length > 0 ? absentWords : listRequiredWords(words);
}

function matchLabel(words: QueryWord[], label: IndexedLabel, query: TableQuery): TableMatch {
  const parsedLabel = getParsedLabel(label);
  const match = Object.assign(scoreLabel(words, parsedLabel), { label });
  match.score += getRegionalPrior(label, query.region);
  if (label.prior >= COMMON_PRIOR && !match.namesHead) match.score -= PARTIAL_ALIAS_PENALTY;
  if (query.prefersRaw && parsedLabel.terms.some(({ term }) => UNCOOKED_TERMS.has(term))) {
    match.score += RAW_BONUS;
  }
  if (label.kind === "similar") match.unmatchedWords = listAbsentWords(words, label);
  return match;
}

async function readCandidates(words: QueryWord[], { index, region }: TableQuery) {
  const [postingsByTerm, baseScores] = await Promise.all([
    index.readPostings(words.flatMap(({ matchKinds }) => [...matchKinds.keys()])),
    index.readBaseScores(region),
  ]);
  return index.readLabels(selectCandidates(words, postingsByTerm, baseScores, CANDIDATE_COUNT));
}

/** Rejects a partial match of an alias, such as "michelob ultra" for "monster ultra". */
function isRelevant(
  words: QueryWord[],
  { label, namesHead, namesSubject, unmatchedWords }: TableMatch,
): boolean {
  if (label.kind === "similar") return namesHead && words.length >= tokenize(label.text).length;
  const isAlias = label.kind === "alias" || label.kind === "synonym";
  return !isAlias || namesSubject || unmatchedWords.length === 0;
}

async function rankEntries(tokens: Token[], query: TableQuery) {
  const words = await readQueryWords(tokens, query);
  const labels = await readCandidates(words, query);
  const matchesByEntry = new Map<number, TableMatch>();
  labels
    .map((label) => matchLabel(words, label, query))
    .filter((match) => isRelevant(words, match))
    .sort((left, right) => right.score - left.score)
    .forEach((match) => {
      if (!matchesByEntry.has(match.label.entryId)) matchesByEntry.set(match.label.entryId, match);
    });
  return { words, matches: [...matchesByEntry.values()] };
}

/** The table's entries for `tokens`, best first, under the spacing of the words that fits best. */
export async function findTableMatches(
  tokens: Token[],
  query: TableQuery,
): Promise<{ words: QueryWord[]; matches: TableMatch[] }> {
  const { words, matches } = await rankEntries(tokens, query);
  const [topMatch] = matches;
  const hasConfidentMatch =
    topMatch?.unmatchedWords.length === 0 &&
    (topMatch.namesBrand || (topMatch.namesHead && topMatch.label.prior >= COMMON_PRIOR));
  if (hasConfidentMatch) return { words, matches };

  const respacings = (await listRespacings(words, query.index)).slice(0, MAX_RESPACING_COUNT);
  const rankings = await Promise.all(
    respacings.map((respacing) => rankEntries(respacing, { ...query, isLastWordPartial: false })),
  );
  const getTopScore = (ranking: TableMatch[]) => ranking[0]?.score ?? -Infinity;
  const bestMatches = rankings
    .map((ranking) => ranking.matches.filter(({ unmatchedWords }) => unmatchedWords.length === 0))
    .reduce(
      (best, next) => (getTopScore(next) - RESPACING_PENALTY > getTopScore(best) ? next : best),
      matches,
    );
  return { words, matches: bestMatches };
}
