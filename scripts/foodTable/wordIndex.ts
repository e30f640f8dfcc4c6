import { getImpliedText } from "@/data/foodTableFormat";
import { getBaseScore, packPosting } from "@/domain/search/candidates";
import type { IndexedWord, WordKind } from "@/domain/search/foodTable";
import { parseLabel } from "@/domain/search/label";
import { BRAND_BONUS, COMMON_PRIOR, getRegionalPrior } from "@/domain/search/matchScore";
import { REGIONS } from "@/domain/search/region";
import { SYNONYMS } from "@/domain/search/synonyms";
import { foldWord, getHead, getPhraseKey, tokenize } from "@/domain/search/terms";
import { findListedBrand } from "./brands";
import type { EntryLabel, TableEntry } from "./entries";

type NumberedLabel = EntryLabel & { entry: TableEntry; entryId: number };

/** How a term is used. The counts are of labels. */
type TermUsage = {
  postings: { posting: number; score: number }[];
  spellings: Set<string>;
  headCount: number;
  genericCount: number;
  productCount: number;
  brandCount: number;
  englishCount: number;
  isCommon: boolean;
  bestScore: number;
};

/** A word of a brand's name identifies the brand when it is this many times rarer elsewhere. */
const MIN_BRAND_SHARE = 3;

export function listBrandNames(brand: string | undefined): string[] {
  return brand ? [brand, ...(findListedBrand(brand)?.spellings ?? [])] : [];
}

function getWordKind({ headCount, genericCount, productCount, brandCount }: TermUsage): WordKind {
  if (brandCount > MIN_BRAND_SHARE * (productCount + MIN_BRAND_SHARE * genericCount))
    return "brand";
  if (headCount > 0) return "food";
  return genericCount > 0 ? "descriptor" : "product";
}

/** Builds the postings, vocabulary, phrases and base scores of `labels`, whose ids are their indexes. */
export function buildWordIndex(labels: NumberedLabel[]) {
  const usages = new Map<string, TermUsage>();
  const phrases = new Set<string>();
  const brandPhrases = new Set<string>();
  const baseScores = REGIONS.map((region) => ({ region, scores: new Int8Array(labels.length) }));

  function getUsage(term: string): TermUsage {
    const usage = usages.get(term) ?? {
      postings: [],
      spellings: new Set([term]),
      headCount: 0,
      genericCount: 0,
      productCount: 0,
      brandCount: 0,
      englishCount: 0,
      isCommon: false,
      bestScore: -Infinity,
    };
    usages.set(term, usage);
    return usage;
  }

  function addSpellings(text: string) {
    for (const token of tokenize(text)) {
      if (!/[ -]/.test(token.text + token.term))
        getUsage(token.term).spellings.add(foldWord(token.text));
    }
  }

  function addBrand(brand: string, gains: Map<string, number>) {
    const isListed = findListedBrand(brand) !== undefined;
    const brandGains = new Map<string, number>();
    for (const brandName of listBrandNames(brand)) {
      const tokens = tokenize(brandName);
      addSpellings(brandName);
      if (isListed) brandPhrases.add(getPhraseKey(brandName));
      for (const { term } of tokens) brandGains.set(term, Math.round(BRAND_BONUS / tokens.length));
    }
    brandGains.forEach((gain, term) => {
      const usage = getUsage(term);
      usage.brandCount += 1;
      usage.englishCount += 1;
      usage.productCount -= gains.has(term) ? 1 : 0;
      usage.isCommon ||= isListed;
      usage.bestScore = Math.max(usage.bestScore, isListed ? COMMON_PRIOR : 0);
      gains.set(term, (gains.get(term) ?? 0) + gain);
    });
  }

  labels.forEach((label, labelId) => {
    const { entry, kind, text, prior } = label;
    const terms = parseLabel(text, getImpliedText(kind, entry), kind === "product");
    const gains = new Map(terms.map(({ term, cost }) => [term, cost]));
    for (const { region, scores } of baseScores) {
      scores[labelId] = getBaseScore(terms, getRegionalPrior(label, region));
    }
    for (const { term, role, cost } of terms) {
      const usage = getUsage(term);
      usage[entry.isProduct ? "productCount" : "genericCount"] += 1;
      if (role === "implied") continue;
      if (!entry.isProduct && role !== "tail") usage.headCount += 1;
      if (kind !== "german") usage.englishCount += 1;
      usage.isCommon ||= !entry.isProduct && prior >= COMMON_PRIOR && kind !== "similar";
      usage.bestScore = Math.max(usage.bestScore, getBaseScore(terms, 2 * prior) + cost);
    }
    addSpellings(text);
    if (entry.brand) addBrand(entry.brand, gains);
    if (!entry.isProduct) phrases.add(getPhraseKey(getHead(text)));
    const baseScore = getBaseScore(terms, prior);
    gains.forEach((gain, term) => {
      getUsage(term).postings.push({
        posting: packPosting(labelId, gain),
        score: baseScore + gain,
      });
    });
  });
  SYNONYMS.forEach((term, word) => usages.get(term)?.spellings.add(word));

  const wordsBySpelling = new Map<string, IndexedWord & { rank: number }>();
  usages.forEach((usage, term) => {
    const { isCommon, englishCount, bestScore, postings } = usage;
    const rank = Math.round(Math.max(bestScore, -200) + 3 * Math.log2(1 + postings.length));
    for (const word of usage.spellings) {
      if (word !== term && usages.has(word)) continue;
      wordsBySpelling.set(word, {
        word,
        term,
        kind: getWordKind(usage),
        isCommon,
        isName: phrases.has(term),
        isGerman: englishCount === 0,
        rank,
      });
    }
  });
  return {
    words: [...wordsBySpelling.values()],
    postingsByTerm: new Map(
      [...usages].map(([term, { postings }]) => [
        term,
        Uint32Array.from(
          postings.sort((left, right) => right.score - left.score),
          ({ posting }) => posting,
        ),
      ]),
    ),
    phrases: [...new Set([...phrases, ...brandPhrases])],
    baseScores,
  };
}
