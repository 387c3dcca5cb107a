import { freeOfLabel, SWAP_BADGE_LABEL } from "@arrowroot/recipe-rules/dish/claimWords";
import { courseAndSeasonText, prepAndCookText } from "@arrowroot/recipe-rules/dish/recipeView";
import { isSwappable } from "@arrowroot/recipe-rules/dish/swaps";
import { FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";
import { durationText } from "@arrowroot/recipe-rules/wording";
import { html } from "./html.js";
import { PLACEHOLDER } from "./placeholder.js";

/** They hold for every fat, since publishing refuses a swap that would cost a flag. */
function badges(recipe) {
  const flags = FREE_OF_FLAGS.filter((flag) => recipe.freeOf[flag]);
  return html`<ul class="badges" aria-label="Badges">
    ${["grain", ...flags].map((flag) => html`<li>${freeOfLabel(flag)}</li>`)}
    ${isSwappable(recipe) && html`<li class="swap">${SWAP_BADGE_LABEL}</li>`}
  </ul>`;
}

const sourceCredit = ({ name, url }) =>
  html`<p class="small">
    Original recipe: ${url ? html`<a dir="auto" href="${url}">${name}</a>` : name}
  </p>`;

/** The head of a recipe's page. */
export function overview(recipe, author) {
  const stages = prepAndCookText(recipe);
  return html`<header>
    ${recipe.imageUrl ? html`<img class="picture" src="${recipe.imageUrl}" alt="" />` : PLACEHOLDER}
    <div class="overview">
      <hgroup>
        <p class="eyebrow">${courseAndSeasonText(recipe)}</p>
        <h1 dir="auto">${recipe.title}</h1>
      </hgroup>
      <p class="facts">
        <a dir="auto" rel="author" href="${author.siteUrl}">${author.displayName}</a>
        <span><b>${durationText(recipe.totalMin)}</b> ${stages && `(${stages})`}</span>
      </p>
      <p dir="auto">${recipe.description}</p>
      ${badges(recipe)} ${recipe.source && sourceCredit(recipe.source)}
    </div>
  </header>`;
}
