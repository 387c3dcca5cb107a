import { LABELS_CAVEAT } from "@arrowroot/recipe-rules/dish/claimWords";
import { framed, styleSheet } from "./frame.js";
import { html } from "./html.js";
import { ingredients } from "./ingredients.js";
import { method, sidesAndNutrition } from "./method.js";
import { overview } from "./overview.js";
import { printSize } from "./printSize.js";
import { recipeData } from "./recipeData.js";
import { viewsOf, viewStyles } from "./views.js";

const STYLES = ["recipe", "ingredients", "largeText", "print"].map(styleSheet);
const MODEL_WRITTEN =
  "This recipe and its byline are model-written, and it is not yet kitchen-tested.";
const ILLUSTRATED = "The picture is an illustration.";

/** The page of a completed `recipe`. With no `origin`, its addresses start at the host's root. */
export function recipePage(completed, { author, sides, origin }) {
  const recipe = { ...completed, foods: completed.ingredients };
  const views = viewsOf(recipe);
  const inFull = (address) => (origin ? new URL(address, origin).href : address);
  const data = recipeData(recipe, views[0], author, inFull);
  return framed({
    title: recipe.title,
    description: recipe.description,
    appPath: `recipe/${recipe.id}`,
    head: html`${STYLES} ${viewStyles(views)} ${printSize(recipe)}
      <link rel="canonical" href="${data.url}" />
      <meta property="og:title" content="${recipe.title}" />
      <meta property="og:description" content="${recipe.description}" />
      ${data.image && html`<meta property="og:image" content="${data.image}" />`}
      <script type="application/ld+json">
        ${data}
      </script>`,
    body: html`${overview(recipe, author)}
      <div class="columns">${ingredients(recipe, views)} ${method(recipe, views)}</div>
      ${sidesAndNutrition(recipe, views, sides)}
      <footer class="small">
        <p>
          ${LABELS_CAVEAT} ${author.modelWritten && MODEL_WRITTEN}
          ${author.modelWritten && recipe.imageUrl && ILLUSTRATED}
        </p>
        <p class="address">Arrowroot ${origin && `· ${data.url}`}</p>
      </footer>`,
  });
}
