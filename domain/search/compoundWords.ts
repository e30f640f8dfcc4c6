import type { Vocabulary } from "./vocabulary";

const MIN_PART_LENGTH = 3;

/** Other spacings of `words` that the vocabulary knows: "chick peas" joined, "oatmilk" split. */
export function listRespacings(words: string[], vocabulary: Vocabulary): string[][] {
  const respacings: string[][] = [];
  words.forEach((word, index) => {
    const precedingWords = words.slice(0, index);
    const nextWord = words[index + 1];
    if (nextWord && nextWord.length >= MIN_PART_LENGTH && vocabulary.hasWord(word + nextWord)) {
      respacings.push([...precedingWords, word + nextWord, ...words.slice(index + 2)]);
    }
    for (let offset = MIN_PART_LENGTH; offset <= word.length - MIN_PART_LENGTH; offset++) {
      const firstPart = word.slice(0, offset);
      if (!vocabulary.hasWord(firstPart)) continue;
      // The second alternative skips a letter that was typed in place of the space.
      const secondPart = [word.slice(offset), word.slice(offset + 1)].find(vocabulary.hasWord);
      if (secondPart) {
        respacings.push([...precedingWords, firstPart, secondPart, ...words.slice(index + 1)]);
      }
    }
  });
  return respacings;
}
