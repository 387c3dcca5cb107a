import { mix, ramp } from "../paint/color.js";
import { bell, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";

export const depicts = ["lettuce"];
export const defaults = { vary: 0.05 };

const BUTTER_LETTUCE = [0xf0f6c4, 0xc2e070, 0x84c23c, 0x4f9c28];

/** A cupped leaf, 340 by 270, with its stem end on the left. `colors` run from rib to edge. */
export function draw(brush, { colors = BUTTER_LETTUCE, frill = 1 }) {
  const taper = (along) => 1.04 - 0.36 * ease(0.2, -1.1, along);
  const outline = { radiusX: 176, radiusY: 140, taper, wobble: 0.05, wobbleRate: 1.8 };
  brush.blob({ ...outline, rest: 0.8, gloss: 0.5, translucency: 0.7 }, (pixel) => {
    const { radial, along } = pixel;
    const ruffle =
      Math.sin(pixel.bearing * 15 + noise(pixel, 60) * 3.4) * ease(0.6, 1, radial) * frill;
    const fromRib = Math.abs(pixel.y + noise(pixel, 170) * 7);
    const rib = bell(fromRib, 2 + 17 * ease(0.9, -1.1, along)) * ease(0.95, 0.4, along);
    const fromVein = Math.abs(
      Math.sin((pixel.x - 10 * Math.sqrt(fromRib) + noise(pixel, 50) * 8) / 15),
    );
    const vein = ease(0.26, 0, fromVein) * ease(1, 0.6, radial);
    const pucker = cells(pixel, 22).fromCenter;
    pixel.opacity = pixel.inset - 4 * frill + ruffle * 4;
    pixel.height =
      5 +
      28 * ease(0.4, 0.98, radial) +
      ruffle * 5 +
      rib * 4 +
      fromVein * 1.5 -
      pucker * pucker * 2;
    const green = ramp(
      colors,
      0.26 + radial * radial * 0.42 + along * 0.2 + clouds(pixel, 70) * 0.1,
    );
    pixel.color = mix(green, colors[0], Math.max(rib * 0.9, vein * 0.45));
  });
}
