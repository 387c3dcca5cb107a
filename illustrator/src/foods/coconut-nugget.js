import { ramp } from "../paint/color.js";
import { distance, dome } from "../paint/curves.js";
import { clouds, noiseAt } from "../paint/noise.js";
import { sunflower } from "../paint/paths.js";

export const depicts = ["shredded coconut"];
export const defaults = { vary: 0.1 };

const TOASTED = [0xfff6dc, 0xf8d88a, 0xe6a440, 0xbc6a1e, 0x844012];

/** A golden nugget, shaggy with shreds of coconut. */
export function draw(brush) {
  const { random } = brush;
  const outline = { radiusX: random.between(76, 92), radiusY: 58 };
  const thicknessAt = (radial) => 12 + 26 * dome(radial * radial);
  const level = brush.blob(
    { ...outline, squareness: 2.6, wobble: 0.12, gloss: 0.4, translucency: 0.6 },
    (pixel) => {
      pixel.height = thicknessAt(pixel.radial) + clouds(pixel, 12);
      pixel.color = ramp(TOASTED, 0.56 + clouds(pixel, 44) * 0.24 + pixel.radial ** 4 * 0.2);
    },
  );
  const seed = random.between(0, 99);
  for (const { x, y } of sunflower(300, 1.06)) {
    const color = ramp(
      TOASTED,
      0.3 + (x * x + y * y) * 0.2 + noiseAt(x + seed, y) * 0.3 + random.within(0.3),
    );
    const frame = {
      x: x * outline.radiusX + random.within(5),
      y: y * outline.radiusY + random.within(5),
      angle: random.angle(),
    };
    const lift = thicknessAt(distance(x, y) * 0.94);
    brush.blob(
      { ...frame, radiusX: random.between(4, 8), radiusY: 2, level, lift, translucency: 0.9 },
      (pixel) => {
        pixel.height = 1.5 + dome(pixel.radial) + pixel.along;
        pixel.color = color;
      },
    );
  }
}
