import Soup from "@lucide/icons/icons/soup";
import { html } from "./html.js";

/** The app's empty plate, for a recipe that has no picture. */
export const PLACEHOLDER = html`<div class="picture placeholder">
  <div class="plate">
    <svg viewBox="0 0 ${Soup.size} ${Soup.size}" aria-hidden="true">
      ${Soup.node.map(([, { d }]) => html`<path d="${d}" />`)}
    </svg>
  </div>
</div>`;
