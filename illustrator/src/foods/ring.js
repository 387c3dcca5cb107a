import { paintRing } from "../forms/cooking.js";
import { lighten } from "../paint/color.js";

export const defaults = { vary: 0.25 };

/** A ring of onion, chili, leek or olive. */
export function draw(brush, { color, inner = lighten(color, 0.6), radius = 44, thickness = 10 }) {
  paintRing(brush, { color, inner, radius, thickness });
}
