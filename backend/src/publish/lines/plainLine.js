// Authors have many ways to open a line. Each is turned into `amount unit food (size), note`.
import { NUMBER, NUMBER_WORD, numberValue, RANGE_JOINER } from "@arrowroot/recipe-rules/numbers";

const pattern = (source) => new RegExp(source, "i");

const FIGURES = `${NUMBER}(?:-?${RANGE_JOINER}${NUMBER})?`;
const SIZE = String.raw`${FIGURES}[- ]?(?:(?:fl\.? ?)?oz|ounce|lb|pound|k?g|gram|gr|gm|ml)s?\b\.?`;
const SIZES = `${SIZE}(?:(?: ?[/;,]? ?| or )${SIZE})*`;
const LENGTH = String.raw`${FIGURES}[- ]?(?:inch|in\b\.?|cm|["”″])(?:[- ]long)?`;
const SPOON = String.raw`(?:cup|c|tablespoon|tbsp?|teaspoon|tsp)s?\b\.?`;
const FULLNESS =
  "heap(?:ed|ing)|rounded|level|scant|generous|good|small|(?:(?:firm|tight|light|loose)ly )?packed";
const LINK =
  "(?:plus|and|about|around|approx|approximately|roughly|from|with|into|each|make|yield|least|need|use|reserve|lbs|pounds?)";
const SIZE_WORDS = { s: "small", m: "medium", l: "large" };
const CUT = "(?:(?:fine|fresh)ly )?(?:grated |squeezed |fresh |pared |strained )?";
const CITRUS_PART = `${CUT}(juice|zest|rind)`;

function asWholeFruit(_, firstPart, secondPart, fruit) {
  const parts = [firstPart, secondPart].filter(Boolean);
  const work = parts.map((part) => (/juice/i.test(part) ? "juiced" : "zested"));
  return `${fruit.trim()}, ${work.sort().reverse().join(" and ")} `;
}

/** In order, each as `[what is typed, what it is read as]`. */
const REWRITES = [
  // What comes along when a line is copied from a web page.
  [/^(?:[▢☐•·]|[-–] ) ?|[*†™®\p{Cf}]|\(\$[\d.]+\)/gu, ""],
  [/\(s\)/gi, "s"],
  [/(?<=[\d¼-¾⅐-⅞])(?: -|- )(?=ounce|pound|inch)/gi, "-"],
  [/\b(?:sm|md|med|lg|lrg)\b\.?/gi, (short) => SIZE_WORDS[short[0].toLowerCase()]],
  [/(?<=[\d¼-¾⅐-⅞])in\b/gi, "-inch"],
  [/(?<=[\d¼-¾⅐-⅞])-to /g, " to "],
  [pattern(`(?<=[a-z] )(${NUMBER}) ?([cm]m)/(${NUMBER}-inch)`), "$3 ($1 $2)"],
  [/\b(80|85|90|93)\/(?:20|15|10|7)\b/, "$1% lean"],
  [/\b\d\d% lean/i, "($&)"],
  // "Optional: chives"
  [
    /^(optional|garnish|(?:for|to) \p{L}+): (.+)/iu,
    (_, use, rest) => `${rest}, ${use.toLowerCase()}`,
  ],
  // "Juice of 3 limes"
  [
    pattern(
      `^(?:the )?${CITRUS_PART}(?: (?:and|&) ${CITRUS_PART})? (?:of |from |(?=[\\d¼-¾]))([^,(]+)`,
    ),
    asWholeFruit,
  ],
  [
    /^(leaves|seeds) (?:of|from) ([^,(]*[^,( ])/i,
    (_, part, food) => `${food}, ${part.toLowerCase()} only`,
  ],
  // "About half a lemon", "two eggs", "an onion"
  [/^(?:about|approximately|approx\.?|roughly) |^~(?=\d)/i, ""],
  [/^(?:a )?half (?!and |&)/i, "½ "],
  [pattern(`^(${NUMBER_WORD}|an?) (${SIZES}|${LENGTH})`), "$1 ($2)"],
  [pattern(`^${NUMBER_WORD}(?= (?!spice))`), numberValue],
  [/^an? (?!few|little|couple)/i, "1 "],
  [pattern(`^(${NUMBER}) (?:a )?dozen`), (_, dozens) => 12 * numberValue(dozens)],
  // "12 little onions" are small, where "a little oil" is no amount.
  [pattern(`^(${NUMBER}) little (?!gem|neck)`), "$1 small "],
  [/\bfat (?=(?:garlic )?cloves?\b)/i, "large "],
  [/\bfresh (?=black pepper\b)/i, "freshly ground "],
  // "Scant teaspoon", "1 tsp teaspoon"
  [pattern(`^((?:(?:${FULLNESS}) )?(?:cup|tablespoon|teaspoon) )`), "1 $1"],
  [/\b(tsp) teaspoons?\b|\b(tbsp) tablespoons?\b|\b(c) cups?\b/i, "$1$2$3"],
  // "Scant 1 cup", "1 heaped tbsp", "1 (240 ml) cup"
  [pattern(`^(${FULLNESS}) (${FIGURES} ?${SPOON})`), "$2 $1"],
  [pattern(String.raw`^(${FIGURES}) (${FULLNESS}|\(${SIZE}\)) (${SPOON})`), "$1 $3 $2"],
  // "2-inch cinnamon stick", "5-pound chicken"
  [pattern(`^(${LENGTH})(?= (?:cinnamon )?stick)`), "1 ($1)"],
  [
    pattern(`^(${NUMBER}-(?:pound|lb))(?= (?:whole )?(?:chicken|turkey|duck|goose)(?:$|,| \\())`),
    "1 ($1)",
  ],
  // "1 (2-inch) piece ginger", "1 3-inch cinnamon stick"
  [pattern(String.raw`^1 (?![¼-¾]|\d/)\(?(${LENGTH})\)?(?= (?:piece|knob|chunk))`), "$1"],
  [pattern(String.raw`^(\d+) (?![¼-¾]|\d/)(${LENGTH})(?= )`), "$1 ($2)"],
  // "1 stick butter 110 g", "Blackberries 2 cups", "1 (4-ounce can) chilies"
  [
    pattern(String.raw`(?<=[a-z]{3})(?<!\b${LINK}) (${SIZE}|${FIGURES} ${SPOON})(?= ?$| \()`),
    " ($1)",
  ],
  [pattern(String.raw`^(\d+) \((${SIZES}) ([a-z]+)(?<!each|total)\)`), "$1 ($2) $3"],
  // "2 (14-ounce) cans", "2 x 400g tins", "4 6-oz fillets", "1 - 14 oz can"
  [pattern(String.raw`^(${NUMBER}) ?\((?:about )?(${SIZES})\)`), "$1 ($2 each)"],
  [pattern(String.raw`^(${NUMBER}) ?[x×] ?(${SIZES})`), "$1 ($2 each)"],
  [
    pattern(String.raw`^(\d+) (?![¼-¾⅐-⅞]|\d+ ?[/⁄]|\d{3} ?(?:g|ml) (?!can|tin|jar))(${SIZES})`),
    "$1 ($2 each)",
  ],
  [pattern(String.raw`^(\d) ?[-–] ?(?=\d\d)(${SIZES})(?= (?:can|tin|jar))`), "$1 ($2 each)"],
];

export const plainLine = (typed) =>
  REWRITES.reduce((line, rule) => line.replace(...rule).trim(), typed).replace(/ +/g, " ");
