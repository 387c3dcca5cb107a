// A family is what a household avoids to avoid a food: bacon is pork, and so red meat, and so meat.
import { wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { createPhraseFinder, phraseKey } from "@arrowroot/recipe-rules/phrases";
import { classesInName } from "./classWords.js";

const FAMILY_OF_CLASS = {
  nut: "nuts",
  nightshade: "nightshades",
  fish: "fish",
  shellfish: "shellfish",
  sesame: "sesame",
};

/** Each wide family, with the families that it takes in. Narrower ones come first. */
const WIDE_FAMILIES = Object.entries({
  seeds: "sesame, sunflower seeds, pumpkin seeds, chia seeds, flax, hemp, poppy seeds",
  seafood: "fish, shellfish",
  poultry: "chicken, turkey, duck, goose, quail, pheasant, guinea fowl",
  "red meat": "beef, veal, pork, lamb, mutton, goat, venison, bison, elk, boar, kangaroo",
  meat: "poultry, red meat, organ meat, rabbit",
  alliums: "onion, garlic, leek, shallot, scallion, chives",
  brassicas: `cabbage, broccoli, cauliflower, brussels sprouts, kale, collard greens, bok choy,
    kohlrabi, turnip, radish, arugula, watercress`,
  citrus: "lemon, lime, orange, grapefruit, mandarin, tangerine, clementine",
  berries: "strawberries, blueberries, raspberries, blackberries, cranberries",
  "stone fruit": "peach, nectarine, plum, apricot, cherries",
}).map(([family, members]) => ({
  family,
  members: wordList(members),
  memberKeys: wordList(members).map(phraseKey),
}));

/** The families, then those of the classes, then every wide family that takes in any of them. */
function widen(families, classes) {
  const all = [...families, ...classes.flatMap((each) => FAMILY_OF_CLASS[each] ?? [])];
  const keys = new Set(all.map(phraseKey));
  for (const { family, memberKeys } of WIDE_FAMILIES) {
    if (!memberKeys.some((key) => keys.has(key))) continue;
    all.push(family);
    keys.add(phraseKey(family));
  }
  return [...new Set(all)];
}

/** The foods with all their families. One that states none has those that its name holds. */
export function withAllFamilies(foods) {
  const known = [
    ...WIDE_FAMILIES.flatMap(({ members }) => members),
    ...foods.flatMap(({ families }) => families),
  ];
  const findFamilies = createPhraseFinder(known.map((family) => [family, family]));

  return foods.map((food) => {
    const stated =
      food.families.length > 0 ? food.families : findFamilies(food.name).map(({ value }) => value);
    const own = stated.filter((family) => !food.hides.includes(family));
    const hiddenClasses = food.hides.flatMap(classesInName);
    const ownClasses = food.classes.filter(
      (each) => !hiddenClasses.includes(each) || classesInName(food.name).includes(each),
    );
    const shown = widen(own, ownClasses);
    const hides = widen(food.hides, hiddenClasses).filter((family) => !shown.includes(family));
    return { ...food, families: [...shown, ...hides], hides };
  });
}
