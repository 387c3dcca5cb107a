import { freeOfWord } from "@arrowroot/recipe-rules/dish/claimWords";
import { nameAfterAmount, showAmount } from "@arrowroot/recipe-rules/amounts";
import { secondsText } from "@arrowroot/recipe-rules/durationText";
import { FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";
import { trySizes } from "../amounts/sizes.js";
import { describeNutrition } from "./describeNutrition.js";

const HOUSEHOLDS = [3, 5, 1];
const OTHER_SIZES = [2, 4, 6, 8, 10, 12];

function describeFood(food) {
  const [us, metric] = ["us", "metric"].map((system) => showAmount(food, system).text);
  const words = [us, metric !== us && `[${metric}]`, nameAfterAmount(food, food)];
  return [words.filter(Boolean).join(" "), food.note].filter(Boolean).join(", ");
}

function describeStandIn(standIn) {
  const losses = standIn.loses?.map((flag) => ` · not ${freeOfWord(flag)}`) ?? [];
  return `      or: ${describeFood({ ...standIn, note: null })}${losses.join("")}`;
}

const describeIngredient = (ingredient, index, all) => [
  ingredient.group !== all[index - 1]?.group && `   ${ingredient.group}:`,
  `    ${describeFood(ingredient)} · ${ingredient.aisle}`,
  ...(ingredient.swaps ?? []).map((swap) => `      swap: ${describeFood(swap)}`),
  ingredient.otherDairy && `      or: ${describeFood(ingredient.otherDairy)}`,
  ...(ingredient.standIns ?? []).map(describeStandIn),
  ingredient.standInNote && `      ${ingredient.standInNote}`,
];

const describeUse = ({ id, share }) => (share ? `${share.join("/")} of ${id}` : id);

const describeTimer = ({ seconds, action }) =>
  [action, secondsText(seconds)].filter(Boolean).join(" ");

const describeStep = ({ order, textUS, textMetric, fatTexts = {}, ...reading }) => [
  `    ${order}. ${textUS}`,
  textMetric !== textUS && `       metric: ${textMetric}`,
  ...Object.entries(fatTexts).map(([id, wording]) => `       ${id}: ${wording.textUS}`),
  reading.oven && `       oven: ${reading.oven.textUS}`,
  reading.uses && `       uses: ${reading.uses.map(describeUse).join(", ")}`,
  reading.earlierIds && `       from earlier: ${reading.earlierIds.join(", ")}`,
  reading.timers && `       timers: ${reading.timers.map(describeTimer).join(", ")}`,
];

function describeTimes({ totalMin, prepMin, cookMin }) {
  const waitMin = totalMin - prepMin - cookMin;
  return `  ${totalMin} minutes in all (prep ${prepMin}, cook ${cookMin}, wait ${waitMin})`;
}

function describeSizes(lines, typed) {
  const batches = [typed.serves / 2, typed.serves * 1.5, typed.serves * 2].filter(Number.isInteger);
  const wanted = [...typed.sizes, ...HOUSEHOLDS, ...OTHER_SIZES, ...batches];
  const { sizes, faults } = trySizes(lines, typed, wanted);
  const isDinner = typed.courses.some((course) => ["main", "side"].includes(course));
  const reasons = isDinner ? HOUSEHOLDS.flatMap((size) => faults.get(size) ?? []) : [];
  return [`  Sizes that would pass: ${sizes.join(", ")}`, ...reasons.map((each) => `    ${each}`)];
}

/** Everything that was read or derived from a recipe file, for its editor to look over. */
export function describeReading({ recipe, typed, lines, obstacles, doubts }) {
  const held = FREE_OF_FLAGS.filter((flag) => recipe.freeOf[flag]);
  const lacked = FREE_OF_FLAGS.filter((flag) => !recipe.freeOf[flag]);
  const qualities = ["freezable", "portable"].filter((quality) => recipe[quality]);
  const reasonsAgainst = (flag) => obstacles[flag].map(({ reason }) => reason).join(", ");
  return [
    `${recipe.title}, by ${recipe.authorId}`,
    recipe.source && `  From ${Object.values(recipe.source).join(", ")}`,
    `  ${recipe.description}`,
    `  ${[...recipe.courses, ...recipe.seasons, ...qualities].join(", ")}`,
    `  Tags: ${recipe.tags.join(", ") || "none"}`,
    describeTimes(recipe),
    `  Serves ${recipe.baseServings}; sizes ${recipe.servingOptions.join(", ")}`,
    describeSizes(lines, typed),
    recipe.servingNote && `  ${recipe.servingNote}`,
    `  Flags: ${held.map(freeOfWord).join(", ") || "none"}`,
    lacked.map((flag) => `  Not ${freeOfWord(flag)}: ${reasonsAgainst(flag)}`),
    `  Allergens: ${recipe.allergens.join(", ") || "none"}`,
    recipe.cautions?.map((caution) => `  Caution: ${caution}`),
    describeNutrition(recipe, doubts),
    "  Ingredients",
    recipe.ingredients.flatMap(describeIngredient),
    "  Steps",
    recipe.steps.flatMap(describeStep),
    recipe.keeping && `  Keeping: ${recipe.keeping}`,
    recipe.cookerNote && `  Cooker: ${recipe.cookerNote}`,
    recipe.serveWith && `  Serve with: ${recipe.serveWith.join(", ") || "nothing"}`,
  ]
    .flat()
    .filter(Boolean)
    .join("\n");
}
