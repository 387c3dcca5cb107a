import { NUTRIENT_UNITS, NUTRIENTS } from "@arrowroot/recipe-rules/vocabulary";

// Half of the 2,300 mg that an adult should keep to in a day.
const VERY_HIGH_SODIUM_MG = 1150;
const VERY_SALTY = `Very high in sodium, at over ${VERY_HIGH_SODIUM_MG} mg a serving`;

const sodiumOf = ({ nutrition }) => nutrition?.[NUTRIENTS.indexOf("sodium")];
const isVerySalty = (recipe) => sodiumOf(recipe) > VERY_HIGH_SODIUM_MG;

const describeFigures = (figures) =>
  NUTRIENTS.map((name, index) => `${name} ${figures[index]} ${NUTRIENT_UNITS[name]}`).join(", ");

/** The lines that show one recipe's figures, or why it has none. */
export function describeNutrition(recipe, doubts) {
  if (!recipe.nutrition) return doubts.map((doubt) => `  No nutrition: ${doubt}`);
  const withFats = Object.entries(recipe.fatNutrition ?? {});
  return [
    `  One serving: ${describeFigures(recipe.nutrition)}`,
    ...withFats.map(([id, figures]) => `    ${id}: ${describeFigures(figures)}`),
    isVerySalty(recipe) && `  ${VERY_SALTY}. Use less salt, or say what is left behind.`,
  ];
}

export const nutritionNotices = (recipes) => [
  {
    title: "No nutrition; check the file to see why",
    names: recipes.filter(({ nutrition }) => !nutrition).map(({ id }) => id),
  },
  {
    title: VERY_SALTY,
    names: recipes.filter(isVerySalty).map((recipe) => `${recipe.id} ${sodiumOf(recipe)} mg`),
  },
];
