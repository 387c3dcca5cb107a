// A recipe's steps, and what follows them.
import { keepAmountsWhole } from "@arrowroot/recipe-rules/amountText";
import { KEEPING_MEANINGS } from "@arrowroot/recipe-rules/dish/claimWords";
import {
  NUTRIENT_LABELS,
  NUTRITION_SOURCE,
  nutritionOf,
} from "@arrowroot/recipe-rules/dish/nutrition";
import { COOKER_LABEL, stepText } from "@arrowroot/recipe-rules/dish/recipeView";
import { html } from "./html.js";
import { recipeCards } from "./recipeCards.js";
import { varying } from "./views.js";

const section = (id, title, content) =>
  html`<section class="${id}" aria-labelledby="${id}">
    <h2 id="${id}">${title}</h2>
    ${content}
  </section>`;

const definition = ([term, meaning]) =>
  html`<div>
    <dt>${term}</dt>
    <dd dir="auto">${meaning}</dd>
  </div>`;

function steps(recipe, views) {
  const wordsOf = (step) =>
    varying(views, ({ choice, units }) => keepAmountsWhole(stepText(step, choice, units)));
  return html`<ol>
    ${recipe.steps.map((step) => html`<li><p dir="auto">${wordsOf(step)}</p></li>`)}
  </ol>`;
}

function tips({ cookerNote, keeping, freezable, portable }) {
  const given = Object.entries({
    [COOKER_LABEL]: cookerNote,
    Keeping: keeping,
    Freezable: freezable && KEEPING_MEANINGS.Freezable,
    Portable: portable && KEEPING_MEANINGS.Portable,
  }).filter(([, text]) => text);
  return given.length > 0 && html`<dl class="card tips">${given.map(definition)}</dl>`;
}

function nutrition(recipe, views) {
  const estimates = new Map(views.map((view) => [view, nutritionOf(recipe, view.choice)]));
  const show = (part) => varying(views, (view) => part(estimates.get(view)));
  const rows = Object.entries(NUTRIENT_LABELS).map(([name, label]) => [
    label,
    show(({ figures }) => `${figures[name].number} ${figures[name].unit}`),
  ]);
  return html`<dl class="card">${rows.map(definition)}</dl>
    <p class="small">
      <b>${show(({ basis }) => `${basis}.`)}</b> An estimate. ${NUTRITION_SOURCE}
      ${show(({ omission }) => omission)}
    </p>`;
}

export const method = (recipe, views) =>
  html`<div class="method">
    ${section("steps", "Steps", steps(recipe, views))} ${tips(recipe)}
  </div>`;

export const sidesAndNutrition = (recipe, views, sides) =>
  html`<div class="columns extras">
    ${sides.length > 0 && section("sides", "Serve with", recipeCards(sides))}
    ${recipe.nutrition && section("nutrition", "Nutrition", nutrition(recipe, views))}
  </div>`;
