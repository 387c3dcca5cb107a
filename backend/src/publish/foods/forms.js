// The forms that a food is sold in. Fresh and dried cranberries are two foods, with other flags.
import { pairs, wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { createPhraseFinder } from "@arrowroot/recipe-rules/phrases";

/**
 * `words`: what shows the form in a name or note, besides its own name.
 * `units`: the units that only this form is measured in.
 * `aisles`: where foods have this form, unless their names say otherwise.
 * `never`: the forms that it cannot be asked of.
 * `isDistinct`: it can be asked only of a food that has it.
 */
const FORMS = {
  fresh: {
    units: ["bunch", "sprig", "stalk", "head", "clove"],
    aisles: ["Produce", "Meat & Seafood"],
    never: ["dried", "canned", "frozen", "pickled", "smoked"],
  },
  dried: {
    words: "dry, dehydrated, desiccated, rehydrated, reconstituted, unsulfured, unsulphured",
    aisles: ["Spices"],
    isDistinct: true,
  },
  canned: {
    words: `tinned, jarred, bottled, from a can, from the can, from a tin, from a jar, from can, from jar, in jar,
      in brine, in syrup, in juice, oil-packed,
      packed in oil, packed in olive oil, packed in water, marinated in oil, stored in, drained of oil,
      1 can, oz can, ounce can`,
    aisles: ["Canned & Jarred"],
    isDistinct: true,
  },
  frozen: { words: "thawed, defrosted", aisles: ["Frozen", "Meat & Seafood"], never: ["fresh"] },
  pickled: { words: "preserved, fermented, in vinegar, stored in vinegar", isDistinct: true },
  smoked: { isDistinct: true },
  unsmoked: { never: ["smoked"] },
  cured: { words: "dry-cured, corned", isDistinct: true },
  sweetened: { words: "candied, glazed, crystallized, crystallised, glacé", isDistinct: true },
  seasoned: {
    words: "flavored, flavoured, pre-marinated, any flavor, in sauce, in light sauce, with sauce",
    isDistinct: true,
  },
  precooked: {
    words:
      "pre-cooked, ready-cooked, bought cooked, cooked weight, measured after cooking, rotisserie",
    isDistinct: true,
  },
  raw: { words: "uncooked", never: ["precooked", "canned"] },
  ground: { words: "powder, powdered, granulated", never: ["fresh", "canned"] },
  whole: { words: "seed, stick, pod", never: ["ground"] },
  cut: {
    words: "chopped, minced, sliced, torn, leaf, stem",
    units: ["slice", "sheet"],
    never: ["ground"],
  },
  "bone-in": {
    words: `on the bone, with the bone, with bones, with skin and bone, bone left in, skin and bone on,
      bone and skin on, bone attached, bone on, not boned, with the skin and bone, with skin and ribs,
      with ribs, with wings`,
    never: ["boneless"],
  },
  boneless: { words: "boned, deboned, bone-out", never: ["bone-in"] },
  salted: { never: ["unsalted"] },
  unsalted: { never: ["salted"] },
  "full-fat": { never: ["low-fat"] },
  "low-fat": { words: "light, lite, reduced-fat, nonfat, carton", never: ["full-fat"] },
  fine: { never: ["coarse", "flaky", "kosher"] },
  coarse: { never: ["fine"] },
  flaky: { never: ["fine"] },
  kosher: { isDistinct: true },
  imitation: { isDistinct: true },
  // The white of a scallion or leek is high in FODMAPs, and its top is not.
  tops: {},
  bulb: { words: "white", never: ["tops"] },
  shelled: { aisles: ["Nuts & Seeds"] },
  "in-shell": { words: "in the shell, in their shells, unshelled", never: ["shelled"] },
};

/** What a cook can do to a food, said so that it cannot be taken for the form to buy. */
export const COOKS_WORK = wordList(
  "dried, frozen, ground, pickled, salted, smoked, cured, seasoned, glazed",
);

const WASHED = [
  ...wordList("washed, rinsed, scrubbed, drained, cleaned, wiped, trimmed, stemmed, hulled"),
  ...pairs(["washed", "rinsed"], ["well", "thoroughly"]),
];

const IS_ALLOWED = [
  ...pairs(["is", "are", "is also", "are also"], wordList("fine, ok, o.k., okay, acceptable")),
  ...wordList("can be, will do, works, ok, okay, or not"),
];

// A closed list: any other phrase with a form's word in it is taken to state that form.
const STATES_NO_FORM = [
  ...pairs(["then", "to be"], COOKS_WORK),
  ...pairs(WASHED, ["and dried"]),
  ...pairs(
    WASHED.map((words) => `${words},`),
    ["dried", "and dried"],
  ),
  ...pairs(["dried"], wordList("well, thoroughly, on a, on paper, with a, with paper, in a")),
  ...pairs(wordList("well, thoroughly"), ["dried"]),
  ...pairs(wordList("pat, patted, spin, spun, shaken, squeezed, wiped, wrung, blotted, very, as"), [
    "dry",
  ]),
  ...pairs(["dry"], wordList("roasted, toasted, fried, pack, packed, pint, aged, sea scallop")),
  ...pairs(wordList("fresh, freshly, stone"), ["ground"]),
  ...pairs(wordList("peeled, sliced, cubed, diced"), ["and frozen"]),
  ...pairs(["not", "never"], [...Object.keys(FORMS), "light", "lite", "thawed", "in vinegar"]),
  ...pairs(wordList("well, lightly, full, mild, neutral, strong, richly, highly"), [
    "seasoned",
    "flavored",
    "flavoured",
  ]),
  ...pairs(["seasoned"], wordList("with, to taste, well, on, and")),
  // What is only allowed is not what is asked for.
  ...pairs(["frozen", "canned", "light", "lite"], IS_ALLOWED),
  ...pairs(wordList("if, if using, if previously, if bought, if purchased"), ["frozen", "canned"]),
  ...pairs(wordList("thawed, defrosted"), ["if frozen", "if necessary"]),
  ...wordList(`
    salted or unsalted, unsalted or salted, fresh or frozen, fresh or still frozen, frozen or fresh,
    frozen overnight, fresh cracked, whole-grain, in a dry, dried fruit, preserved in oil,
    preserved in salt, from whole, wash and dry, soaked in vinegar, hard-shelled,
    juice-sweetened, fruit-sweetened`),
];

export const FORM_NAMES = Object.keys(FORMS);

const findFormWords = createPhraseFinder([
  ...Object.entries(FORMS).flatMap(([form, { words }]) =>
    [form, ...(words ? wordList(words) : [])].map((phrase) => [phrase, form]),
  ),
  ...STATES_NO_FORM.map((phrase) => [phrase, null]),
]);

/** The forms that a name or note states, as `{form, words, start}`. */
export const formsIn = (text) =>
  findFormWords(text)
    .filter(({ value }) => value)
    .map(({ value, start, end }) => ({ form: value, words: text.slice(start, end), start }));

export const formOfUnit = (unit) => FORM_NAMES.find((form) => FORMS[form].units?.includes(unit));

const clashes = (form, forms) => FORMS[form].never?.some((other) => forms.includes(other)) ?? false;

/** A food's forms: those in its names, those of its aisle, and those that its entry adds. */
export function formsOfFood({ names, aisle, forms = [] }) {
  const named = names.flatMap(formsIn).map(({ form }) => form);
  const usual = FORM_NAMES.filter(
    (form) => FORMS[form].aisles?.includes(aisle) && !clashes(form, named),
  );
  return [...new Set([...named, ...usual, ...forms])];
}

export const canHaveForm = ({ forms }, form) =>
  forms.includes(form) || !(FORMS[form].isDistinct || clashes(form, forms));
