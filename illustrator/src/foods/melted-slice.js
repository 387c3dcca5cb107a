import { ramp } from "../paint/color.js";
import { bell, bevel, distance, fraction } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const defaults = { vary: 0.25 };

/**
 * A flat, square-ended slice of onion, fennel or cabbage, cooked half clear. Its nested `layers`,
 * each of a `width`, curve around a circle of `radius`. `colors` run dark to light.
 */
export function draw(brush, { colors, layers = 1, width = 24, radius = 150 }) {
  const { random } = brush;
  const tone = random.between(0.3, 0.85);
  const reach = random.between(52, 68);
  const breadth = layers * width;
  const bounds = { radiusX: 44, radiusY: 70, corner: 1 };
  brush.blob({ ...bounds, rest: 0.8, gloss: 0.85, translucency: 0.9 }, (pixel) => {
    const outward = pixel.x + radius - 30;
    const depth = radius - distance(outward, pixel.y) + noise(pixel, 70) * 3;
    const fromCut = reach - Math.abs(Math.atan2(pixel.y, outward)) * radius;
    const inset = Math.min(depth, breadth - depth, fromCut);
    const parting = bell(fraction(depth / width + 0.5) - 0.5, 0.16);
    pixel.opacity = Math.min(inset, 0.62);
    pixel.height = 1.5 + 2 * bevel(inset, 4) - parting * 0.4;
    pixel.color = ramp(colors, tone + noise(pixel, 14, 60) * 0.16 - parting * 0.2);
  });
}
