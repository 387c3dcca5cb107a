import { mix } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["butter", "ghee"];

export function draw(brush) {
  brush.blob(
    { radiusX: 44, radiusY: 39, squareness: 5, wobble: 0.03, gloss: 0.7, translucency: 0.9 },
    (pixel) => {
      pixel.height = 17 * bevel(pixel.inset, 9) + noise(pixel, 40, 9) * 0.4;
      pixel.color = mix(0xffeea6, 0xfbcf52, ease(0.7, 1, pixel.radial));
    },
  );
}
