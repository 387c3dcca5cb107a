import escapeHtml from "escape-html";
import { readFileSync } from "node:fs";
import { counted } from "../report/messages.js";

const STYLE = readFileSync(new URL("authorPage.css", import.meta.url), "utf8");

function recipeCard({ title, courses, thumbnailUrl }) {
  const picture = thumbnailUrl
    ? `<img class="picture" src="${escapeHtml(thumbnailUrl)}" alt="" loading="lazy">`
    : `<div class="picture"></div>`;
  return `<li>${picture}<h3 dir="auto">${escapeHtml(title)}</h3><p>${courses.join(" · ")}</p></li>`;
}

/** The page of a contributor who has no site: an introduction and the recipes. */
export function authorPage({ name, introduction, tagline, color, imageUrl }, recipes) {
  const byTitle = recipes.toSorted((a, b) => a.title.localeCompare(b.title, "en"));
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="description" content="${escapeHtml(introduction)}">
<title>${escapeHtml(name)} · Arrowroot</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
</head>
<body>
<header${color ? ` style="--kitchen: ${escapeHtml(color)}"` : ""}>
<p class="brand">Arrowroot</p>
<div class="kitchen">
${imageUrl ? `<img src="${escapeHtml(imageUrl)}" alt="">` : ""}
<hgroup>
<h1 dir="auto">${escapeHtml(name)}</h1>
${tagline ? `<p dir="auto">${escapeHtml(tagline)}</p>` : ""}
</hgroup>
</div>
<p dir="auto">${escapeHtml(introduction)}</p>
</header>
<main>
<h2>${counted(recipes.length, "recipe")} in the Arrowroot app</h2>
<ul>
${byTitle.map(recipeCard).join("\n")}
</ul>
</main>
</body>
</html>
`;
}
