import { ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { noiseAt } from "../paint/noise.js";

export const depicts = ["walnut"];
export const defaults = { vary: 0.1 };

export function draw(brush) {
  brush.blob(
    {
      radiusX: 33,
      radiusY: 27,
      wobble: 0.09,
      wobbleRate: 2.5,
      squareness: 2.4,
      gloss: 0.35,
      translucency: 0.2,
    },
    (pixel) => {
      const lobe =
        Math.sqrt(Math.abs(noiseAt(pixel.x / 30 + pixel.seed, Math.abs(pixel.y) / 36))) *
        ease(0, 0.25, Math.abs(pixel.across));
      pixel.height = 11 * bevel(pixel.inset, 9) + lobe * 5;
      pixel.color = ramp([0x8a4c1e, 0xbc8040, 0xdcae68], lobe + 0.15);
    },
  );
}
