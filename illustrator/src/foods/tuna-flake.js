import { ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["tuna"];
export const defaults = { vary: 0.22 };

const FLESH = [0xb88464, 0xe6c09c, 0xf8e6cc];

export function draw(brush) {
  const outline = { radiusX: 46, radiusY: 33, squareness: 4.5, wobble: 0.12, ragged: 0.045 };
  brush.blob({ ...outline, rest: 0.7, gloss: 0.45, translucency: 0.55 }, (pixel) => {
    const layer = ease(0, 0.3, Math.abs(noise(pixel, 150, 46)));
    const grain = noise(pixel, 44, 6);
    pixel.height = 9 + 6 * bevel(pixel.inset, 4) + layer * 3 + grain * 0.5 + pixel.across * 3;
    pixel.color = ramp(FLESH, 0.3 + layer * 0.32 + grain * 0.14 + noise(pixel, 60) * 0.2);
  });
}
