import { tonesOf } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, dome, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const depicts = ["anchovy"];
export const defaults = { vary: 0.08 };

export function draw(brush) {
  const path = line({ length: 140, bow: brush.random.within(7) });
  const radius = (along) => 4 + 13 * dome(along * 1.3 - 0.3);
  const level = brush.levelUnder({ radiusX: 70, radiusY: 18, rest: 1 });
  brush.tube({ path, radius, level, lift: 2, gloss: 0.9, translucency: 0.4 }, (pixel) => {
    const flesh = ramp(
      tonesOf(0xa87450),
      0.6 + noise(pixel, 40, 6) * 0.2 - bell(pixel.y, 1.6) * 0.6,
    );
    pixel.opacity = pixel.x + pixel.y * 0.4;
    pixel.height = 3 + 3 * bevel(pixel.inset, 5);
    pixel.color = mix(
      flesh,
      mix(0xd8dcdc, 0x5c6874, pixel.across),
      ease(-0.1, 0.15, pixel.across + noise(pixel, 40) * 0.15),
    );
  });
}
