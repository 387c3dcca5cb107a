import { shadeWood, WOODS } from "../forms/materials.js";
import { shrink, standingLevel, towardHandle } from "../forms/table.js";
import { bevel } from "../paint/curves.js";

/** A cutting board; round in a layout whose dish is round. */
export function draw(brush, { area, wood = "cherry" }) {
  const { radiusX, radiusY } = area.outline;
  const outline = { radiusX, radiusY, corner: radiusX === radiusY ? undefined : 50 };
  const level = standingLevel(brush) + 5;
  const shade = (pixel) => {
    pixel.height = 8 * bevel(pixel.inset, 8);
    shadeWood(pixel, WOODS[wood]);
  };
  towardHandle(brush, area, 0).blob(
    { x: radiusX + 60, radiusX: 130, radiusY: 52, corner: 48, level, lift: -1 },
    shade,
  );
  brush.blob({ ...outline, level }, shade);
  return { ...shrink(outline, 36), level: level + 8 };
}
