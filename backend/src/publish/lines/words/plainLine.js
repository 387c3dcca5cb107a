// Authors have many ways to open a line. Each is turned into `amount unit food (size), note`.
import { NUMBER, NUMBER_WORD, numberValue } from "@arrowroot/recipe-rules/numbers";
import { FIGURES, LENGTH, LENGTHS, pattern, SIZE, SIZES, SPOON } from "./linePatterns.js";
import { pastedLine } from "./pastedLine.js";
import { SIZE_REWRITES } from "./sizeRewrites.js";

const FULLNESS =
  "(?:s?lightly )?(?:heap(?:ed|ing)|rounded)|level|(?:very )?scant|generous|good|small|large|big|(?:(?:firm|tight|light|loose)ly )?packed";
const SIZE_WORDS = { s: "small", m: "medium", l: "large" };
const CUT = "(?:(?:fine|fresh)ly )?(?:grated |squeezed |fresh |pared |strained )?";
const CITRUS_PART = `${CUT}(juice|zest|rind)s?`;

function asWholeFruit(_, firstPart, secondPart, fruit) {
  const parts = [firstPart, secondPart].filter(Boolean);
  const work = parts.map((part) => (/juice/i.test(part) ? "juiced" : "zested"));
  return `${fruit.trim()}, ${work.sort().reverse().join(" and ")} `;
}

