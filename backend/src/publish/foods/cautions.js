// Warnings that follow a food into every recipe that uses it.
import { TREE_NUTS } from "@arrowroot/recipe-rules/diet/allergenWords";
import { wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { createWordTest, HONEY_WORDS, NOT_SWEETENERS } from "./classWords.js";

const namesHoney = createWordTest(HONEY_WORDS, NOT_SWEETENERS);
const namesLiver = createWordTest(wordList("liver, liverwurst, foie gras"));
const namesNut = createWordTest([...TREE_NUTS, ...wordList("pinenut, pignoli, cobnut")]);
const namesSafeForm = createWordTest(
  wordList("flour, meal, ground, butter, paste, purée, cream, milk, oil, extract, sliced, flaked"),
);

// Only a note that ends this way says that none of the nuts stay whole.
const MADE_SMALL = /(^|, |\band )(finely chopped|(finely )?ground|for (grinding|blending))$/i;

const goesBy = (isNamed) => (food) => [...food.names, ...food.families].some(isNamed);

/** An entry's `caution` may name one of these. A food whose name shows one has it regardless. */
const STANDARD_CAUTIONS = [
  {
    name: "honey",
    text: "Honey is not safe for children under 12 months.",
    isShownBy: goesBy(namesHoney),
  },
  {
    name: "liver",
    text: "Liver is very high in vitamin A. Avoid it in pregnancy, and give young children only a small portion, at most once a week.",
    isShownBy: goesBy(namesLiver),
  },
  {
    name: "whole nuts",
    text: "Whole nuts and large pieces can choke children under 5. For them, grind the nuts, chop them finely or leave them out.",
    isShownBy: ({ name, classes }) =>
      classes.includes("nut") && namesNut(name) && !namesSafeForm(name),
    liftedBy: MADE_SMALL,
  },
];

/** A food's cautions, as `{text, liftedBy?}`: the standard ones, then any in its own words. */
export function cautionsOfFood(food) {
  const stated = STANDARD_CAUTIONS.find(({ name }) => name === food.caution?.toLowerCase());
  return [
    ...STANDARD_CAUTIONS.filter((caution) => caution === stated || caution.isShownBy(food)),
    ...(food.caution && !stated ? [{ text: food.caution }] : []),
  ].map(({ text, liftedBy }) => ({ text, liftedBy }));
}

export const cautionsOfLine = ({ food, note }) =>
  food.cautions.filter(({ liftedBy }) => !liftedBy?.test(note ?? "")).map(({ text }) => text);
