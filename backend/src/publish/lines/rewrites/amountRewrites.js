// An amount in words, or with words inside it, becomes a figure and its unit.
import { NUMBER, NUMBER_WORD, numberValue } from "@arrowroot/recipe-rules/numbers";
import { pattern } from "../../text/pattern.js";
import { FIGURES, LENGTHS, SIZE, SIZES, SPOON } from "../words/linePatterns.js";

const FULLNESS =
  "(?:s?lightly )?(?:heap(?:ed|ing)|rounded)|level|(?:very )?scant|generous|good|small|large|big|(?:(?:firm|tight|light|loose)ly )?packed";

export const AMOUNT_REWRITES = [
  // "About half a lemon", "two eggs", "an onion"
  [/^(?:about|around|approximately|approx\.?|roughly|at least) |^~(?=\d)/i, ""],
  [/(?<=^\d+)-?(?:ish|or-so)\b/i, ""],
  [/^up to ([^,(]*[^,( ])/i, "$1, at most"],
  [/^(?:a )?half (?!and |&)(?:a (?=teaspoon|tablespoon|cup|pound)|of (?:1|one) (?=[a-z]))?/i, "½ "],
  [/^(?:(?:a|one)[ -])?quarter (?:of |(?=head|bunch|cup|t[a-z]*sp))/i, "¼ "],
  [/^(?:a|one)[ -]third (?:of )?(?:an? )?/i, "⅓ "],
  [/(?<=[¼⅛]|\b1\/[48])th\b/g, ""],
  [pattern(`^an? (?=(?:${FULLNESS}) ${NUMBER})`), ""],
  [/^a (?=(?:[¼-¾]|\d\/\d) (?!inch|pound|ounce))/i, ""],
  [pattern(`(?<=^|^\\S+ )${NUMBER_WORD}(?=-(?:inch|pound|ounce))`), numberValue],
  [pattern(String.raw`^(\d+) \((${FIGURES})\) (pound|ounce)s?`), "$1 ($2 $3)"],
  [/(?<=^\d+ (?:x )?)(?:about|approx\.?|approximately) (?=\d)/i, ""],
  [
    pattern(`^(${NUMBER_WORD}|an?) (${SIZES}|${LENGTHS}(?:[- ]thick)?|${FIGURES}-[a-z]+)`),
    "$1 ($2)",
  ],
  [pattern(`^(${NUMBER}) (?:of )?an? (${SIZES})`), "$1 ($2)"],
  [pattern(`^${NUMBER_WORD}(?= (?!spice))`), numberValue],
  [
    pattern(String.raw`(?<= into )(?!one)${NUMBER_WORD}(?= (?:[a-z]+ |\d-ounce ){0,2}[a-z]+s\b)`),
    numberValue,
  ],
  [
    pattern(String.raw`(?<=[,(] ?)(?:one|two)(?= (?:[a-z]+ed\b(?! [a-z])|for ))`, "gi"),
    numberValue,
  ],
  [
    /(?<=\b(?:halved|in half)(?: [a-z]+(?:ly|wise))?) to (?:make|form) \w+(?: thin)?(?: (?:fill?et|cutlet|steak|piece)s)?(?=$|[,)]| \()/i,
    "",
  ],
  [/^an? (?!few|little|couple)/i, "1 "],
  [pattern(`^(${NUMBER}) (?:a )?dozen`), (_, dozens) => 12 * numberValue(dozens)],
  [pattern(`^(${NUMBER}(?: ${SPOON})?) or more ([^,]+)`), "$1 $2, or more"],
  [/ (?:or so|approx\.?|approximately|(?:prepared|trimmed) weight)(?= [a-z])(?<!^.*[,(].*)/i, ""],
  // "12 little onions" are small, where "a little oil" is no amount.
  [pattern(`^(${NUMBER}(?: [^,]*(?:package|can|pound|cup)s?)?) little (?!gem|neck)`), "$1 small "],
  [/\bfat (?=garlic|clove|leek|pinch)/i, "large "],
  [
    /\bfresh (?=black pepper\b|pepper,? to taste)|(?<=salt and )fresh (?=pepper\b)/i,
    "freshly ground ",
  ],
  // "Scant teaspoon", "1 tsp teaspoon"
  [pattern(`^((?:(?:${FULLNESS}) )?(?:cup|tablespoon|teaspoon) )`), "1 $1"],
  [/\b(tsp) teaspoons?\b|\b(tbsp) tablespoons?\b|\b(c)(?:ups?)? cups?\b/i, "$1$2$3"],
  // "Scant 1 cup", "1 heaped tbsp", "1 (240 ml) cup"
  [pattern(`^(${FULLNESS}) (${FIGURES} ?${SPOON}|${NUMBER} (?:pound|lb|ounce|oz)s?\\b)`), "$2 $1"],
  [pattern(String.raw`^(${FIGURES}) (${FULLNESS}|\(${SIZE}\)) (${SPOON})`), "$1 $3 $2"],
  [pattern(String.raw`(?<=\(|\(about )(${FIGURES}) (?:${FULLNESS}) (?=${SPOON})`), "$1 "],
  [
    pattern(String.raw`^(\d) sticks? (?=plus ${NUMBER} ${SPOON}.* butter)`),
    (_, sticks) => `${sticks * 8} tbsp `,
  ],
];
