import { brownEdges, tonesOf } from "../forms/cooking.js";
import { lighten, mix, ramp } from "../paint/color.js";
import { bevel, distance, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";
import { part } from "../scene/part.js";

/** A rough-cut piece of a root or, with `fiber` near 1, of meat. */
export const chunk = part({ vary: 0.14 }, (brush, look) => {
  const { color, length = 84, width = 68, browning = 0.3, fiber = 0.2, gloss = 0.75 } = look;
  const { random } = brush;
  const thickness = width * 0.42;
  const colors = tonesOf(color);
  const slant = random.within(0.22);
  const outline = {
    radiusX: (length / 2) * random.between(0.88, 1.12),
    radiusY: width / 2,
    squareness: 4,
    wobble: 0.08,
    ragged: fiber * 0.015,
  };
  const shape = { ...outline, taper: (along) => 1 + slant * along };
  brush.blob({ ...shape, rest: 0.5, lift: -4, gloss, translucency: 0.5 }, (pixel) => {
    const patch = clouds(pixel, 40);
    const grain = noise(pixel, 46, 8) * fiber;
    pixel.height =
      thickness * (bevel(pixel.inset, thickness * 0.55) + pixel.along * 0.2) +
      patch * 2 * fiber +
      grain * 1.3;
    pixel.color = ramp(colors, 0.55 + patch * 0.25 + grain * 0.28);
    brownEdges(pixel, browning);
  });
});

/** A clean-cut cube, with `skin` of another color along one side. */
export const dice = part({ vary: 0.18 }, (brush, { color, skin, browning = 0 }) => {
  const { random } = brush;
  const own = ramp(tonesOf(color), random.between(0.3, 0.8));
  const lean = random.within(5);
  const shape = { radiusX: random.between(19, 24), radiusY: 19, squareness: 6, wobble: 0.06 };
  brush.blob({ ...shape, rest: 0.6, lift: -3, gloss: 0.7, translucency: 0.7 }, (pixel) => {
    pixel.height = 9 + 10 * bevel(pixel.inset, 6) + pixel.along * lean + pixel.across * 2;
    pixel.color = mix(
      lighten(own, noise(pixel, 12) * 0.05),
      skin ?? own,
      ease(0.55, 0.7, pixel.across),
    );
    brownEdges(pixel, browning);
  });
});

/** A soft, oily chunk of eggplant, zucchini or pepper, tipped to show both `skin` and flesh. */
export const stewedVegetable = part({ vary: 0.14 }, (brush, { color, skin, browning = 0.45 }) => {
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
});
