import { mix, ramp } from "../paint/color.js";
import { dome, ease } from "../paint/curves.js";
import { clouds } from "../paint/noise.js";

export const depicts = ["pistachio"];
export const defaults = { vary: 0.18 };

const KERNEL = [0xcfd468, 0x9cba42, 0x6f9a2e];

/** A piece of green kernel with patches of purple skin. */
export function draw(brush) {
  const outline = { radiusX: 14, radiusY: 8, wobble: 0.06, taper: (along) => 0.95 - 0.25 * along };
  brush.blob({ ...outline, gloss: 0.35, translucency: 0.4 }, (pixel) => {
    const skin = ease(0.25, 0.55, clouds(pixel, 26, 16) + pixel.across * 0.45);
    pixel.height = 2 + outline.radiusY * 0.75 * dome(pixel.radial);
    pixel.color = mix(ramp(KERNEL, pixel.radial), 0x86465a, skin * 0.85);
  });
}
