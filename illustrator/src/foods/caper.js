import { ramp } from "../paint/color.js";
import { dome } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["caper"];
export const defaults = { vary: 0.2 };

export function draw(brush) {
  brush.blob(
    { radiusX: 14, radiusY: 11.5, wobble: 0.08, gloss: 0.85, translucency: 0.35 },
    (pixel) => {
      const fold = noise(pixel, 20, 4);
      pixel.height = 2 + 11 * dome(pixel.radial) + fold * 0.5;
      pixel.color = ramp([0x38461a, 0x5c6e26, 0x8c9840], 0.5 + fold * 0.4);
    },
  );
}
