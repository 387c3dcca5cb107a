import { bell, distance, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const defaults = { vary: 0.1 };

/** A drop of cream on a soup, pulled into a heart by the tip of a knife. */
export function draw(brush) {
  const outline = { radiusX: 110, radiusY: 50, corner: 1 };
  brush.blob({ ...outline, coat: true, gloss: 0.7, translucency: 0.8 }, (pixel) => {
    const pull = 46 * Math.exp(-Math.abs(pixel.y) / 13);
    const inset = 38 - distance((pixel.x + 14 - pull) * 1.15, pixel.y) + noise(pixel, 36) * 2;
    pixel.opacity = ease(-1, 4, inset) * 0.92 + bell(inset, 5) * 0.15;
    pixel.height = ease(0, 9, inset) * 1.4;
    pixel.color = 0xfff7e4;
  });
}
