// Tests of a food, for the tables that say which words fit it.

export const named = (pattern) => (food) => pattern.test(food.name);

export const either =
  (...tests) =>
  (food, unit) =>
    tests.some((test) => test(food, unit));

export const isProduce = ({ aisle }) => aisle === "Produce";

export const isSpice = ({ aisle }) => aisle === "Spices";

export const isMeat = ({ aisle }) => aisle === "Meat & Seafood";

export const isPrecooked = ({ forms }) => forms.includes("precooked");

export const isRawMeat = (food) =>
  isMeat(food) && !isPrecooked(food) && !food.forms.includes("cured");

export const isFresh = (food) => food.forms.includes("fresh") && (isProduce(food) || isMeat(food));

export const isLeafy = (food) =>
  (isSpice(food) && food.name.startsWith("dried")) ||
  /lettuce|spinach|cabbage|cress|arugula|kale|radicchio|endive|chard|choy|sorrel/.test(food.name) ||
  food.short.includes("herbs") ||
  food.short.includes("greens");

export const hasHeat = ({ classes, name }) =>
  classes.includes("nightshade") ||
  classes.includes("mustard") ||
  /radish|olive oil|pepper/.test(name);
