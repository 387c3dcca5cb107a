// A recipe as https://schema.org/Recipe, which other recipe apps import.
import { unique } from "@arrowroot/recipe-rules/collections";
import { lineText, stepText, withHeadings } from "@arrowroot/recipe-rules/dish/recipeView";
import { NUTRIENT_UNITS, NUTRIENTS } from "@arrowroot/recipe-rules/vocabulary";
import { capitalize, countOf } from "@arrowroot/recipe-rules/wording";
import { pageAddressOf } from "./addresses.js";

const duration = (minutes) => `PT${minutes}M`;

function nutritionData({ nutrition, servingNote = "1 serving" }) {
  const figure = (name, unit = NUTRIENT_UNITS[name]) =>
    `${nutrition[NUTRIENTS.indexOf(name)]} ${unit}`;
  return {
    "@type": "NutritionInformation",
    servingSize: servingNote,
    calories: figure("energy", "calories"),
    proteinContent: figure("protein"),
    carbohydrateContent: figure("carbohydrate"),
    fiberContent: figure("fiber"),
    fatContent: figure("fat"),
    sodiumContent: figure("sodium"),
  };
}

/** Cautions and vital buying notes have no field of their own, and must not be lost on the way. */
function descriptionOf({ description, cautions = [] }, lines) {
  const notes = lines
    .filter(({ buyingNote }) => buyingNote)
    .map(({ name, buyingNote }) => `${capitalize(name)}: ${buyingNote}.`);
  return [description, ...cautions, ...unique(notes)].join("\n");
}

/** The recipe in one `view`. `inFull(address)` gives an address as another site needs it. */
export const recipeData = (recipe, { lines, choice, units }, author, inFull) => ({
  "@context": "https://schema.org",
  "@type": "Recipe",
  name: recipe.title,
  url: inFull(pageAddressOf(recipe.id)),
  image: recipe.imageUrl ? inFull(recipe.imageUrl) : undefined,
  description: descriptionOf(recipe, lines),
  author: { "@type": "Organization", name: author.displayName, url: inFull(author.siteUrl) },
  publisher: { "@type": "Organization", name: "Arrowroot" },
  isBasedOn: recipe.source && { "@type": "CreativeWork", ...recipe.source },
  dateModified: recipe.updatedAt,
  prepTime: duration(recipe.prepMin),
  cookTime: duration(recipe.cookMin),
  totalTime: duration(recipe.totalMin),
  recipeYield: countOf(choice.servings, "serving"),
  recipeCategory: recipe.courses.map(capitalize),
  keywords: recipe.tags.join(", ") || undefined,
  suitableForDiet: "https://schema.org/GlutenFreeDiet",
  recipeIngredient: withHeadings(lines, lineText),
  recipeInstructions: recipe.steps.map((step) => ({
    "@type": "HowToStep",
    text: stepText(step, choice, units),
  })),
  nutrition: recipe.nutrition && nutritionData(recipe),
});
