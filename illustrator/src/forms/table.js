import { STAGE } from "../paint/canvas.js";
import { radians } from "../paint/curves.js";

/** Paints everything that the camera sees, whatever its crop. */
export function coverTable(brush, shade) {
  const outline = { radiusX: STAGE.width * 2, radiusY: STAGE.height * 2, corner: 1 };
  brush.blob({ ...outline, level: 3, gloss: 0 }, shade);
}

/** The level that a vessel or utensil stands at: clear of the folds of a napkin beneath it. */
export const standingLevel = (brush) => Math.max(15, brush.levelAt() + 2);

/** A brush whose x axis points along a handle, which a mirrored layout swings to the other side. */
export const towardHandle = (brush, area, degrees) =>
  brush.at({ angle: radians(area.mirrored ? 180 - degrees : degrees) });

/** An outline moved inward by `margin`. */
export const shrink = ({ radiusX, radiusY, corner }, margin) => ({
  radiusX: radiusX - margin,
  radiusY: radiusY - margin,
  corner: corner === undefined ? undefined : Math.max(8, corner - margin),
});
