import { tonesOf } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";

/** From the pit outward. */
const AVOCADO_FLESH = [0xf0e88c, 0xdfe070, 0xb4cf4c, 0x5f9e2c];

export const avocadoHalf = part({ depicts: ["avocado"] }, (brush, { pitted = false }) => {
  const taper = (along) => 1.02 - 0.36 * ease(-0.35, 0.6, along);
  const shape = { radiusX: 122, radiusY: 86, taper, gloss: 0.45, translucency: 0.6 };
  const level = brush.blob(shape, (pixel) => {
    const flesh = ramp(AVOCADO_FLESH, ease(0.35, 1, pixel.radial) + noise(pixel, 40) * 0.05);
    pixel.height = 30 + 8 * bevel(pixel.inset, 6);
    pixel.color = mix(flesh, 0x26351a, ease(0.92, 0.945, pixel.radial));
  });
  if (pitted) return;
  const outline = { x: -26, radiusX: 46, radiusY: 40 };
  brush.blob({ ...outline, level, lift: 37, gloss: 0.9, translucency: 0.3 }, (pixel) => {
    pixel.height = 2 + 28 * dome(pixel.radial);
    pixel.color = ramp(tonesOf(0x94522a), 0.5 + clouds(pixel, 30) * 0.35);
  });
});

export const avocadoSlice = part({ depicts: ["avocado"], vary: 0.05 }, (brush) => {
  const level = brush.levelUnder({ radiusX: 95, radiusY: 26, rest: 0.85 });
  const path = line({ length: 200, bow: 34, steps: 40 });
  const radius = (along) => 4 + (25 - 7 * along) * dome(along * 2 - 1) ** 1.4;
  brush.tube({ y: -22, path, radius, level, gloss: 0.5, translucency: 0.7 }, (pixel) => {
    pixel.height = 9 + 7 * bevel(pixel.inset, 5) + pixel.y * 0.25;
    pixel.color = ramp(AVOCADO_FLESH, ease(-1.1, 1.1, pixel.across) + noise(pixel, 60, 9) * 0.05);
  });
});

/** A roughly mashed mound over its area. */
export const guacamole = part({ depicts: ["avocado"] }, (brush, { area }) => {
  const shape = { ...area.outline, level: area.level, wobble: 0.04, wobbleRate: 2.2 };
  brush.blob({ ...shape, gloss: 0.45, translucency: 0.75 }, (pixel) => {
    const lump = clouds(pixel, 62);
    pixel.height = 14 * bevel(pixel.inset, 16) + 34 * dome(pixel.radial) + lump * 9;
    pixel.color = ramp(AVOCADO_FLESH, 0.72 - lump * 0.2 + noise(pixel, 22) * 0.08);
  });
});
