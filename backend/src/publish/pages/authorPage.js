import { countOf } from "@arrowroot/recipe-rules/wording";
import { framed, styleSheet } from "./frame.js";
import { html } from "./html.js";
import { recipeCards } from "./recipeCards.js";

const STYLES = styleSheet("author");

/** The page of a contributor who has no site: an introduction and the recipes. */
export const authorPage = ({ id, name, introduction, tagline, color, imageUrl }, recipes) =>
  framed({
    title: name,
    description: introduction,
    head: STYLES,
    appPath: `author/${id}`,
    body: html`<header ${color && html`style="--kitchen: ${color}"`}>
        <div class="kitchen">
          ${imageUrl && html`<img src="${imageUrl}" alt="" />`}
          <hgroup>
            <h1 dir="auto">${name}</h1>
            ${tagline && html`<p dir="auto">${tagline}</p>`}
          </hgroup>
        </div>
        <p dir="auto">${introduction}</p>
      </header>
      <section>
        <h2>${countOf(recipes.length, "recipe")}</h2>
        ${recipeCards(recipes.toSorted((a, b) => a.title.localeCompare(b.title, "en")))}
      </section>`,
  });
