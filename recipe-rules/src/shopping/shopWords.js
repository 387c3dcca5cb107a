// Picks out of an ingredient's note what matters in the shop: "very ripe", but not "chopped".
import { anyOf } from "../diet/wordList.js";

const DEGREE = anyOf("very, just, fully, slightly, not too, preferably, ideally, extra, medium");
const QUALITY = anyOf(`
  ripe, overripe, unripe, underripe, firm, freckled, green, starting to yellow, tart, sweet, crisp,
  hot, spicy, mild, cooking, oil-packed, seedless, curly, flat-leaf, crowns, small, large, jumbo,
  baby, mini, miniature, thick, thin, thin spears, skinless, boneless, bone[- ]in, on the bone, skin[- ]on,
  shell[- ]on, lean, well marbled, dark meat, live,
  (?:thick|thin|cross|center)-cut, (?:un|cold-|hot-)?smoked, uncured, dry-packed, dry-roasted, raw,
  unsalted, low-sodium, unsweetened, unwaxed, full-fat, smooth, fine, the fine kind, wild, heirloom,
  (?:un)?pasteuri[sz]ed, with (?:its|their) (?:fronds|tops), pin bones removed`);

const QUALITIES = new RegExp(
  `^(?:${DEGREE}[ -])*${QUALITY}(?: but (?:still )?${QUALITY})?(?: if possible)?$`,
  "i",
);
// "About 6 oz each", "1 inch thick", "20% fat".
const SIZE = /^(about )?[\d¼½¾].*( each| thick|% fat|% lean)$/i;
const ONLY_AN_EXAMPLE = /^(such as|like|preferably|ideally) /;
// "Meyer", "Bosc or Anjou", "Dutch-process". But some catalogs give every note capitals.
const PROPER_NAME = /^\p{Lu}[\p{L}\d'’-]+(?: (?:or )?\p{Lu}[\p{L}\d'’-]+)*$/u;
// A verb has a vowel before its "ed", and "Red" has none.
const ABOUT_WORK = /[aeiouy]\S*ed\b|\b(to|for|room|optional|beaten|torn|cut|ground|cold|warm)\b/i;
const COLOR =
  /^(dark|light|pale|red|ruby|pink|white|green|yellow|gold(en)?|purple|gr[ae]y|black|rainbow)$/i;
const ABOUT_BUYING = /\b(bought|sold|labell?ed|ask for|with no|sushi|sashimi|eat(ing|en) raw)\b/i;
const ABOUT_SAFETY = /pasteuri[sz]ed/i;

const isGrade = (words) => [QUALITIES, SIZE, ABOUT_SAFETY].some((kind) => kind.test(words));

function wordsIn(clause) {
  if (ABOUT_BUYING.test(clause)) return [clause.replace(/^(bought|sold as) /i, "")];
  const isName = PROPER_NAME.test(clause.replace(ONLY_AN_EXAMPLE, "")) && !ABOUT_WORK.test(clause);
  if (isName || COLOR.test(clause)) return [clause];
  return clause.split(" and ").filter(isGrade);
}

/** The phrases of a note that say which one to pick up. */
export const shopWordsIn = (note) =>
  (note ?? "").split(/[,;] /).flatMap((clause) => wordsIn(clause.trim()));

const namesVariety = (words) =>
  COLOR.test(words) || !(isGrade(words) || ONLY_AN_EXAMPLE.test(words) || ABOUT_BUYING.test(words));

/** The variety that a need's shop words insist on, as a key: "merlot". Empty if any will do. */
export const varietyOf = ({ shopWords = [] }) =>
  shopWords.filter(namesVariety).join(", ").toLowerCase();
