// A view is a recipe in one system of units, with one fat. A page holds the wording of each, and
// radio buttons choose among them by CSS alone. Without CSS, it reads as written, in US units.
import { groupBy } from "@arrowroot/recipe-rules/collections";
import { ingredientLines } from "@arrowroot/recipe-rules/dish/recipeView";
import { fatName, fatsOf } from "@arrowroot/recipe-rules/dish/swaps";
import { capitalize } from "@arrowroot/recipe-rules/wording";
import { html, styleElement } from "./html.js";

/**
 * @typedef {object} View
 * @property {string} name
 * @property {"us" | "metric"} units
 * @property {{servings: number, fat: ?string}} choice
 * @property {object[]} lines The ingredients in words.
 */

const UNIT_LABELS = { us: "US", metric: "Metric" };

function fatsOnOffer(recipe) {
  const { otherDairy, swaps } = fatsOf(recipe);
  return [null, ...[...otherDairy, ...swaps].map(({ foodId }) => foodId)];
}

/** @returns {View[]} The one that a page opens with comes first. */
export const viewsOf = (recipe) =>
  fatsOnOffer(recipe).flatMap((fat, position) =>
    Object.keys(UNIT_LABELS).map((units) => {
      const choice = { servings: recipe.baseServings, fat };
      const lines = ingredientLines(recipe, choice, units);
      return { name: `${units}-fat${position}`, units, choice, lines };
    }),
  );

/** What `render(view)` gives for the chosen view. Wording that views share is written once. */
export function varying(views, render) {
  const rendered = views.map((view) => ({ name: view.name, markup: html`${render(view)}` }));
  const wordings = [...groupBy(rendered, ({ markup }) => markup.text).values()];
  if (wordings.length === 1) return rendered[0].markup;
  return wordings.map((alike, position) => {
    const [{ markup }] = alike;
    const names = alike.map(({ name }) => name).join(" ");
    const hidden = position > 0 && "hidden";
    return markup.text && html`<span data-views="${names}" ${hidden}>${markup}</span>`;
  });
}

function ruleFor({ name }) {
  const chosen = name.split("-").map((radio) => `:has(#${radio}:checked)`);
  const wording = `main${chosen.join("")} [data-views]`;
  return `${wording} {display: none} ${wording}[data-views~=${name}] {display: contents}`;
}

export const viewStyles = (views) => styleElement(views.map(ruleFor).join(" "));

const radio = (group, [id, label], position) =>
  html`<label>
    <input type="radio" name="${group}" id="${id}" ${position === 0 && "checked"} />
    <span>${label}</span>
  </label>`;

const radios = (group, options) =>
  html`<div class="segments" role="radiogroup" aria-label="${group}" ${!options[1] && "hidden"}>
    ${options.map((option, position) => radio(group, option, position))}
  </div>`;

export const UNIT_RADIOS = radios("Units", Object.entries(UNIT_LABELS));

export const fatRadios = (recipe) =>
  radios(
    "Fat",
    fatsOnOffer(recipe).map((fat, position) => [
      `fat${position}`,
      capitalize(fatName(recipe, fat) ?? "as written"),
    ]),
  );
