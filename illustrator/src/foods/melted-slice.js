import { ramp } from "../paint/color.js";
import { bell, bevel } from "../paint/curves.js";
import { noise } from "../paint/noise.js";
import { arc } from "../paint/paths.js";

export const defaults = { vary: 0.25 };

/** A curved slice of onion or cabbage, cooked limp and half clear. `colors` run dark to light. */
export function draw(brush, { colors, crinkle = 0 }) {
  const { random } = brush;
  const tone = random.between(0.3, 0.85);
  const sweep = random.between(0.5, 1.25);
  const path = arc({ radius: 78, from: -sweep, to: sweep, steps: 140 });
  const radius = (along) => 3.5 + crinkle * 2 + 9 * Math.sin(along * Math.PI);
  const level = brush.levelUnder({ radiusX: 24, radiusY: 56, rest: 0.8 });
  brush.tube({ x: -60, path, radius, level, gloss: 0.85, translucency: 0.9 }, (pixel) => {
    const pucker = noise(pixel, 16, 26) * crinkle;
    const inset = pixel.inset - (crinkle + pucker) * 1.6;
    pixel.opacity = Math.min(inset, 0.8);
    pixel.height = 2 + 3 * bevel(inset, 6) + pixel.across * 1.5 + pucker * 0.7;
    const tips = (pixel.along * 2 - 1) ** 4;
    pixel.color = ramp(
      colors,
      tone + noise(pixel, 60, 14) * 0.16 + bell(pixel.across + 0.7, 0.2) * 0.2 - tips * 0.3,
    );
  });
}
