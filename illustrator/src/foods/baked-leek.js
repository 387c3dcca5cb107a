import { ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["leek"];
export const defaults = { vary: 0.22 };

const LAYERS = [0xf8f0b0, 0xd4d870, 0x94ac38];

/** A soft round, set flush in what it was baked in. */
export function draw(brush) {
  brush.blob({ radius: 36, wobble: 0.04, coat: true, gloss: 0.7, translucency: 0.8 }, (pixel) => {
    const layer = Math.sin(pixel.radial * 18 + noise(pixel, 40) * 2);
    pixel.opacity = ease(0, 3, pixel.inset);
    pixel.height = (4 - layer * 0.7) * bevel(pixel.inset, 6);
    pixel.color = ramp(LAYERS, pixel.radial * 0.7 + layer * 0.25);
  });
}
