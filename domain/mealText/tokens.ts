import { findUnit } from "./amountUnits";

/** `text` is as typed. `word` is lower-case, without accents or apostrophes. */
export type Token = { text: string; word: string };

// Shorter runs of letters stay attached to their digits, as in "7up" and "B12".
const MIN_DETACHED_WORD_LENGTH = 3;

const LIST_MARKER = /^[ \t]*(?:[-–—*]\s|[•·▢□☐]|\d{1,2}[.)]\s)/gm;
const UNSPACED_LIST_MARKER = /^[ \t]*[-–—*]/gm;
/** The headings and instructions of a pasted ingredient list. */
const RECIPE_NOTES =
  /^ *(?:(?:ingredients|zutaten)\b[^:\n]*:?|for the [a-z ]+: *$|(?:serves|makes|yields?|servings):? \d.*)|\b(?:cut|chopped|sliced|torn) into [^,\n]*|\b(?:juice|zest) of(?= \d| an? | half)/gim;
const PICTOGRAPHS = /[\u2190-\u2bff\ud800-\udfff\ufe0f\u200b-\u200d]/g;

function foldWord(text: string): string {
  const word = text.toLowerCase();
  if (/^[ -&(-~]*$/.test(word)) return word;
  return word
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .replaceAll("ß", "ss");
}

function normalizeNumbers(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, " $&")
    .normalize("NFKC")
    .replace(/(\d) ?[/⁄] ?(?=\d)/g, "$1/")
    .replace(/(\d)-(?=\d\/\d)/g, "$1 ")
    .replace(/\b([7-9]\d)[ -](\d\d?)\b(?! ?g\b|[.,]\d)/g, (run, lean: string, fat: string) =>
      Number(lean) + Number(fat) === 100 ? `${lean}/${fat}` : run,
    )
    .replace(/(\d) ?(?:%|percent\b|prozent\b)/gi, "$1% ")
    .replace(/(\d)["”″]/g, "$1 inch ")
    .replace(/\b\d{1,2}:\d\d(?!\d)/g, " ")
    .replace(
      /(\d ?)\((\d[\d.,]*[ -]?[a-z. ]{1,12})\)(?= ?(?:can|tin|jar|bag|bottle|box|pack|pkg|cont|block|carton|tub))/gi,
      "$1 $2 ",
    );
}

/** Each pattern with the wording that the later steps, or the food table, know it by. */
const REWORDINGS: [RegExp, string][] = [
  // Abbreviations and contractions.
  [/(^|[\s\d-])fl(?:uid|\.)?[ -]?(?:oz|ounces?)\b/gi, "$1floz"],
  [
    /(^|[\s\d-])(oz|floz|lbs?|tbsp|tsp|approx|ca|dr|mr|mrs|st|stk|pcs?|pck|pkt|msp|jr)\./gi,
    "$1$2 ",
  ],
  [/\bw\/o(?:ut)?\b/gi, " without "],
  [/\bw\//gi, " with "],
  [/\b(?:was|were|is)n['’]t\b/gi, "not"],
  [/\b(today|tonight|morning|evening|yesterday)['’]s/gi, "$1"],
  // Amounts.
  [/\b100[ -]calorie (?=pack|bag)/gi, "calorie size "],
  [/\b(?:the )?whole (?=(?!wheat|grain)(?:[a-z]+ )?pizza)/gi, "one "],
  [/(\d|\ba) stick (?=(?:(?:un)?salted )?butter)/gi, "$1 stick of "],
  [/\bribs?(?= (?:of )?celery)/gi, "stalks"],
  [/(\d)[ -]inch (?:piece |knob )?(?:of )?(?=(?:fresh )?ginger\b)/gi, "$1 cubic inch "],
  [/\b(halbes|1\/2) (?:brat|grill)?h(?:ä|ae)hnchen\b/gi, "$1 roast chicken"],
  // Words whose food depends on their neighbours.
  [/\b(low|high|reduced)(?:er)? in (?=fat|sodium|salt|sugar|protein|fib|cal|carb)/gi, "$1 "],
  [/\b(?:made|prepared) from (?:a )?(powder|concentrate)\b/gi, "$1 reconstituted"],
  [/\bhot ?dogs?(?= (?:served )?[oi]n an? (?:[a-z]+ ){0,3}bun\b)/gi, "$& sandwich"],
  [/\bsalt (and|&) (?=pepper)/gi, "$&black "],
  [/, (?:finely )?minced(?= *(?:$|[,\r\n]))/gi, ""],
  [
    /\b(half|quarter|1\/[24])(?: of)?(?: an?)? (?=chicken *(?:$|[.,+&]| (?:and|with) ))/gi,
    "$1 roast ",
  ],
];

function normalizeWording(text: string): string {
  return REWORDINGS.reduce((result, [pattern, wording]) => result.replace(pattern, wording), text);
}

function separatePunctuation(text: string): string {
  return text
    .replace(/[\r\n;!?|]+|\.+(?!\d)/g, " . ")
    .replace(/(^|\D),|,(?!\d)/g, "$1 , ")
    .replace(/ [-–] |—/g, " , ")
    .replace(/[[{(]/g, " ( ")
    .replace(/[\]})]/g, " ) ")
    .replace(/([a-z]{2}|[\s\d])&/gi, "$1 & ")
    .replace(/[+:]/g, " $& ")
    .replace(/([a-z ])\//gi, "$1 / ")
    .replace(/([a-z%])-/gi, "$1 ")
    .replace(/[~≈"“”„=@_]/g, " ");
}

function separateAmounts(text: string): string {
  return text
    .replace(/[×*]/g, " x ")
    .replace(/(^|[\s\d])x(?=[\s\d]|$)/gi, "$1 x ")
    .replace(/[a-z]+\d?/gi, (run) =>
      run.length > MIN_DETACHED_WORD_LENGTH ? run.replace(/\d/, " $&") : run,
    )
    .replace(/(\d)-?([a-zäöü]+)/gi, (run, digit: string, word: string) =>
      findUnit(foldWord(word)) || word.length >= MIN_DETACHED_WORD_LENGTH
        ? `${digit} ${word}`
        : run,
    );
}

/**
 * Splits `text` into words, numbers and punctuation: "rice(1½cups)" gives rice ( 1 1/2 cups ).
 * Each line break or end of a sentence becomes ".".
 */
export function tokenizeText(text: string): Token[] {
  const unmarkedText = text
    .replace(RECIPE_NOTES, " ")
    .replace(LIST_MARKER, " ")
    .replace(PICTOGRAPHS, " ");
  // On a single line, "-5g" is a negative amount and not a list item.
  const plainText = text.trim().includes("\n")
    ? unmarkedText.replace(UNSPACED_LIST_MARKER, " ")
    : unmarkedText;
  return separateAmounts(separatePunctuation(normalizeWording(normalizeNumbers(plainText))))
    .split(/\s+/)
    .map((tokenText) => ({ text: tokenText, word: foldWord(tokenText) }))
    .filter(({ word }) => word !== "");
}

export function joinTokens(tokens: Token[]): string {
  return tokens.map(({ text }) => text).join(" ");
}
