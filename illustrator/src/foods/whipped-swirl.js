import { deepen, lighten, ramp } from "../paint/color.js";
import { bevel, ease, TURN } from "../paint/curves.js";
import { noise, noiseAt } from "../paint/noise.js";

/** Something stiff and satiny over its area, spooned round into a peak. */
export function draw(brush, { area, color, gloss = 0.62 }) {
  const radius = area.outline.radiusY;
  const colors = [deepen(color, 0.4), color, lighten(color, 0.1)];
  const shape = { radius, angle: brush.random.angle(), level: area.level, wobble: 0.008 };
  brush.blob({ ...shape, gloss, translucency: 0.9 }, (pixel) => {
    const { radial, bearing } = pixel;
    const winding = radial * 2.6 + (2 * bearing) / TURN + noise(pixel, 150) * 0.12;
    const fold = Math.sqrt(Math.sin(winding * Math.PI) ** 2 + 0.02);
    const crest = (1 - fold) * ease(0, 0.2, radial) * ease(1, 0.78, radial);
    const drag =
      noiseAt(Math.sin(winding * TURN) * 1.6 + pixel.seed, radial * 3) * ease(0, 0.2, radial);
    pixel.height =
      3 + 12 * bevel(pixel.inset, 24) + radius * (0.14 * (1 - radial) + 0.1 * crest) + drag * 0.4;
    pixel.color = ramp(colors, 0.4 + crest * 0.6);
  });
}
