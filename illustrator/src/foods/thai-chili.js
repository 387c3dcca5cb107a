import { mix } from "../paint/color.js";
import { noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const depicts = ["Thai chili"];
export const defaults = { vary: 0.1 };

export function draw(brush) {
  const level = brush.levelUnder({ radiusX: 80, radiusY: 20, rest: 0.95 });
  const pod = { path: line({ length: 140, bow: 16 }), radius: (along) => 14 - 12 * along ** 2.4 };
  brush.tube({ ...pod, level, gloss: 1, translucency: 0.5 }, (pixel) => {
    pixel.color = mix(0xc4140e, 0xec3416, 0.5 + noise(pixel, 50) * 0.5);
  });
  const stem = { path: line({ length: 48, bow: -7 }), radius: (along) => 3 + 8 * along ** 6 };
  brush.tube({ ...stem, x: -102, y: -2, level, lift: 4, translucency: 0.3 }, (pixel) => {
    pixel.color = 0x4c8426;
  });
}
