import { mix } from "../paint/color.js";
import { dome } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["tomato"];
export const defaults = { vary: 0.08 };

export function draw(brush, { color = 0xd8200e }) {
  brush.blob({ radiusX: 29, radiusY: 27, wobble: 0.02, gloss: 1, translucency: 0.6 }, (pixel) => {
    pixel.height = 8 + 26 * dome(pixel.radial);
    pixel.color = mix(color, 0xf25a1a, 0.3 + noise(pixel, 40) * 0.5);
  });
}
