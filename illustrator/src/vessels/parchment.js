import { shrink } from "../forms/table.js";
import { mix } from "../paint/color.js";
import { ease } from "../paint/curves.js";
import { cells, clouds } from "../paint/noise.js";

/** A crumpled sheet: the vessel of a batch, or the first of `base` to line a pan or board. */
export function draw(brush, { area, color = 0xf3e7cf }) {
  const outline = { ...area.outline, corner: 3 };
  brush.blob({ ...outline, rough: 3, rest: 1, replace: true }, (pixel) => {
    pixel.height = 2 + cells(pixel, 130, 100).fromBorder * 4 + Math.abs(clouds(pixel, 60)) * 1.3;
    pixel.color = mix(
      color,
      0xc99552,
      ease(40, -10, pixel.inset) * 0.4 + ease(0.2, 0.9, clouds(pixel, 130)) * 0.22,
    );
  });
  return { ...shrink(outline, 24), level: brush.levelAt() + 3 };
}
