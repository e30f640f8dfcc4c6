import { splitWords } from "./terms";

/** Each word with the positions of the items whose names contain it. */
export type WordPostings = [word: string, positions: number[]][];

export function buildWordPostings(namesByPosition: string[][]): WordPostings {
  const positionsByWord = new Map<string, number[]>();
  namesByPosition.forEach((names, position) => {
    for (const word of new Set(names.flatMap(splitWords))) {
      const positions = positionsByWord.get(word);
      if (positions) positions.push(position);
      else positionsByWord.set(word, [position]);
    }
  });
  return [...positionsByWord];
}
