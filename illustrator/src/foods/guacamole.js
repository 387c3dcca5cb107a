import { AVOCADO_FLESH } from "../forms/avocado.js";
import { ramp } from "../paint/color.js";
import { bevel, dome } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const depicts = ["avocado"];

/** A roughly mashed mound over its area. */
export function draw(brush, { area }) {
  const shape = { ...area.outline, level: area.level, wobble: 0.04, wobbleRate: 2.2 };
  brush.blob({ ...shape, gloss: 0.45, translucency: 0.75 }, (pixel) => {
    const lump = clouds(pixel, 62);
    pixel.height = 14 * bevel(pixel.inset, 16) + 34 * dome(pixel.radial) + lump * 9;
    pixel.color = ramp(AVOCADO_FLESH, 0.72 - lump * 0.2 + noise(pixel, 22) * 0.08);
  });
}
