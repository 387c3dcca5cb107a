// An author may add a word that only says what sort of thing the food is: "cantaloupe melon".
import { both, inFamily, isMeat, isSpice, named } from "../words/foodTests.js";

const cutOf = (family) => both(isMeat, inFamily(family));

/** Each as `[the added word, the foods that it says nothing new of]`. */
const ADDED_WORDS = [
  [/ wine$/i, named(/wine$|sherry$|marsala|madeira/)],
  [/ red wine$/i, named(/^red wine$/)],
  [/ white wine$/i, named(/^white wine$/)],
  [/ sausages?$/i, named(/chorizo|salami|pepperoni$/)],
  [/ ham$/i, named(/prosciutto|gammon|speck/)],
  [/ bacon$/i, named(/pancetta/)],
  [/ (joint|(pot )?roast)s?$/i, named(/(loin|shoulder|brisket|belly|chuck|of lamb)$/)],
  [/^beef | (of )?beef$/i, cutOf("beef")],
  [/^pork /i, cutOf("pork")],
  [/ fish$/i, cutOf("fish")],
  [/ melons?$/i, named(/cantaloupe/)],
  [/ squash(es)?$/i, named(/^(chayote|zucchini)$/)],
  [/ roots?$/i, named(/^(galangal|daikon|jicama|parsnip)$/)],
  [/ salad$/i, named(/arugula|cress$/)],
  [/ (lettuce|cabbage|greens)$/i, named(/arugula|cress$|kale$|lambs|radicchio|bok choy/)],
  [/ mushrooms?$/i, named(/porcini|morels/)],
  [
    / ((chil(e|l?i) )?peppers?|chil(e|l?ie?)s?)$/i,
    named(/pimento|pickled jalapenos|ground chipotle/),
  ],
  [
    / ?seeds?$/i,
    named(/^ground (cumin|coriander|fennel|cardamom|caraway|anise)$|^mustard powder$/),
  ],
  [/ pods?$/i, named(/^dried .* chili$/)],
  [/ pickles?$/i, named(/cornichon/)],
  [/ seaweed$/i, inFamily("seaweed")],
  [/ raisins$/i, named(/raisins/)],
  [/ (kernel|nut)s$/i, named(/^(\w+nuts|pistachios|pecans|almonds|sunflower seeds)$/)],
  [/ blend$/i, named(/seasoning$/)],
  [/ oranges?$/i, named(/^(clementine|tangerine)$/)],
  [
    / ((spice|seasoning) )?(powder|blend|mix|mixture|seasoning|spice)$/i,
    both(
      isSpice,
      named(
        /^ground |powder|masala|seasoning|spice$|cayenne|paprika|baharat|hanout|atar|dukkah|berbere/,
      ),
    ),
  ],
];

/** The name without such a word, if the table knows it so. */
export function shorterName(name, foods) {
  return ADDED_WORDS.filter(([word]) => word.test(name))
    .map(([word, isSaidOf]) => [name.replace(word, ""), isSaidOf])
    .find(([shorter, isSaidOf]) => foods.named(shorter) && isSaidOf(foods.named(shorter)))?.[0];
}
