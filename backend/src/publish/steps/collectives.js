// Words that stand for several lines at once: "all the ingredients", "the spices".
import { phraseKey } from "@arrowroot/recipe-rules/phrases";
import { lastWordOf } from "@arrowroot/recipe-rules/shopping/product";
import { lastSentenceOf } from "@arrowroot/recipe-rules/wording";
import { both, isHerb, isMeat, isProduce, isSpice, not } from "../lines/words/foodTests.js";
import { purposeOf } from "../prose/listedFoods.js";
import { overlaps, spanOf } from "../text/spans.js";

const COLLECTIVE =
  /\b(?:(?<sort>(?!the |all |remaining |other |of )[\p{L}-]+) )?ingredients(?: for the (?<purpose>[\p{L}-]+))?|(?<=\b(?:add|blend|combine|mix|place|put|stir|toss|whisk) )everything|(?<=(?:\b(?:the|remaining|your|other|and|all|add|place|toss)|[+&]) (?:\w+ed |fresh )?)(?<noun>spices|seasonings|herbs|vegetables|veggies)\b/giu;
const MADE_PART =
  /(?<=(?<!not |n['’]t )\b(?:make|prepare|mix|whisk|combine|blend|add)(?: together| up)? the )(?:[\p{L}-]+ )??(?:marinade|dressing|sauce|glaze|rub|mix|blend|seasoning|vinaigrette|filling|topping)\b(?! ingredients)/giu;
const ONLY_GATHERS =
  /\b(gather|have|(get|set|lay|measure) out)( and \w+)?( all)?( of)?( the| your)? $/i;
const EXCEPTION = /^[^.;]*?\b(except|but|apart from|other than)\b/i;
const EXCEPTION_ENDS = /[.;)]| (?:in|into|to|until|then) |$/;
const ONLY_STIRS = /\b(stir|mix|toss)(ing)?( together)? all( of)?( the)? $/i;
const BLENDS = /\b(blend|pur[ée]e|process)( together)?( all)?( of)?( the)? $/i;
const INTO_A_BLENDER = /^[^.;]* (in|into|to) [^.;,]*\b(blender|processor|jar)\b/i;
const FOR_THE_TABLE = /\b(for|to) (serv|garnish|top|finish|dust|greas|fry)/i;

const isWet = (food) =>
  Boolean(food.liquid) ||
  /Produce|Dairy|Oils|Canned/.test(food.aisle) ||
  /honey|butter/.test(food.idWords);
const isFruit = ({ short, families }) => short.includes("fruit") || families.includes("citrus");
const isVegetable = both(isProduce, not(isHerb), not(isFruit));

const SORTS = new Map(
  Object.entries({
    dry: both(not(isWet), not(isMeat)),
    wet: isWet,
    liquid: isWet,
    spices: isSpice,
    seasonings: isSpice,
    herbs: isHerb,
    vegetables: isVegetable,
    veggies: isVegetable,
  }),
);

const partOf = (line) => phraseKey(line.group ?? purposeOf(line) ?? "").replace(/^for (the )?/, "");

/** The lines of the part of the dish that the words name: "sauce", "For the peach sauce". */
const linesOfPart = (words, lines) =>
  lines.filter((line) => {
    const name = lastWordOf(partOf(line));
    return name && phraseKey(words).split(" ").includes(name);
  });

/** `isLoose` where the words only gather up the lines that no later step names. */
function meaningOf({ groups }, opening, lines) {
  const sort = SORTS.get((groups.noun ?? groups.sort)?.toLowerCase());
  if (sort) return { lines: lines.filter(({ food }) => sort(food)), isLoose: true, isSort: true };
  const named = groups.purpose ?? groups.sort;
  const [, lead = ""] = opening.match(/\b(?:for|make) the ([^,:]+)/i) ?? [];
  const part = linesOfPart(`${named ?? ""} ${lead}`, lines);
  if (part.length > 0) return { lines: part };
  const isEvery = /\b(all|remaining|other|rest of)( of)?( the)? $/i.test(opening);
  const unknownPart = lastWordOf(named ?? lead).toLowerCase() || undefined;
  const cooked = lines.filter(({ note }) => !FOR_THE_TABLE.test(note));
  return { lines: cooked, isLoose: !isEvery || Boolean(named), isCatchAll: true, unknownPart };
}

const groupsIn = (text, lines, mentions) =>
  [...text.matchAll(COLLECTIVE)]
    .filter(({ index }) => !ONLY_GATHERS.test(text.slice(0, index)))
    .map((match) => {
      const span = spanOf(match);
      const opening = lastSentenceOf(text.slice(0, span.start));
      const meaning = meaningOf(match, opening, lines);
      const [lead] = text.slice(span.end).match(EXCEPTION) ?? [];
      const from = lead ? span.end + lead.length : text.length;
      const to = from + text.slice(from).search(EXCEPTION_ENDS);
      const exceptions = mentions.filter(({ start }) => from <= start && start < to);
      const isMeant = (line) => !exceptions.some((each) => each.lines.includes(line));
      return {
        ...span,
        ...meaning,
        lines: meaning.lines.filter(isMeant),
        exceptions,
        onlyStirs: ONLY_STIRS.test(opening),
        blends: BLENDS.test(opening) || INTO_A_BLENDER.test(text.slice(span.end)),
      };
    });

/** "Whisk the marinade" gathers up the lines under that heading which no step names. */
const partsIn = (text, lines, mentions) =>
  [...text.matchAll(MADE_PART)]
    .map((match) => ({
      ...spanOf(match),
      lines: linesOfPart(lastWordOf(match[0]), lines),
      isLoose: true,
      exceptions: [],
    }))
    .filter((part) => part.lines.length > 0 && !mentions.some((each) => overlaps(each, part)));

/** The collectives of a text, each with its `lines` and the `exceptions` among the mentions. */
export const findCollectives = (text, lines, mentions) =>
  [groupsIn, partsIn].flatMap((find) => find(text, lines, mentions));

export const hasCollective = (text) => [COLLECTIVE, MADE_PART].some((each) => text.match(each));