/** In order, each as `[what is typed, what it is read as]`. */
const REWRITES = [
  [/\(s\)/gi, "s"],
  [/\btbps\b/i, "tbsp"],
  [/\b(ounces?), weight\b/i, "$1"],
  [/\b(ounces?), fluid\b/i, "fluid $1"],
  [/^more (?=\p{L})/iu, "extra "],
  [/^a bit of /i, "a little "],
  [/\[([^[\]]*\d[^[\]]*)\]/g, "($1)"],
  [/(?<=[\d¼-¾⅐-⅞])(?: -|- |–)(?=ounce|pound|inch)/gi, "-"],
  [/\b(?:sm|md|med|lg|lrg)\b\.?/gi, (short) => SIZE_WORDS[short[0].toLowerCase()]],
  [/(?<=[\d¼-¾⅐-⅞])(?:in\b|[- ]in\.?(?= ?[(/][\d.]+[- ]?[cm]m| (?:thick|long|wide)\b))/gi, "-inch"],
  [
    /(?<=[cm]m ?[(/]\d*[\d¼-¾⅐-⅞])(?: in\b|(?= (?:pieces|cubes|slices|strips|chunks|dice|thick)\b))/gi,
    "-inch",
  ],
  [/(?<=[\d¼-¾⅐-⅞])-to /g, " to "],
  [pattern(`(?<=[a-z]{2} )(${NUMBER}) ?([cm]m)/(${NUMBER}-inch)`), "$3 ($1 $2)"],
  // Figures that are part of a name: "93/7 ground beef", "100% juice", "5 spice".
  [/\b(?:(80)%?\/20|(85)%?\/15|(90)%?\/10|(93)%?\/7)\b%?(?: lean)?/g, "$1$2$3$4% lean"],
  [/\b[7-9]\d%(?= ground )|(?<=\bground )[7-9]\d%(?! lean)/i, "$& lean"],
  [/(?<=^[^,(]*)\b\d\d% lean|\b\d-(?:bone|rib)(?= racks? )/i, "($&)"],
  [/(?<=^[^,(]* )100% (?:pure )?(?!cac|coc?oa|dark)/i, "pure "],
  [/\b5[- ]spice/i, "five-spice"],
  [/\((\d)-(?:bone|rib)\)/i, "(with $1 ribs each)"],
  // "One 12 oz (350 g) jar", "(1 stick/4 oz)", "½ cup (1 stick) plus 2 tbsp"
  [pattern(String.raw`(?<=[^\d¼-¾⅐-⅞] |^\d |\()(${SIZE}) \((${SIZES})\)`), "$1/$2"],
  [/(?<=\bsticks?) ?\/ ?(?=[^(]*\))/i, ", "],
  [pattern(String.raw`^(${FIGURES} ${SPOON}) \([^()]*\)(?= plus ${FIGURES} ${SPOON} [^(])`), "$1"],
  // Water at 70°C would not be called warm.
  [
    /(?<=(?:warm|tepid|cool) (?:tap )?water\b.*\b(?:[7-9]|1[0-3])\d)(?: degrees|°)(?=[),]|$)/i,
    "°F",
  ],
  [pattern(`(${SIZE}(?: each| in weight)?) and (?=(?:about )?${LENGTH})`), "$1, "],
  [
    pattern(
      `(?<=(each [^,(]*)? (?:thick|long)),? and (?=(?:each )?(?:weighing )?(?:about )?${SIZE})`,
    ),
    (_, isOfEach) => (isOfEach ? ", each " : ", "),
  ],
  [/(?<=\((?:about )?\d (?:quart|pound|lb)s?), (?=\d+ o)/i, " "],
  [/\bwhole garlic(?=,|$)/i, "head garlic"],
  // "Salt – ½ tsp", "2 tbsp, plus ¼ cup oil"
  [pattern(String.raw`^([\p{L} -]+?)(?: [-–]|:) (${FIGURES} ?${SPOON}|${SIZE})$`, "iu"), "$2 $1"],
  [pattern(`^(${FIGURES} ${SPOON}),(?= plus )`), "$1"],
  // "Egg yolks 5 (90 g)"
  [/^((?:whole )?eggs?(?: yolks?| whites?)?(?: \([a-z]+\))?),? (\d+)(?= \(|$)/i, "$2 $1"],
  // Before a name, these can only be notes: "grated or chopped garlic", "egg-sized beets".
  [/(?<=\b[a-z]{3,}ed) ?\/ ?(?=[a-z]{3,}ed\b)/i, " or "],
  [/(?<=^[^,(]* )(?:un)?([a-z]{3,}ed) or (?:un)?\1(?= [a-z])/i, "($&)"],
  [/(?<=^[^,(]* (?:[a-z]{3,}ed, )?[a-z]{3,}ed )or (?:[a-z]+ly )?[a-z]{3,}ed(?= [a-z])/i, "($&)"],
  [/(?<=^[^,(]* )(?!thumb-|medium|bite)[a-z]+-sized?(?= [a-z])/i, "($&)"],

  // "Optional: chives"
  [/^\(optional\) /i, "optional: "],
  [
    /^(optional(?: garnish)?|garnish|(?:for|to) \p{L}+)(?:es)?: (.+)/iu,
    (_, use, rest) => `${rest}, ${use.toLowerCase()}`,
  ],
  [/^accompaniment: (.+)/i, (_, rest) => (/ for /.test(rest) ? rest : `${rest}, for serving`)],
  // "2 oz fresh juice from 2 limes"
  [
    pattern(
      String.raw`(?<=(?:${SPOON}|${SIZE}\)?) ${CUT})(juice|zest) from ([^,(]* (lemon|lime|orange|grapefruit)s?)\b`,
    ),
    "$3 $1 (from $2)",
  ],
  // "Juice of 3 limes"
  [
    pattern(
      `^(?:the )?${CITRUS_PART}(?: (?:and|&) ${CITRUS_PART})? (?:of |from |(?=[\\d¼-¾]))([^,(]+)`,
    ),
    asWholeFruit,
  ],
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
  // "About half a lemon", "two eggs", "an onion"
  [/^(?:about|approximately|approx\.?|roughly|at least) |^~(?=\d)/i, ""],
  [/^up to ([^,(]*[^,( ])/i, "$1, at most"],
  [/^(?:a )?half (?!and |&)(?:a (?=teaspoon|tablespoon|cup|pound)|of (?:1|one) (?=[a-z]))?/i, "½ "],
  [/^(?:(?:a|one)[ -])?quarter (?:of |(?=head|bunch))/i, "¼ "],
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
  [/^an? (?!few|little|couple)/i, "1 "],
  [pattern(`^(${NUMBER}) (?:a )?dozen`), (_, dozens) => 12 * numberValue(dozens)],
  [pattern(`^(${NUMBER}(?: ${SPOON})?) or more ([^,]+)`), "$1 $2, or more"],
  [/ (?:or so|approx\.?|approximately|(?:prepared|trimmed) weight)(?= [a-z])(?<!^.*[,(].*)/i, ""],
  // "12 little onions" are small, where "a little oil" is no amount.
  [pattern(`^(${NUMBER}(?: [^,]*(?:package|can|pound|cup)s?)?) little (?!gem|neck)`), "$1 small "],
  [/\bfat (?=garlic|clove|leek|pinch)/i, "large "],
  [/\bfresh (?=black pepper\b|pepper,? to taste)/i, "freshly ground "],
  // "Scant teaspoon", "1 tsp teaspoon"
  [pattern(`^((?:(?:${FULLNESS}) )?(?:cup|tablespoon|teaspoon) )`), "1 $1"],
  [/\b(tsp) teaspoons?\b|\b(tbsp) tablespoons?\b|\b(c) cups?\b/i, "$1$2$3"],
  // "Scant 1 cup", "1 heaped tbsp", "1 (240 ml) cup"
  [pattern(`^(${FULLNESS}) (${FIGURES} ?${SPOON}|${NUMBER} (?:pound|lb|ounce|oz)s?\\b)`), "$2 $1"],
  [pattern(String.raw`^(${FIGURES}) (${FULLNESS}|\(${SIZE}\)) (${SPOON})`), "$1 $3 $2"],
  [pattern(String.raw`(?<=\(|\(about )(${FIGURES}) (?:${FULLNESS}) (?=${SPOON})`), "$1 "],
  [
    pattern(String.raw`^(\d) sticks? (?=plus ${NUMBER} ${SPOON}.* butter)`),
    (_, sticks) => `${sticks * 8} tbsp `,
  ],
  ...SIZE_REWRITES,
];

export const plainLine = (typed) =>
  REWRITES.reduce((line, rule) => line.replace(...rule).trim(), pastedLine(typed)).replace(
    / +/g,
    " ",
  );
