// Changes to a draft that spare the editor a question, and cannot make a flag false. Each is only
// proposed here, as `{said, change(fields)}`, and is made if it does away with a problem.
import { NUMBER, NUMBER_WORD } from "@arrowroot/recipe-rules/numbers";
import { readPart } from "../lines/readPart.js";
import { AUTHOR_USES } from "../lines/words/clauseKinds.js";
import { classesOf } from "../prose/foodWords.js";
import { createListedFinder } from "../prose/listedFoods.js";
import { pattern } from "../text/pattern.js";

/** What a recipe is whole without, by field. The text before a match's `idea` stays. */
const IDEAS = {
  steps: [
    /(?<!\bor,? )\b(?:serve|enjoy)(?: (?:it|them|hot|warm|cold|immediately|the \p{L}+))*(?<idea>,? (?:with|over|on|in|alongside|as) [^.!;]*)/giu,
    /(?<=^|[.!] )(?<idea>(?:serves|or,? serve|makes|delicious|great|(?:it )?(?:goes|pairs)) [^.!]*[.!]?)/gi,
  ],
  ingredients: [
    /(?<idea>\([-, ]*(?:or|sub|substitute|can (?:also )?(?:sub|use)|(?:you|vegetarians) (?:can|may)|alternatively)\b[^()]*\))/gi,
    /(?<idea>, or (?!to taste|as )[^()]*$)/gi,
    /(?<idea>\([-, ]*(?:I|we|such as|like)\b[^()]*\)|, such as [^()]*$)/gi,
  ],
};

const STANDS_ALONE = pattern(
  String.raw`^[-,( ]*(?:or|sub|substitute|can sub|you can|you may|alternatively) (?:use |about )*(?:[\d¼-¾⅐-⅞]|(?:${NUMBER_WORD}|an?|fresh|dried|frozen|canned|store-bought)\b)`,
);
const ADDS_AN_AMOUNT = /\bplus [\d¼-¾]/i;
const SAYS_WHAT_WAS_USED = pattern(`^[-,( ]*${AUTHOR_USES}`);

/**
 * Words that put the food in doubt stay ("avocado, or olive oil", "chicken parts, such as backs"),
 * unless they are a whole alternative: "or 1 tsp dried".
 */
function canLeaveOut({ groups: { idea }, input }, foods) {
  if (ADDS_AN_AMOUNT.test(idea)) return false;
  const { food } = readPart(input, foods);
  const isOther = (each) => each.foods.length > 0 && !each.foods.includes(food);
  const usedAnother = SAYS_WHAT_WAS_USED.test(idea) && foods.findIn(idea).some(isOther);
  return STANDS_ALONE.test(idea) || (food && !usedAnother);
}

/** "With the squash and some rice" would take the recipe's own squash along. */
function createStepIdeaTest({ ingredients }, foods) {
  const findListed = createListedFinder(
    ingredients.map((line) => readPart(line, foods)).filter(({ food }) => food),
  );
  return ({ groups: { idea } }) =>
    !findListed(idea).some(({ start }) => /\bthe (\w+ )?$/i.test(idea.slice(0, start)));
}

const without = ({ 0: whole, groups: { idea } }, text) =>
  text
    .replace(whole, () => whole.slice(0, -idea.length))
    .replace(/\(\)| (?= )/g, "")
    .trim();

function omissions(fields, foods) {
  const mayGo = {
    steps: createStepIdeaTest(fields, foods),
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
const TAKEN_FOR_GRANTED = ["salt, to taste", "black pepper, to taste", "olive oil, as needed"];
const WATER = new RegExp(`${NUMBER} [a-z]+ (?:of )?(?:[a-z]+ )?water\\b`, "gi");

const additions = ({ steps }) =>
  [...TAKEN_FOR_GRANTED, ...(steps?.join(" ").match(WATER) ?? [])].map((line) => ({
    said: `Added '${line}', which a step names.`,
    change: ({ ingredients }) => ({ ingredients: [...ingredients, line] }),
  }));

/** A salsa in the title, where the ingredients already have all that any salsa could hide. */
function madeDishes({ title, ingredients }, foods) {
  const classes = ingredients
    .flatMap((line) => readPart(line, foods).food ?? [])
    .flatMap(classesOf);
  return foods
    .findIn(title ?? "")
    .filter((food) => food.isMade && !food.kind && !food.hides)
    .filter((food) => food.classes.every((each) => classes.includes(each)))
    .map(({ words }) => ({
      said: `Assumed that it makes its own ${words.toLowerCase()}.`,
      change: ({ makes = [] }) => ({ makes: [...makes, words.toLowerCase()] }),
    }));
}

export const mendingsFor = (fields, foods) => [
  ...madeDishes(fields, foods),
  ...additions(fields),
  ...omissions(fields, foods),
];
