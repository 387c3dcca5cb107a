// A text may put a food on the plate without saying which. No flag can cover that.
import { anyOf } from "@arrowroot/recipe-rules/diet/wordList";
import { pattern } from "../text/pattern.js";
import { isWatched } from "./foodWords.js";

const SORT = anyOf(
  "neutral, mild, light, cooking, frying, high, heat, temperature, smoke, point, tasting, flavou?red",
);
// "Pour off any oil" and "the other oil" are of the recipe's own.
const ANY = String.raw`(?:(?:any|(?<!the )other|another) (?:${SORT}[ -])+|(?<=\b(?:or|use) )(?:any other|any|other|another|whatever) |(?:favou?rite|preferred) (?:${SORT}[ -])*)`;
const OPEN_KIND = "(?:oil|sauce|dressing|dip|spread)s?";

// "With the sauce" is the recipe's own. Nothing says what is in "with a poke sauce".
const SERVED_MIXTURE = {
  unnamed:
    /\bserve\b[^.;]*\bwith (?<words>(?:(?!(?:the|its|their|this|more|extra|remaining|pan|and|of|little)\b)[\p{L}-]+ ){1,4}(?<noun>sauce|dressing|dip|relish)s?)\b/iu,
  isNamed: ({ listed, strays }) => listed.length + strays.length > 0,
  adviceFor: (noun) => `If this recipe makes it, write 'the ${noun}'. If not, list it.`,
};

const LEFT_TO_THE_COOK = [
  pattern(
    String.raw`\b(?<words>${ANY}${OPEN_KIND}|${OPEN_KIND} (?:of (?:your )?choice|you (?:like|prefer)))\b`,
  ),
  /\b(?:(?:sprinkle|top|garnish)\b[^.;]* with(?:[^.;]* (?:and|or))?|use) (?:some |a few |mixed |toasted )*(?<words>seeds)\b(?! from)/i,
].map((unnamed) => ({
  unnamed,
  isNamed: ({ listed, strays }, words) =>
    listed.some((name) => name.words === words) || strays.some(isWatched),
  adviceFor: () => "Name a listed food in its place, or take it out.",
}));

export function unnamedFoodProblems(text, reader) {
  return [SERVED_MIXTURE, ...LEFT_TO_THE_COOK].flatMap(({ unnamed, isNamed, adviceFor }) => {
    const { words, noun } = text.match(unnamed)?.groups ?? {};
    if (!words) return [];
    return isNamed(reader.read(words), words)
      ? []
      : `'${words}' could hide an allergen. ${adviceFor(noun)}`;
  });
}
