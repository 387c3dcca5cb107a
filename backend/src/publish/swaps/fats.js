// After a dairy line's arrows come its alternatives: non-dairy swaps, best first, and perhaps the
// other dairy fat (ghee for butter, or butter for ghee).
import { freeOfWord } from "@arrowroot/recipe-rules/dish/claimWords";
import { obstaclesToFlags } from "../recipe/flags.js";

const MAX_SWAPS = 3;

/**
 * One choice of fat that a recipe offers besides the written one.
 * @typedef {object} Fat
 * @property {object} food
 * @property {boolean} isSwap Whether it makes the recipe dairy-free.
 * @property {Map<object, object>} replacements From a written line to its alternative.
 * @property {object[]} lines All the recipe's lines as they then stand.
 */

const isDairy = ({ food }) => food.classes.includes("dairy");

export const swapsOf = ({ alternatives }) => alternatives.filter((each) => !isDairy(each));

export const otherDairyOf = ({ alternatives }) => alternatives.find(isDairy);

/** A line that lacks the chosen swap takes its own first. */
function fatOf(chosen, lines) {
  const isSwap = !isDairy(chosen);
  const replacementOf = (line) =>
    line.alternatives.find(({ food }) => food === chosen.food) ?? (isSwap && swapsOf(line)[0]);
  const replacements = new Map(
    lines.filter(replacementOf).map((line) => [line, replacementOf(line)]),
  );
  const replaced = lines.map((line) => ({ ...line, ...replacements.get(line) }));
  return { food: chosen.food, isSwap, replacements, lines: replaced };
}

function everyFat(lines) {
  const alternatives = lines.flatMap((line) => line.alternatives);
  const byFood = new Map(alternatives.map((each) => [each.food, each]));
  return [...byFood.values()].map((each) => fatOf(each, lines));
}

/** The fats that a cook can choose, as typed. Swaps count only if every dairy line has one. */
export function fatsOf(lines) {
  const isSwappable = lines.filter(isDairy).every((line) => swapsOf(line).length > 0);
  return everyFat(lines).filter(({ isSwap }) => isSwappable || !isSwap);
}

function checkLine(line) {
  const { food, qty, alternatives, place } = line;
  const foods = [food, ...alternatives.map((each) => each.food)];
  const repeated = foods.find((each, index) => foods.indexOf(each) < index);
  if (!isDairy(line)) place.report(`Only butter or ghee takes a swap. Remove ${food.name}'s.`);
  if (repeated) place.report(`This line names ${repeated.name} twice. Remove one.`);
  if (swapsOf(line).length > MAX_SWAPS || alternatives.filter(isDairy).length > 1) {
    place.report(`A line takes ${MAX_SWAPS} swaps at most, and one dairy fat. Keep the best.`);
  }
  if (alternatives.some((each) => (each.qty === null) !== (qty === null))) {
    place.report("A line and its swap must both have an amount, or neither.");
  }
}

function checkSameChoice(lines) {
  const swapped = lines.filter((line) => swapsOf(line).length > 0);
  const model = swapped.find((line) => swapsOf(line).length > 1);
  const namesOn = (line) =>
    swapsOf(line)
      .map(({ food }) => food.name)
      .join(", ");
  for (const { place } of swapped.filter((line) => model && namesOn(line) !== namesOn(model))) {
    place.report(
      `A cook chooses one fat for the recipe. Give the same swaps here: ${namesOn(model)}.`,
    );
  }
}

/** The flags that hold for `lines` but not for `changedLines`, each as `[flag, obstacles]`. */
export function flagsLost(lines, changedLines, facts) {
  const asWritten = obstaclesToFlags(lines, facts);
  return Object.entries(obstaclesToFlags(changedLines, facts)).filter(
    ([flag, obstacles]) => obstacles.length > 0 && asWritten[flag].length === 0,
  );
}

function checkFlagsHold(fat, lines, facts) {
  for (const [flag, obstacles] of flagsLost(lines, fat.lines, facts)) {
    const obstacle = obstacles.find(({ food }) => food === fat.food);
    if (!obstacle) continue;
    const { place } = [...fat.replacements.values()].find(({ food }) => food === fat.food);
    place.report(
      `The recipe is ${freeOfWord(flag)}, but not with ${obstacle.reason}. Choose another swap.`,
    );
  }
}

export function checkSwaps(lines, facts) {
  lines.filter(({ alternatives }) => alternatives.length > 0).forEach(checkLine);
  checkSameChoice(lines);
  everyFat(lines).forEach((fat) => checkFlagsHold(fat, lines, facts));
}
