// Authors put the size of a pack or piece in many places. Each is moved into brackets or the note.
import { anyOf } from "@arrowroot/recipe-rules/diet/wordList";
import { NUMBER, numberValue } from "@arrowroot/recipe-rules/numbers";
import { pattern } from "../../text/pattern.js";
import {
  COUNT_AND_GRAMS,
  FIGURES,
  LENGTH,
  LENGTHS,
  SIZE,
  SIZES,
  SPOON,
} from "../words/linePatterns.js";
import { WORDS } from "../words/wordTable.js";

const LINK =
  "(?:plus|and|about|around|approx|approximately|roughly|from|with|into|each|make|yield|weighing|least|equal|than|over|under|need|use|sub|substitute|reserve|lbs|pounds?|quarts?)";
const ACROSS = String.raw`${LENGTH}[- ](?:thick|wide|diameter)`;
const SIDES = String.raw`(?:${NUMBER}(?:-inch)?-? ?(?:x|×|by)[- ]?)+${LENGTH}`;
const CUTS = "pieces|cubes|dice|chunks|slices|strips";

const MAY_BE_TOTAL = String.raw`${COUNT_AND_GRAMS}(?! ${anyOf(WORDS.pack)}|[^,]*(?:fill?et|steak|chop|breast|thigh|leg))`;

export const SIZE_REWRITES = [
  // "2 cups ½-inch cubes squash"
  [
    pattern(
      `^(${NUMBER} ${SPOON}) ((?:${ACROSS}|${SIDES}|${LENGTH})[- ](?:${CUTS})) (?:of )?([^,(]*[^,( ])`,
    ),
    "$1 $3, in $2",
  ],
  // "4 ½-inch-thick chops", "3 2x1-inch strips", "2 ½-pint baskets"
  [pattern(String.raw`^([2-9]|\d\d) (${ACROSS})(?= [^,(]*[^s]s\b)`), "$1 ($2)"],
  [pattern(String.raw`^(\d+) (?![¼-¾]|\d/)(${ACROSS}|${SIDES})(?= )`), "$1 ($2)"],
  [/^(\d) ((?:½|1\/2)-pint)(?= (?:basket|container))/i, "$1 ($2)"],
  // "2 x racks of lamb", "2-inch cinnamon stick", "5-pound chicken"
  [pattern(String.raw`^(\d+) ?[x×] (?=[a-z(]|${LENGTHS} (?:piece|knob|stick|cinnamon))`), "$1 "],
  [/\b(?:piece|length)(s?) (?:of )?cinnamon(?: stick| bark)?/i, "cinnamon stick$1"],
  [pattern(`^(${LENGTHS})(?= (?:cinnamon )?stick(?!s))`), "1 ($1)"],
  [
    pattern(`^(${NUMBER}-(?:pound|lb))(?= (?:whole )?(?:chicken|turkey|duck|goose)(?:$|,| \\())`),
    "1 ($1)",
  ],
  // "1 (2-inch) piece ginger", "1 3-inch cinnamon stick"
  [
    pattern(
      String.raw`^1 (?![¼-¾]|\d/)(?:\((${LENGTHS})\)|(${LENGTHS}))(?= (?:piece|knob|chunk|cube))`,
    ),
    "$1$2",
  ],
  [pattern(String.raw`^(${LENGTH}) \((${LENGTH})\)`), "$1/$2"],
  [pattern(String.raw`^(\d+) (?![¼-¾]|\d/)(${LENGTHS})(?= )`), "$1 ($2)"],
  [
    pattern(String.raw`^(\d) \((${NUMBER})[- ]inch\) pieces(?= [^,(]*ginger)`),
    (_, count, inches) => `${count * numberValue(inches)}-inch piece`,
  ],
  [
    pattern(
      String.raw`^1 ((?:piece|knob) [^,(]*ginger[^,(]*?)(?:, | \()(?:about )?(${LENGTHS})(?: long)?(?:\)|(?=,|$))`,
    ),
    "$2 $1",
  ],
  // "1 stick butter 110 g", "1 onion 2 cups", "1 (4-ounce can) chilies"
  [
    pattern(
      String.raw`(?<=[a-z]{3}\)?)(?<!\b${LINK}) (${SIZE}|${FIGURES} ${SPOON})(?= ?$| \(|(?<=\dg), )`,
    ),
    " ($1)",
  ],
  [pattern(String.raw`^(\d+) \((${SIZES}) ([a-z]+)(?<!each|total)\)`), "$1 ($2) $3"],
  // "1 can 28 oz tomatoes"
  [pattern(String.raw`^1 (can|jar|bag|package) (${SIZE})`), "1 $1 ($2)"],
  // "2 (14-ounce) cans", "2 x 400g tins", "4 6-oz fillets", "1 - 14 oz can".
  // But "3 (6 ounces) eggs" and "2 (240g) carrots" may weigh that in all.
  [
    pattern(
      String.raw`^([\d.]+|[¼-¾⅐-⅞]|\d/\d) ?\((${SIZES})(?<! ounces| pounds| lbs)\)(?<!${MAY_BE_TOTAL})`,
    ),
    "$1 ($2 each)",
  ],
  [pattern(String.raw`^(${NUMBER}) ?[x×] ?(${SIZES})`), "$1 ($2 each)"],
  [
    pattern(
      String.raw`^(\d+|(?:½|1/2)(?= \d)) (?![¼-¾⅐-⅞]|\d+ ?[/⁄]|\d{3} ?(?:g|ml) (?!can|tin|jar|bottle))(${SIZES})`,
    ),
    "$1 ($2 each)",
  ],
  [pattern(String.raw`^(\d) ?[-–] ?(?=\d\d)(${SIZES})(?= (?:can|tin|jar))`), "$1 ($2 each)"],
];
