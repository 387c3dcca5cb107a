import { brownEdges, tonesOf } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, distance, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";

export const defaults = { vary: 0.14 };

/** A soft, oily chunk of eggplant, zucchini or pepper, tipped to show both `skin` and flesh. */
export function draw(brush, { color, skin, browning = 0.45 }) {
  const { random } = brush;
  const flesh = tonesOf(color);
  const skins = tonesOf(skin);
  const skinEdge = random.between(-0.35, 0.35);
  const outline = { radiusX: random.between(42, 52), radiusY: 40, squareness: 4.5, wobble: 0.06 };
  brush.blob({ ...outline, rest: 0.55, lift: -6, gloss: 0.9, translucency: 0.6 }, (pixel) => {
    const depth = pixel.across - skinEdge + pixel.along ** 2 * 0.22;
    const seed = ease(0.26, 0.14, cells(pixel, 11).fromCenter) * ease(-0.3, -0.5, depth);
    pixel.height =
      16 + 14 * bevel(pixel.inset, 13) - distance(depth, 0.15) * 9 + noise(pixel, 30, 40) * 0.9;
    pixel.color = ramp(flesh, 0.65 + clouds(pixel, 30) * 0.2 - seed * 0.6);
    brownEdges(pixel, browning);
    pixel.color = mix(
      pixel.color,
      ramp(skins, 0.42 + noise(pixel, 8, 40) * 0.2),
      ease(-0.05, 0.05, depth),
    );
    pixel.color = mix(
      pixel.color,
      0xcc4414,
      ease(0.68, 1.2, pixel.radial + clouds(pixel, 50) * 0.7) * 0.8,
    );
  });
}
