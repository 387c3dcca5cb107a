import { mix } from "../paint/color.js";
import { bell, bevel, ease } from "../paint/curves.js";
import { arc } from "../paint/paths.js";

export const depicts = ["celery"];
export const defaults = { vary: 0.15 };

/** A thin slice, cut on a slant. */
export function draw(brush) {
  const level = brush.levelUnder({ radius: 30, rest: 0.9 });
  const path = arc({ radiusX: 32, radiusY: 26, from: -1.5, to: 1.5, steps: 16 });
  const radius = (along) => 6 + 5 * Math.sin(along * Math.PI);
  brush.tube({ x: -18, path, radius, level, gloss: 0.7, translucency: 0.8 }, (pixel) => {
    const string = bell(pixel.across + 0.4, 0.25) * ease(0.3, 1, Math.sin(pixel.x / 1.7));
    pixel.height = 3 + 4 * bevel(pixel.inset, 3);
    pixel.color = mix(0xcfe68c, 0x62a42c, ease(0.2, -1, pixel.across) + string * 0.4);
  });
}
