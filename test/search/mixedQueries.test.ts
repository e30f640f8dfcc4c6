import path from "node:path";
import { beforeAll, describe, expect, it } from "vitest";
import { z } from "zod";
import { REGIONS } from "@/domain/search/region";
import { getHead, getPhraseKey } from "@/domain/search/terms";
import { readCsv } from "@/scripts/foodTable/readCsv";
import { findFirst } from "./searchFixture";

/**
 * Model-labelled. A food is right if it has the typed name, or if `pattern` matches "name @brand".
 * Some searches are for foods that the table lacks.
 */
const QUERIES = readCsv(
  path.join(__dirname, "mixedQueries.csv"),
  z.object({ region: z.enum(REGIONS), text: z.string(), pattern: z.string() }),
  ";",
);

const MAX_MISS_COUNT = 57;
const MAX_WRONG_EXACT_COUNT = 9;

describe("searches for staples, UK foods, home dishes, German words, brands and chains", () => {
  const misses: { description: string; isExact: boolean }[] = [];

  beforeAll(async () => {
    for (const { region, text, pattern } of QUERIES) {
      const { name, brand, isExact = false } = await findFirst(text, { region });
      const result = brand ? `${name} @${brand}` : `${name} `;
      const isRight =
        new RegExp(pattern, "i").test(result) ||
        getPhraseKey(getHead(name ?? "")) === getPhraseKey(text);
      if (!isRight) misses.push({ description: `${text}: ${result}`, isExact });
    }
  }, 120_000);

  it("lead with the right food", () => {
    const descriptions = misses.map(({ description }) => description);
    expect(descriptions.length, descriptions.join("\n")).toBeLessThanOrEqual(MAX_MISS_COUNT);
  });

  it("seldom mark another food as exact", () => {
    const descriptions = misses
      .filter(({ isExact }) => isExact)
      .map(({ description }) => description);
    expect(descriptions.length, descriptions.join("\n")).toBeLessThanOrEqual(MAX_WRONG_EXACT_COUNT);
  });
});
