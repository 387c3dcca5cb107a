// A line may open with its food, its purpose or a part of the food. These move to their usual places.
import { anyOf } from "@arrowroot/recipe-rules/diet/wordList";
import { NUMBER_WORD } from "@arrowroot/recipe-rules/numbers";
import { pattern } from "../../text/pattern.js";
import { FIGURES, SIZE, SPOON } from "../words/linePatterns.js";

const CUT = "(?:(?:fine|fresh)ly )?(?:grated |squeezed |fresh |pared |strained )?";
// After any of these words, a figure is not the line's amount: "onion, cut into 8".
const NO_NAME = anyOf(`
  an?, half, ${NUMBER_WORD}, about, plus, and, or, of, to, at, in, into, on, by, for, from, with, per,
  notes?, step, page, size, number, no, optional`);
const NAME = String.raw`(?![^\d(]*\b${NO_NAME}\b(?!-))[\p{L} -]*?\p{L}(?: \([a-z]+\))?`;
const COUNTED = "(?:whole|small|medium|large|bunch|pinch|slice|clove|sprig)(?:e?s)?";
const CITRUS_PART = `${CUT}(juice|zest|rind)s?`;

const workFor = (...parts) =>
  parts
    .filter(Boolean)
    .map((part) => (/juice/i.test(part) ? "juiced" : "zested"))
    .sort()
    .reverse()
    .join(" and ");

const asWholeFruit = (_, first, second, fruit) => `${fruit.trim()}, ${workFor(first, second)} `;

export const ORDER_REWRITES = [
  // "2 tbsp, plus ¼ cup oil"
  [pattern(`^(${FIGURES} ${SPOON}),(?= plus )`), "$1"],
  // Before a name, these can only be notes: "grated or chopped garlic", "egg-sized beets".
  [/(?<=\b[a-z]{3,}ed) ?\/ ?(?=[a-z]{3,}ed\b)/i, " or "],
  [/(?<=^[^,(]* )(?:un([a-z]{3,}ed) or \1|([a-z]{3,}ed) or un\2)(?= [a-z])/i, "($&)"],
  [/(?<=^[^,(]* (?:[a-z]{3,}ed, )?[a-z]{3,}ed )or (?:[a-z]+ly )?[a-z]{3,}ed(?= [a-z])/i, "($&)"],
  // "Garlic grated or minced"
  [
    /(?<=^[^,(]*[a-z])(?<!ly|ed|and)(?= (?:[a-z]+ly )?[a-z]{3,}ed or (?:[a-z]+ly )?[a-z]{3,}ed$)/i,
    ",",
  ],
  [/(?<=^[^,(]* )(?!thumb-|medium|bite)[a-z]+-sized?(?= [a-z])/i, "($&)"],
  [/(?<=[,(] ?)(bone-in|skin-on) (?:and|&) (bone-in|skin-on)/i, "$1, $2"],

  // "Optional: chives"
  [/^\(optional\) /i, "optional: "],
  [
    /^(optional(?: garnish| topping)?|garnish|(?:optional )?(?:for|to) \p{L}+)(?:e?s)?: (.+)/iu,
    (_, use, rest) => `${rest}, ${use.toLowerCase()}`,
  ],
  [/^accompaniment: (.+)/i, (_, rest) => (/ for /.test(rest) ? rest : `${rest}, for serving`)],
  // "Salt – ½ tsp", "Paprika 1 tsp", "Egg yolks 5 (90 g)", "Onion 1 large (chopped)"
  [pattern(String.raw`^([\p{L} -]+?)(?: [-–]|:) (${FIGURES} ?${SPOON}|${SIZE})$`, "iu"), "$2 $1"],
  [pattern(String.raw`^(${NAME}),? (${FIGURES} ?(?!c\b)${SPOON}|${SIZE})(?= \(|$)`, "iu"), "$2 $1"],
  [
    pattern(
      String.raw`^(${NAME}),? (${FIGURES}(?: ${COUNTED})?)(?= \((?:\d|about |cut |\w+(?:ed|ly)\b)|$)`,
      "iu",
    ),
    "$2 $1",
  ],
  // "2 oz fresh juice from 2 limes"
  [
    pattern(
      String.raw`(?<=(?:${SPOON}|${SIZE}\)?) ${CUT})(juice|zest) from ((?:about )?(?:${FIGURES}|an?) (?:small |medium |large )?(lemon|lime|orange|grapefruit)s?)(?=$|,| \()`,
    ),
    "$3 $1 (from $2)",
  ],
  [/(?<=^[^,(]* )(juice|zest) from (?:an? )?fresh (lemon|lime|orange)s?\b/i, "fresh $2 $1"],
  [
    pattern(
      String.raw`(?<=[,(] ?)(?!.*rind)${CITRUS_PART}(?: and ${CITRUS_PART})? (?:of|from)(?= ?\)*$)`,
    ),
    (_, first, second) => workFor(first, second),
  ],
  // "1 lemon zest and juice"
  [
    /(?<=^\S+ (?:fresh |small |large )?(?:lemon|lime|orange)s?) (?:zest and juice|juice and zest)(?=$|,| \()/i,
    ", zested and juiced",
  ],
  [
    /^(?:\w+ ){0,2}(?:squeeze|splash|squirt) (?:of|from) (?=(?:half|one|[\d¼-¾/]+) (?:\w+ ){0,3}(?:lemon|lime|orange))/i,
    "juice of ",
  ],
  // "Juice of 3 limes"
  [
    pattern(
      `^(?:the )?${CITRUS_PART}(?: (?:and|[&+]) ${CITRUS_PART})? (?:of |from |(?=[\\d¼-¾]|one (?!and)))([^,(]+)`,
    ),
    asWholeFruit,
  ],
  [/^seeds from the (\p{L}+)/iu, "$1 seeds, from the $1"],
  [
    /^(leaves|needles|stems|segments|seeds(?: scraped)?|(?:grated )?peel|flesh) (?:of|from) ([^,(]*[^,( ])/i,
    (_, part, food) => `${food}, ${part.toLowerCase()} only`,
  ],
  // "Yolks of 4 eggs", "2 eggs, whites only"
  [/^(?:the )?(yolk|white)s? (?:of|from) ([^,(]*egg)s?\b/i, "$2 $1s"],
  [/\b(egg)s?(?:, | \()(?:(?:just|use|only|the) )*(yolk|white)(?:s? only|s(?=$|\)))\)?/i, "$1 $2s"],
  [/(?<=fresh or frozen [^,]*, )(thawed|defrosted)(?! if)/i, "$1 if frozen"],
  // "1 cup leeks, green parts only"
  [
    pattern(
      String.raw`(?<=(?:${SPOON}|\d ?g\b)[^,]*)(leek|scallion)s?(?=(?:, | \()(?:dark )?green (?:parts?|leaves|tops?) only(?:$|[,)]))`,
    ),
    "$1 greens",
  ],
];
