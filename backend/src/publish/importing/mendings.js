// Changes to a draft that spare the editor a question, and cannot make a flag false. Each is only
// proposed here, as `{said, change(fields)}`, and is made if it does away with a problem.
import { NUMBER, NUMBER_WORD } from "@arrowroot/recipe-rules/numbers";
import { hasPhrase } from "@arrowroot/recipe-rules/phrases";
import { readPart } from "../lines/readPart.js";
import { AUTHOR_USES } from "../lines/words/clauseKinds.js";
import { pattern } from "../text/pattern.js";
import { madeDishes } from "./madeDishes.js";
import { stepSubstitutes } from "./stepSubstitutes.js";

/** What a recipe is whole without, by field. The text before a match's `idea` stays. */
const IDEAS = {
  steps: [
    /(?<=^|[.!:,;] |\b(?:and|then) )(?<!\bor, )(?:serve|enjoy)(?: (?:it|them|hot|warm|cold|immediately|the \p{L}+))*(?<idea>(?: (?:alone|plain|as is),? or)?,? (?:with|over|on|in|alongside|as) (?:[^.!;()]|\([^()]*\))*)(?=[.!;]|$)/giu,
    /(?<=^|[.!] )(?<idea>(?:serves|or,? serve|makes|delicious|great|(?:it )?(?:goes|pairs)) [^.!]*[.!]?)/gi,
  ],
  ingredients: [
    /(?<idea>\([-, ]*(?:or|sub|substitute|(?:can|may) (?:also )?(?:sub|use)|(?:you|vegetarians) (?:can|may)|alternatively)\b[^()]*\))/gi,
    /(?<idea>, or (?!to taste|as )[^()]*)(?=\)*$)/gi,
    /(?<idea>\([-, ]*(?:I|we|such as|like)\b[^()]*\)|, such as [^()]*$)/gi,
  ],
};

const STANDS_ALONE = pattern(
  String.raw`^[-,( ]*(?:or|sub|substitute|can sub|you can|you may|alternatively) (?:use |about )*(?:[\d¼-¾⅐-⅞]|(?:${NUMBER_WORD}|an?|fresh|dried|frozen|canned|store-bought)\b)`,
);
const SAYS_MORE = /\bplus [\d¼-¾]|\b(cut into|mixed with)\b/i;
const SAYS_WHAT_WAS_USED = pattern(`^[-,( ]*${AUTHOR_USES}`);

/**
 * Words that put the food in doubt stay ("avocado, or olive oil", "chicken parts, such as backs"),
 * unless they are a whole alternative: "or 1 tsp dried".
 */
function canLeaveOut({ groups: { idea }, input }, foods) {
  if (SAYS_MORE.test(idea)) return false;
  const { food } = readPart(input, foods);
  const isOther = (each) => each.foods.length > 0 && !each.foods.includes(food);
  const usedAnother = SAYS_WHAT_WAS_USED.test(idea) && foods.findIn(idea).some(isOther);
  return STANDS_ALONE.test(idea) || (food && !usedAnother);
}

const POINTS_BACK = /\bthe (?!side|top\b|table|post|blog|notes?)/i;

/** "With the pan juices and some rice" would take part of the recipe along, as would its title's sauce. */
function namesPartOfDish(idea, title, foods) {
  const isInTitle = ({ isMade, words }) => isMade && hasPhrase(title ?? "", words);
  return POINTS_BACK.test(idea) || (idea.includes("with") && foods.findIn(idea).some(isInTitle));
}

// In "(or chives, for garnish)", the last words are said of both.
const OF_THE_LINE = /(?:, (?:optional|divided|for (?:garnish|serving)))+(?=\)?$)/i;

const without = ({ 0: whole, groups: { idea } }, text) =>
  text
    .replace(whole, () => whole.slice(0, -idea.length) + (idea.match(OF_THE_LINE)?.[0] ?? ""))
    .replace(/\(\)| (?= )/g, "")
    .trim();

function omissions(fields, foods) {
  const mayGo = {
    steps: ({ groups: { idea } }) => !namesPartOfDish(idea, fields.title, foods),
    ingredients: (match) => canLeaveOut(match, foods),
  };
  return Object.entries(IDEAS).flatMap(([name, patterns]) =>
    (fields[name] ?? [])
      .flatMap((text) => patterns.flatMap((pattern) => [...text.matchAll(pattern)]))
      .filter(mayGo[name])
      .map((match) => ({
        said: `Left out '${match.groups.idea.replace(/^[, ]+|[.!]$/g, "")}'.`,
        change: (now) => ({
          [name]: now[name].map((text) => without(match, text)).filter(Boolean),
        }),
      })),
  );
}

// Authors leave these off their lists.
const TAKEN_FOR_GRANTED = [
  [/\bsalt\b/i, "salt, to taste"],
  [/\b(black|ground|and|cracked) pepper\b/i, "black pepper, to taste"],
  [/\boil\b/i, "olive oil, as needed"],
];
const WATER = new RegExp(`${NUMBER} [a-z]+ (?:of )?(?:[a-z]+ )?water\\b`, "gi");

const unlisted = (ingredients) =>
  TAKEN_FOR_GRANTED.flatMap(([name, line]) => (name.test(ingredients.join()) ? [] : line));

const additions = ({ ingredients, steps }) =>
  [...unlisted(ingredients), ...(steps?.join(" ").match(WATER) ?? [])].map((line) => ({
    said: `Added '${line}', which a step names.`,
    change: ({ ingredients }) => ({ ingredients: [...ingredients, line] }),
  }));

const making = (dish) => ({
  said: `Assumed that it makes its own ${dish}.`,
  change: ({ makes = [] }) => ({ makes: [...makes, dish] }),
});

const rewording = (words, kept) => ({
  said: `Wrote '${kept}' for '${words}'.`,
  change: ({ steps }) => ({ steps: steps.map((step) => step.replaceAll(words, kept)) }),
});

const PLATES = pattern(
  String.raw`(?<=\b(?:among|between) )(?:\d+|${NUMBER_WORD}) (?:\w+ )?(?:bowls|plates|dishes|glasses)\b`,
  "gi",
);

const uncountedPlates = ({ steps }) =>
  (steps?.join(" ").match(PLATES) ?? []).map((words) =>
    rewording(words, words.replace(/^\S+ /, "")),
  );

export const mendingsFor = (fields, foods) => [
  ...madeDishes(fields, foods).map(making),
  ...omissions(fields, foods),
  ...stepSubstitutes(fields, foods).map(({ words, kept }) => rewording(words, kept)),
  ...uncountedPlates(fields),
  ...additions(fields),
];
