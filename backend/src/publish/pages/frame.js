// What every page has around it.
import { readFileSync } from "node:fs";
import { html, styleElement } from "./html.js";
import { FONT_FACES } from "./typeface.js";

export const styleSheet = (name) =>
  styleElement(readFileSync(new URL(`styles/${name}.css`, import.meta.url), "utf8"));

const SHARED_STYLES = [styleElement(FONT_FACES), styleSheet("frame")];

/** The text of a whole page. Its button opens the app at `appPath`. */
export const framed = ({ title, description, head, appPath, body }) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="description" content="${description}" />
        <title>${title} · Arrowroot</title>
        <link rel="icon" href="data:," />
        ${SHARED_STYLES} ${head}
      </head>
      <body>
        <nav>
          <p class="brand">Arrow<span>root</span></p>
          <a class="button" href="arrowroot://${appPath}">Open in the app</a>
        </nav>
        <main>${body}</main>
      </body>
    </html>`.text + "\n";
