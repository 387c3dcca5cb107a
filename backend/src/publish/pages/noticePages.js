// What a recipe's address shows when it cannot show the recipe. None makes any claim.
import { framed } from "./frame.js";
import { html } from "./html.js";

export const noticePage = ({ title, description, appPath = "" }) =>
  framed({
    title,
    description,
    appPath,
    head: html`<meta name="robots" content="noindex" />`,
    body: html`<section class="notice">
      <h1>${title}</h1>
      <p>${description}</p>
    </section>`,
  });

export const retiredPage = () =>
  noticePage({
    title: "This recipe is no longer in the catalog",
    description: "If you kept a copy, don't rely on its badges. The app has today's recipes.",
  });

export const updatingPage = (id) =>
  noticePage({
    title: "This recipe is being updated",
    description: "Try again in a moment, or open it in the app.",
    appPath: `recipe/${id}`,
  });
