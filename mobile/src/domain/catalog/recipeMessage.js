import { containsText } from "@arrowroot/recipe-rules/dish/claimWords";
import {
  COOKER_LABEL,
  ingredientLines,
  lineText,
  prepAndCookText,
  servesText,
  sizeCaveat,
  spoonNote,
  stepText,
  withHeadings,
} from "@arrowroot/recipe-rules/dish/recipeView";
import { durationText } from "@arrowroot/recipe-rules/wording";

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

/** A recipe as plain text, at the chosen size, fat and units. It says nothing of the household. */
export function recipeMessage(recipe, choice, units, pageUrl) {
  const { title, authorName, totalMin, servingNote, cookerNote, keeping, source } = recipe;
  const stages = prepAndCookText(recipe);
  const lines = ingredientLines(recipe, choice, units);
  const bullet = (line) =>
    joined([`• ${lineText(line)}`, line.buyingNote, !choice.fat && line.swapText], "\n   ");
  const paragraphs = [
    [
      title,
      `By ${authorName}`,
      joined([durationText(totalMin), stages && `(${stages})`], " "),
      servesText(recipe, choice),
      servingNote,
    ],
    ["INGREDIENTS", ...withHeadings(lines, bullet), spoonNote(lines, units)],
    [containsText(recipe, choice.fat), ...(recipe.cautions ?? [])],
    ...recipe.steps.map((step, index) => [
      ...(index === 0 ? ["STEPS", sizeCaveat(recipe, choice)] : []),
      `${index + 1}. ${stepText(step, choice, units)}`,
    ]),
    [cookerNote && `${COOKER_LABEL}: ${cookerNote}`],
    [keeping && `Keeping: ${keeping}`],
    [source && `Original recipe: ${source.name}`, source?.url],
    [pageUrl],
  ];
  return joined(
    paragraphs.map((paragraph) => joined(paragraph, "\n")),
    "\n\n",
  );
}
