import { keepAmountsWhole } from "@arrowroot/recipe-rules/amountText";
import { groupBy } from "@arrowroot/recipe-rules/collections";
import { containsText } from "@arrowroot/recipe-rules/dish/claimWords";
import { footnotes, servesText, standInWords } from "@arrowroot/recipe-rules/dish/recipeView";
import { html } from "./html.js";
import { fatRadios, UNIT_RADIOS, varying } from "./views.js";

const aside = (text) => text && html` <small>${keepAmountsWhole(text)}</small>`;

const amountOf = ({ amount, measure }) => html`<b>${amount}</b>${aside(measure)}`;

const foodOf = ({ name, note, buyingNote, swapText }) => [
  name,
  note && html`<span class="note">, ${keepAmountsWhole(note)}</span>`,
  aside(buyingNote),
  aside(swapText),
];

function otherSweeteners(recipe, views, ingredient) {
  const { standIns, standInNote } = ingredient;
  const note = standInNote && html`<p class="small">${standInNote}</p>`;
  if (!standIns) return note;
  const describe = (food) =>
    varying(views, ({ choice, units }) => {
      const { text, cost, advice } = standInWords(recipe, choice, units, ingredient, food);
      return html`<b>${text}</b> <small>${cost && html`<em>${cost}</em>`} ${advice}</small>`;
    });
  return html`<details>
    <summary>Other sweeteners</summary>
    ${standIns.map((food) => html`<p>${describe(food)}</p>`)} ${note}
  </details>`;
}

function lists(recipe, views) {
  const row = ([position, ingredient]) =>
    html`<li>
      <div class="amount">${varying(views, ({ lines }) => amountOf(lines[position]))}</div>
      <div class="food">
        ${varying(views, ({ lines }) => foodOf(lines[position]))}
        ${otherSweeteners(recipe, views, ingredient)}
      </div>
    </li>`;
  return [...groupBy(recipe.ingredients.entries(), ([, { group }]) => group)].map(
    ([group, members]) =>
      html`${group && html`<h3 class="eyebrow" dir="auto">${group}</h3>`}
        <ul class="card lines">
          ${members.map(row)}
        </ul>`,
  );
}

export const ingredients = (recipe, views) =>
  html`<section aria-labelledby="ingredients">
    <div class="heading">
      <h2 id="ingredients">Ingredients</h2>
      ${UNIT_RADIOS}
    </div>
    ${fatRadios(recipe)}
    <p class="small">
      <b>${varying(views, ({ choice }) => servesText(recipe, choice))}</b>
      ${recipe.servingNote && `· ${recipe.servingNote}`}
    </p>
    ${lists(recipe, views)}
    <p class="small">
      <b class="contains">${varying(views, ({ choice }) => containsText(recipe, choice.fat))}</b>
      ${varying(views, ({ lines, units }) => footnotes(recipe, lines, units).join(" "))}
    </p>
    ${recipe.cautions?.map((caution) => html`<p class="caution" role="note">${caution}</p>`)}
  </section>`;
