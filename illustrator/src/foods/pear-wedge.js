import { brown } from "../forms/cooking.js";
import { PEAR_OUTLINE } from "../forms/pears.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, distance, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["pear"];
export const defaults = { vary: 0.04 };

/** A cored wedge that keeps the pear's profile, golden from the pan, with its neck to the right. */
export function draw(brush) {
  const level = brush.levelUnder({ radiusX: 140, radiusY: 50, rest: 1 });
  brush.blob({ ...PEAR_OUTLINE, y: -35, level, gloss: 0.8, translucency: 0.9 }, (pixel) => {
    const fromCore = distance((pixel.x + 55) * 0.7, pixel.y + 32) - 38;
    const inset = Math.min(pixel.inset, pixel.y + 16, fromCore);
    pixel.opacity = inset + 0.5;
    pixel.height = 2 + 6 * bevel(inset, 7) + noise(pixel, 40) * 0.8;
    pixel.color = ramp([0xf8d870, 0xfff0b0], 0.6 + noise(pixel, 70, 6) * 0.2);
    brown(pixel, 0.06 + 0.5 * ease(30, -8, inset + noise(pixel, 70, 40) * 9));
    pixel.color = mix(pixel.color, 0x8c8018, ease(7, 5, pixel.inset));
  });
}
