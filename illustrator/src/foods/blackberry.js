import { ramp } from "../paint/color.js";
import { distance, dome } from "../paint/curves.js";
import { sunflower } from "../paint/paths.js";

export const depicts = ["blackberry"];
export const defaults = { vary: 0.1 };

export function draw(brush) {
  const level = brush.levelUnder({ radius: 30 });
  for (const { x, y } of sunflower(30)) {
    const drupelet = { x: x * 33, y: y * 25, radius: 8.5, lift: 2 + 18 * dome(distance(x, y)) };
    brush.blob({ ...drupelet, level, gloss: 0.95, translucency: 0.5 }, (pixel) => {
      pixel.height = 7 * dome(pixel.radial);
      pixel.color = ramp([0x56204a, 0x200a22], pixel.radial ** 2);
    });
  }
}
