import { brown } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const depicts = ["radish"];
export const defaults = { vary: 0.12 };

const SKIN = [0xa8163e, 0xd82c56, 0xf06c88];
const FLESH = 0xfdf1ec;

/** A whole radish with its tail or, when `halved`, one that lies cut side up. */
export function draw(brush, { halved = false, browning = 0 }) {
  const taper = (along) => 1.02 - 0.3 * ease(0.3, 1.1, along);
  const level = brush.blob(
    { radiusX: 47, radiusY: 40, taper, wobble: 0.03, gloss: 0.8, translucency: 0.65 },
    (pixel) => {
      const skin = ramp(SKIN, 0.5 + noise(pixel, 50, 12) * 0.25);
      if (halved) {
        pixel.height = 12 + 12 * bevel(pixel.inset, 8) + pixel.across * 3;
        pixel.color = mix(FLESH, SKIN[2], pixel.radial ** 4 * 0.6);
        brown(pixel, browning * ease(0.95, 0.1, pixel.radial + clouds(pixel, 22) * 0.5));
        pixel.color = mix(pixel.color, skin, ease(8, 6, pixel.inset - pixel.across * 3));
      } else {
        pixel.height = 6 + 32 * dome(pixel.radial);
        pixel.color = mix(skin, FLESH, ease(0.55, 1.05, pixel.along));
      }
    },
  );
  const ends = [
    {
      x: 58,
      path: line({ length: 28, bow: 3 }),
      radius: (along) => 5 - 4 * along,
      color: 0xf6d2d2,
    },
    { x: -52, path: line({ length: 14 }), radius: 7, color: 0x8cb84a },
  ];
  for (const { color, ...end } of ends) {
    brush.tube({ ...end, level, lift: 10, translucency: 0.6 }, (pixel) => {
      pixel.color = color;
    });
  }
}
