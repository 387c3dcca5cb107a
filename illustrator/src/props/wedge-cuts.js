import { deepen } from "../paint/color.js";
import { dome } from "../paint/curves.js";
import { line } from "../paint/paths.js";

const CUTS = 3;

/** The grooves that a knife leaves in cutting its area into six wedges. */
export function draw(brush, { area }) {
  const path = line({ length: 2 * area.outline.radiusY - 12, bow: 3 });
  for (let cut = 0; cut < CUTS; cut++) {
    const groove = { path, radius: 5, angle: (cut * Math.PI) / CUTS };
    brush.tube({ ...groove, coat: true, translucency: 0.7 }, (pixel) => {
      pixel.height = -16 * dome(pixel.radial);
      pixel.color = deepen(pixel.under, 1 - pixel.radial);
    });
  }
}
