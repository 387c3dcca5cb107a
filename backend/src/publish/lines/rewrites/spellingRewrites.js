// Units, sizes and figures have many spellings. Each is given the one that the reader knows.
import { NUMBER } from "@arrowroot/recipe-rules/numbers";
import { pattern } from "../../text/pattern.js";
import { FIGURES, LENGTH, SIZE, SIZES, SPOON } from "../words/linePatterns.js";

const SIZE_WORDS = { s: "small", m: "medium", l: "large" };

export const SPELLING_REWRITES = [
  [/\(s\)/gi, "s"],
  [/\b(?:tbps|tblspn?|table spoon)s?\b/gi, "tbsp"],
  [/\b(?:teasp|tspn|tea spoon)s?\b/gi, "tsp"],
  [/(?<=^\d+) ?pc(s?)\b\.?/i, " piece$1"],
  [/\bca\. (?=\d)/gi, "about "],
  [/(?<=\d ?g)\/ml\b/gi, ""],
  [pattern(`^(${FIGURES} ${SPOON}) (\\d+ ?(?:ml|g)\\b|${NUMBER} sticks?\\b)`), "$1 ($2)"],
  [pattern(`^(\\d+ ?(?:ml|g)) (${NUMBER} ${SPOON})`), "$1 ($2)"],
  [/\b(?:stock ?\/ ?broth|broth ?\/ ?stock)\b/i, "broth"],
  [/(?<=^[^,(]*inch thick) each(?= [a-z])/i, ""],
  [/\bx-large\b/i, "extra-large"],
  [/\bhoney crisp\b/i, "Honeycrisp"],
  [/\b(cans?) or jars?\b|\bjars? or (cans?)\b/i, "$1$2"],
  [/\b(ounces?|oz),? (?:by )?weight\b/i, "$1"],
  [/\b(ounces?), fluid\b/i, "fluid $1"],
  [/^more (?=\p{L})/iu, "extra "],
  [/^a bit of /i, "a little "],
  [/\[([^[\]]*\d[^[\]]*)\]/g, "($1)"],
  [/(?<=[\d¼-¾⅐-⅞])(?: -|- |–)(?=ounce|pound|inch)/gi, "-"],
  [/\b(?:sm|md|med|lg|lrg)\b\.?/gi, (short) => SIZE_WORDS[short[0].toLowerCase()]],
  [
    /(?<=[\d¼-¾⅐-⅞])(?:in\b|[- ]in\.?(?= ?[(/][\d.]+[- ]?[cm]m| (?:thick|long|wide|pieces|cubes)\b))/gi,
    "-inch",
  ],
  [
    /(?<=[cm]m ?[(/]\d*[\d¼-¾⅐-⅞])(?: in\b|(?= (?:pieces|cubes|slices|strips|chunks|dice|thick)\b))/gi,
    "-inch",
  ],
  [/(?<=[\d¼-¾⅐-⅞])-to /g, " to "],
  [pattern(`(?<=[a-z]{2} )(${NUMBER}) ?([cm]m)/(${NUMBER}-inch)`), "$3 ($1 $2)"],
  // Figures that are part of a name: "93/7 ground beef", "100% juice", "5 spice".
  [/\b(?:(80)%?\/20|(85)%?\/15|(90)%?\/10|(93)%?\/7)\b%?(?: lean)?/g, "$1$2$3$4% lean"],
  [/\b[7-9]\d%(?= ground )|(?<=\bground )[7-9]\d%(?! lean)/i, "$& lean"],
  [
    /(?<=^[^,(]*)\b\d\d% lean|(?<!\([^)]*)\b\d\d% lean(?= ground)|\b\d-(?:bone|rib)(?= racks? )/i,
    "($&)",
  ],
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
  // Elsewhere a clove may be of garlic.
  [
    /(?<=(?:stuck|studded|pierced|spiked) with (?:[\d-]+ |a |a few |one |two |three |four )?)clove/i,
    "whole clove",
  ],
];
