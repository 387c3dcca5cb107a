import { ramp } from "../paint/color.js";
import { dome, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["cinnamon stick"];

const BARK = [0x5e2a10, 0x9c5226, 0xcc8a50];

/** A quill of bark, rolled in from both edges. */
export function draw(brush) {
  const level = brush.levelUnder({ radiusX: 105, radiusY: 18, rest: 0.95 });
  for (const side of [-1, 1]) {
    const roll = { x: side * 3, y: side * 8, radiusX: 110, radiusY: 10 + side, corner: 4 };
    brush.blob({ ...roll, level, gloss: 0.2, translucency: 0.3 }, (pixel) => {
      const grain = noise(pixel, 70, 2);
      pixel.height = 6 + 11 * dome(pixel.across) + grain * 0.5;
      pixel.color = ramp(BARK, 0.5 + grain * 0.22 + ease(0.94, 1, Math.abs(pixel.along)) * 0.4);
    });
  }
}
