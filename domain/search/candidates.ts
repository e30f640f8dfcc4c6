import { clampToRange } from "../numbers";
import { sumBy } from "../statistics";
import type { LabelTerm } from "./label";
import { MATCH_KINDS, type QueryWord } from "./queryWords";

const GAIN_BITS = 8;
const GAIN_MASK = 2 ** GAIN_BITS - 1;
/** Keeps the labels that have every word among the candidates, however long their names. */
const FOUND_WORD_GAIN = 60;
const BEST_POSTING_COUNT = 80;
const INT8_RANGE = { min: -128, max: 127 };

/** One label that has a term, and what it gains when that is typed. The best labels come first. */
export function packPosting(labelId: number, gain: number): number {
  return (labelId << GAIN_BITS) | gain;
}

/** A label's score before any of its terms is typed. */
export function getBaseScore(label: LabelTerm[], regionalPrior: number): number {
  const totalCost = sumBy(label, ({ cost }) => cost);
  return clampToRange(regionalPrior - totalCost, INT8_RANGE);
}

function countPostings(
  { matchKinds }: QueryWord,
  postingsByTerm: Map<string, Uint32Array>,
): number {
  return sumBy([...matchKinds.keys()], (term) => postingsByTerm.get(term)?.length ?? 0);
}

/** Sums, for each label that has a required word, the gain of each word's best term. */
function accumulateGains(
  words: QueryWord[],
  postingsByTerm: Map<string, Uint32Array>,
  labelCount: number,
) {
  const gains = new Int16Array(labelCount);
  const lastWordNumbers = new Uint8Array(labelCount);
  const labelIds: number[] = [];
  const requiredWords = words
    .filter(({ isOptional }) => !isOptional)
    .sort(
      (left, right) => countPostings(left, postingsByTerm) - countPostings(right, postingsByTerm),
    );
  const orderedWords = [...requiredWords, ...words.filter(({ isOptional }) => isOptional)];

  orderedWords.forEach(({ matchKinds, weight, isOptional }, wordIndex) => {
    const wordNumber = wordIndex + 1;
    for (const [term, kind] of matchKinds) {
      if (isOptional && kind === "equivalent") continue;
      const postings = postingsByTerm.get(term) ?? [];
      const { penalty, isFound } = MATCH_KINDS[kind];
      const foundGain = isFound && !isOptional && kind !== "broader" ? FOUND_WORD_GAIN : 0;
      const wordGain = Math.max(0, weight - penalty) + foundGain;
      // A label that first occurs at the last word matches no other, so only the top postings count.
      const isLastWord = wordNumber === (kind === "exact" ? words : requiredWords).length;
      const newLabelLimit = isOptional ? 0 : isLastWord ? BEST_POSTING_COUNT : postings.length;
      const endIndex =
        wordNumber === 1 ? Math.min(newLabelLimit, postings.length) : postings.length;
      // An indexed loop: without a JIT compiler, an iterator takes several times as long.
      for (let index = 0; index < endIndex; index++) {
        const posting = postings[index] ?? 0;
        const labelId = posting >>> GAIN_BITS;
        const lastWordNumber = lastWordNumbers[labelId];
        if (lastWordNumber === 0) {
          if (index >= newLabelLimit) continue;
          labelIds.push(labelId);
        } else if (lastWordNumber === wordNumber) continue;
        lastWordNumbers[labelId] = wordNumber;
        gains[labelId] = (gains[labelId] ?? 0) + wordGain + (posting & GAIN_MASK);
      }
    }
  });
  return { gains, labelIds };
}

/** The `count` labels with the best estimated scores, in label order. `scoreLabel` ranks them. */
export function selectCandidates(
  words: QueryWord[],
  postingsByTerm: Map<string, Uint32Array>,
  baseScores: Int8Array,
  count: number,
): number[] {
  const { gains, labelIds } = accumulateGains(words, postingsByTerm, baseScores.length);
  const topCandidates: { labelId: number; score: number }[] = [];
  let minScore = -Infinity;
  for (let index = 0; index < labelIds.length; index++) {
    const labelId = labelIds[index] ?? 0;
    const score = (gains[labelId] ?? 0) + (baseScores[labelId] ?? 0);
    if (score <= minScore) continue;
    const rank = topCandidates.findLastIndex((candidate) => candidate.score >= score) + 1;
    topCandidates.splice(rank, 0, { labelId, score });
    if (topCandidates.length > count) minScore = topCandidates.pop()?.score ?? minScore;
  }
  return topCandidates.map(({ labelId }) => labelId).sort((left, right) => left - right);
}
