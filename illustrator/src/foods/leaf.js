import { tonesOf } from "../forms/cooking.js";
import { paintLeaf } from "../forms/leaves.js";

export const defaults = { vary: 0.18 };

export function draw(
  brush,
  { color, colors = color === undefined ? undefined : tonesOf(color), breadth, toothed },
) {
  paintLeaf(brush, { colors, breadth, toothed });
}
