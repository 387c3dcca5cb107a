import { capitalize, durationText } from "@arrowroot/recipe-rules/wording";
import { pageAddressOf } from "./addresses.js";
import { html } from "./html.js";
import { PLACEHOLDER } from "./placeholder.js";

/** All that a card shows. It has no flags, since it may be older than the recipe's own page. */
export const CARD_FIELDS = ["id", "title", "courses", "totalMin", "thumbnailUrl"];

function recipeCard({ id, title, courses, totalMin, thumbnailUrl }) {
  const picture = thumbnailUrl
    ? html`<img class="picture" src="${thumbnailUrl}" alt="" loading="lazy" />`
    : PLACEHOLDER;
  return html`<li>
    <a class="card" href="${pageAddressOf(id)}">
      ${picture}
      <h3 dir="auto">${title}</h3>
      <p>${capitalize(courses[0])} · ${durationText(totalMin)}</p>
    </a>
  </li>`;
}

export const recipeCards = (recipes) =>
  html`<ul class="cards">
    ${recipes.map(recipeCard)}
  </ul>`;
