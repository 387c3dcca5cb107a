// Tests of a food, for the tables that say which words fit it.

/** Goes by the words of the id, which are in lower case with no accents, and outlast a rename. */
export const named = (pattern) => (food) => pattern.test(food.idWords);

export const not = (test) => (food, unit) => !test(food, unit);

export const either =
  (...tests) =>
  (food, unit) =>
    tests.some((test) => test(food, unit));

export const both =
  (...tests) =>
  (food, unit) =>
    tests.every((test) => test(food, unit));

export const hasForm = (form) => (food) => food.forms.includes(form);

export const inClass = (name) => (food) => food.classes.includes(name);

export const inFamily = (family) => (food) =>
  food.families.includes(family) && !food.hides.includes(family);

export const isProduce = ({ aisle }) => aisle === "Produce";

export const isSpice = ({ aisle }) => aisle === "Spices";

export const isMeat = ({ aisle }) => aisle === "Meat & Seafood";

export const isHerb = named(
  /basil|chive|cilantro|dill(?! pickle)|mint|oregano|parsley(?! root)|rosemary|\bsage\b|tarragon|thyme/,
);

export const isMixture = named(/^mixed /);

export const isPrecooked = hasForm("precooked");

export const isRawMeat = both(isMeat, not(isPrecooked), not(hasForm("cured")));

export const isFresh = both(hasForm("fresh"), either(isProduce, isMeat));

export const isLeafy = either(
  both(isSpice, named(/^dried /)),
  named(/lettuce|spinach|cabbage|cress|arugula|kale|radicchio|endive|chard|choy|sorrel/),
  ({ short }) => short.includes("herbs") || short.includes("greens"),
);

export const hasHeat = either(
  inClass("nightshade"),
  inClass("mustard"),
  named(/radish|olive oil|pepper/),
);
