import { paintSeed } from "../forms/specks.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, distance, ease, fraction } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const depicts = ["tuna steak"];
export const defaults = { vary: 0.04 };

const FROM_THE_CRUST = [0x9a6430, 0xd8b898, 0xe2b0a0, 0xdc4a58, 0xc62440];
const SEEDS = [0xf8e8c0, 0xf0d498, 0xe0b468, 0x1e1a1a];
const OUTLINE = { radiusX: 120, radiusY: 56, corner: 22, rough: 3 };

/** A slice with a rare center and sesame along both seared faces. */
export function draw(brush) {
  const { random } = brush;
  brush.blob({ ...OUTLINE, rest: 0.95, gloss: 0.6, translucency: 0.6 }, (pixel) => {
    const grain = bell(fraction(distance(pixel.x + 170, pixel.y + 90) / 24) - 0.5, 0.09);
    const depth = (pixel.inset + noise(pixel, 22) * 2) / 27;
    pixel.height = 16 + 8 * bevel(pixel.inset, 6) - pixel.across * 9 - grain * 0.4;
    const sheen = (grain * 0.3 + clouds(pixel, 50) * 0.14) * ease(0.5, 1, depth);
    pixel.color = mix(ramp(FROM_THE_CRUST, depth), 0xf4909a, sheen);
  });
  for (let seed = 0; seed < 130; seed++) {
    const x = random.within(OUTLINE.radiusX - 6);
    const y = random.pick([-1, 1]) * (OUTLINE.radiusY - random.between(2, 8));
    const color = random.pick(SEEDS);
    paintSeed(brush.at({ x, y, angle: random.angle() }), { length: 12, width: 7, color });
  }
}
