import { shadeWood, WOODS } from "../forms/materials.js";
import { mix, ramp, WHITE } from "../paint/color.js";
import { bevel, distance, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

const TOOTH_MARKS = [
  { x: 146, y: 4 },
  { x: 124, y: 32 },
  { x: 106, y: 66 },
];
const BODY = { radiusX: 145, radiusY: 78, corner: 20 };

/** A molded pop, with its stick to the left. */
export function draw(brush, { colors, bitten = false }) {
  const level = brush.levelUnder({ ...BODY, rest: 1 });
  brush.blob({ x: -180, radiusX: 85, radiusY: 17, corner: 17, level, lift: 8 }, (pixel) => {
    pixel.height = 3 * bevel(pixel.inset, 3);
    shadeWood(pixel, WOODS.ash);
  });
  brush.blob({ ...BODY, level, gloss: 0.55, translucency: 0.9 }, (pixel) => {
    let inset = Math.min(
      pixel.inset,
      74 - pixel.along * 5 - distance(Math.max(0, pixel.x - 76), pixel.y),
    );
    if (bitten)
      inset = Math.min(
        inset,
        ...TOOTH_MARKS.map(({ x, y }) => 2 * (distance(pixel.x - x, pixel.y - y) - 27)),
      );
    const groove = ease(
      13,
      2,
      distance(Math.max(0, Math.abs(pixel.x + 8) - 88), Math.abs(pixel.y) - 26),
    );
    const frost =
      ease(0, 1, clouds(pixel, 70) + ease(24, 0, inset) * 0.4) * (0.2 + 0.14 * noise(pixel, 2.5));
    pixel.opacity = inset;
    pixel.height = 10 + 20 * bevel(inset, 22) - groove * 6;
    pixel.color = mix(ramp(colors, 0.55 - groove * 0.25 + noise(pixel, 90) * 0.12), WHITE, frost);
  });
}
