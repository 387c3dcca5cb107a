import { paintSeed } from "../forms/specks.js";
import { mix, ramp } from "../paint/color.js";
import { bearingOf, bevel, ease } from "../paint/curves.js";
import { noiseAt } from "../paint/noise.js";
import { sunflower } from "../paint/paths.js";

export const depicts = ["spaghetti squash"];

const HOLLOW_TO_RIND = [0xd88818, 0xeeae2c, 0xfad860, 0xfce88c, 0xfbefb0];

/** Cut crosswise, with its seeds still in. */
export function draw(brush) {
  const { random } = brush;
  brush.blob({ radius: 128, wobble: 0.015, rest: 0.9, gloss: 0.5, translucency: 0.7 }, (pixel) => {
    const strand = noiseAt(pixel.radial * 26, Math.abs(pixel.bearing) * 1.5 + pixel.seed);
    pixel.height =
      14 + 10 * bevel(pixel.inset, 8) + 16 * ease(0.42, 0.58, pixel.radial) + strand * 0.5;
    pixel.color = mix(
      ramp(HOLLOW_TO_RIND, pixel.radial * 0.9 + strand * 0.13),
      0xf0bc1c,
      ease(10, 7, pixel.inset),
    );
  });
  for (const spot of sunflower(13, 50)) {
    const angle = bearingOf(spot.x, spot.y) + random.within(0.5);
    paintSeed(brush.at({ ...spot, angle }), { length: 28, width: 16, color: 0xf6e8c0 });
  }
}
