import { BAKED_GOLD } from "../forms/baking.js";
import { shadeMince } from "../forms/meat.js";
import { boxOutline, paintSlab } from "../forms/slab.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, dome, ease, fraction } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";
import { part } from "../scene/part.js";

const RAGU = [0xe8682c, 0xc83c16, 0x9c3c18, 0x74381a, 0x44180c];
const WHITE_SAUCE = [0xfff8e0, 0xfce8b0, 0xf0b858, 0xc47428, 0x8c4414];
const LAYERS = 3;

function shadeBakedTop(pixel) {
  const swell = clouds(pixel, 120);
  const cover = Math.min(pixel.inset - 14 + swell * 34, (0.42 - clouds(pixel, 150, 110)) * 70);
  pixel.height += 8 * bevel(pixel.inset, 14) + swell * 4;
  if (cover < 0) return shadeMince(pixel, RAGU, 0.26);
  const blister = ease(0, 0.8, clouds(pixel, 52, 40));
  pixel.height += (6 + blister * 2) * bevel(cover, 10);
  pixel.color = mix(RAGU[0], ramp(WHITE_SAUCE, 0.16 + blister * 0.66), ease(-4, 9, cover));
  pixel.gloss = 0.65;
}

/** Each layer is a sheet of pasta, then meat sauce, then white sauce that sags into the next. */
function shadeLayers(pixel, share) {
  const layers = share * (LAYERS + 0.2) + noise(pixel, 120, 150) * 0.09 * ease(0, 0.1, share);
  const within = fraction(layers);
  const meatEnd = 0.74 + noiseAt(pixel.x / 55, Math.floor(layers) * 7) * 0.12;
  pixel.gloss = 0.6;
  if (within < 0.22) {
    pixel.height += 2 + 5 * dome(within / 0.11 - 1);
    pixel.color = mix(0xfcd868, 0xeeac40, within * 3 + noise(pixel, 50, 12) * 0.3);
  } else if (within < meatEnd) {
    shadeMince(pixel, RAGU, 0.38 + noise(pixel, 26) * 0.3);
  } else {
    pixel.height += 4 * dome((2 * (within - meatEnd)) / (1 - meatEnd) - 1);
    pixel.color = mix(WHITE_SAUCE[0], RAGU[0], ease(meatEnd + 0.08, meatEnd - 0.06, within));
  }
}

/** A tall square, with one corner forward so that two sides show. */
export const lasagna = part({ depicts: ["tomato"] }, (brush) => {
  const insetAt = boxOutline({ radiusX: 215, corner: 26, twist: 0.58, tilt: 0.62, rough: 3 });
  paintSlab(brush, { insetAt, reach: 310, depth: 200 }, { top: shadeBakedTop, side: shadeLayers });
});

/** One dumpling, ridged by a fork and browned on its ridges. */
export const gnocchi = part({ depicts: ["potato"], vary: 0.08 }, (brush) => {
  const searing = brush.random.between(0.15, 0.6);
  const outline = { radiusX: 56, radiusY: 39, squareness: 2.7, wobble: 0.04 };
  brush.blob({ ...outline, gloss: 0.7, translucency: 0.8 }, (pixel) => {
    const ridge = Math.cos((pixel.x + pixel.across ** 2 * 5) / 3.1) * ease(1, 0.7, pixel.radial);
    const contact = ease(1, 0.2, pixel.radial + clouds(pixel, 40) * 0.4);
    pixel.height = 6 + 12 * bevel(pixel.inset, 14) + 16 * dome(pixel.radial) + ridge * 1.7;
    pixel.color = ramp(BAKED_GOLD, 0.1 + contact * searing * (1 + ridge * 0.4));
  });
});
