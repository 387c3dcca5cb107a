import { lighten } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const defaults = { vary: 0.12 };

export function draw(brush) {
  brush.blob({ radius: 46, squareness: 5, wobble: 0.04, gloss: 1, translucency: 1 }, (pixel) => {
    pixel.height = 9 * bevel(pixel.inset, 12) + noise(pixel, 40);
    pixel.color = lighten(
      pixel.under,
      0.22 + ease(0.65, 1, pixel.radial) * 0.35 + ease(0.2, 0.8, noise(pixel, 50, 22)) * 0.18,
    );
  });
}
