import { brown } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, distance, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { line, sunflower } from "../paint/paths.js";

export const depicts = ["zucchini"];
export const defaults = { vary: 0.05 };

const RADIUS = 112;
const BATTER = [0xe6dc8c, 0xebbc54, 0xcc8428, 0x8e4a16];
const SHREDS = [0x2f6a1c, 0x4c8a28, 0x9cbc48, 0xd8d878, 0xe8c05c, 0xd89838];

/** A fried round whose grated strands poke out into a lacy edge. */
export function draw(brush) {
  const { random } = brush;
  const outline = { radius: RADIUS, wobble: 0.06, wobbleRate: 1.6, ragged: 0.03 };
  const level = brush.blob({ ...outline, rest: 0.95, gloss: 0.5, translucency: 0.55 }, (pixel) => {
    const crag = clouds(pixel, 22);
    pixel.height = 4 + 16 * bevel(pixel.inset, 22) + crag * 1.5;
    pixel.color = ramp(
      BATTER,
      0.66 +
        clouds(pixel, 70) * 0.32 +
        crag * 0.2 -
        bell(pixel.radial - 0.76, 0.14) * 0.38 +
        ease(0.88, 1, pixel.radial) * 0.25,
    );
  });
  for (const spot of sunflower(120, RADIUS * 0.94)) {
    const outward = distance(spot.x, spot.y) / RADIUS;
    const color = random.pick(SHREDS);
    const searing =
      random.between(0.3, 0.9) * ease(0.85, 0.4, outward) + 0.7 * ease(0.84, 0.92, outward);
    const path = line({ length: random.between(30, 56), bow: random.within(8), steps: 5 });
    const lie = {
      ...spot,
      angle: random.angle(),
      level,
      lift: 19.4 - 7 * ease(0.75, 1, outward) + random.within(1),
    };
    brush.tube({ ...lie, path, radius: 4.4, gloss: 0.5, translucency: 0.6 }, (pixel) => {
      pixel.height = pixel.height * 0.35 - Math.abs(pixel.along - 0.5) * 3;
      pixel.color = mix(color, pixel.under, pixel.radial ** 3 * 0.5);
      brown(pixel, searing * ease(-0.8, 0.5, noise(pixel, 30)));
    });
  }
}
