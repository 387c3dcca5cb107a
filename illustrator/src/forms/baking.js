import { mix, ramp, tint } from "../paint/color.js";
import { ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";
import { sunflower } from "../paint/paths.js";

export const BAKED_GOLD = [0xfdeec2, 0xf5cf82, 0xe0a04a, 0xb86c28, 0x7c3e16];
export const COOKED_EGG = [0xfff0a8, 0xfcdc62, 0xf6c23c, 0xdc942e, 0xa85c1e];

/** A baked surface, from pale at a `tone` of 0 to dark at 1, split by paler `cracks`. */
export function shadeCrust(pixel, { tone, cracks = 0, colors = BAKED_GOLD }) {
  const swell = clouds(pixel, 46);
  const grain = noise(pixel, 4.5);
  const opening = cracks * ease(-0.45, 0.5, noise(pixel, 80));
  const crack =
    opening > 0 ? opening * ease(0.17, 0.02, cells(pixel, 64, 52, swell * 0.2).fromBorder) : 0;
  pixel.height += swell * 1.8 + grain * 0.3 - crack * 4;
  pixel.color = ramp(colors, tone + swell * 0.09 + grain * 0.035 - crack * 0.2);
}

/** The dent and the ring of juice around something that was baked in. */
export function paintStain(brush, { radius, color }) {
  brush.blob({ radius, wobble: 0.14, coat: true, gloss: 0.6, translucency: 0.7 }, (pixel) => {
    const nearness = ease(1, 0.55, pixel.radial);
    pixel.height = -4 * nearness;
    pixel.opacity = nearness * (0.85 + noise(pixel, 14) * 0.2);
    pixel.color = mix(tint(pixel.under, color, 0.6), color, 0.5);
  });
}

/** Brushes for `count` mix-ins, spread loosely over an ellipse and turned every way. */
export function studs(brush, { count, radius, radiusX = radius, radiusY = radius }) {
  const { random } = brush;
  const looseness = 0.3 / Math.sqrt(count);
  return sunflower(count).map(({ x, y }) =>
    brush.at({
      x: (x + random.within(looseness)) * radiusX,
      y: (y + random.within(looseness)) * radiusY,
      angle: random.angle(),
      size: random.between(0.8, 1.2),
    }),
  );
}

/** An angular bit of a nut or a bean, half sunk in what is beneath it. */
export function paintShard(brush, { radius, colors }) {
  const radiusX = radius * brush.random.between(0.9, 1.6);
  const outline = { radiusX, radiusY: radius, squareness: 4, wobble: 0.24 };
  brush.blob({ ...outline, rest: 0.5, lift: -1, gloss: 0.5, translucency: 0.3 }, (pixel) => {
    const ridge = noise(pixel, 40, 9);
    pixel.height = 2 + 4 * ease(0, 4, pixel.inset) + pixel.along * 2 + ridge;
    pixel.color = ramp(colors, 0.45 + ridge * 0.25 + pixel.across * 0.4);
  });
}
