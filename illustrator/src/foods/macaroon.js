import { ramp } from "../paint/color.js";
import { distance, dome, ease } from "../paint/curves.js";
import { noiseAt } from "../paint/noise.js";
import { sunflower } from "../paint/paths.js";

export const depicts = ["shredded coconut"];
export const defaults = { vary: 0.05 };

const RADIUS = 105;
const TOASTING = [0xfffcf0, 0xfceac0, 0xeeb860, 0xcc7e2c, 0x8e4818];

const taper = (along) => 1 - 0.22 * along;

const toastAt = (along, radial) =>
  0.38 + 0.36 * ease(0, 0.9, along) + 0.45 * ease(0.72, 1, radial) * ease(0, -0.5, along);

/** A shaggy mound from the front, deep gold on its peak and around its base. */
export function draw(brush) {
  const { random } = brush;
  const seed = random.between(0, 99);
  const upward = brush.at({ angle: -Math.PI / 2 + random.within(0.12) });
  upward.blob({ radius: RADIUS, taper, wobble: 0.05, rest: 0.9, translucency: 0.8 }, (pixel) => {
    pixel.height = 16 + 52 * dome(pixel.radial) + 12 * pixel.along;
    pixel.color = ramp(TOASTING, toastAt(pixel.along, pixel.radial));
  });
  for (const { x, y } of sunflower(640, 0.94)) {
    const tuft = noiseAt(x * 2.6 + seed, y * 2.6) + random.within(0.5);
    const shred = {
      radiusX: random.between(10, 21),
      radiusY: 2.4,
      corner: 1,
      angle: random.angle(),
    };
    const spot = { x: x * RADIUS, y: y * RADIUS * taper(x) };
    upward.blob({ ...shred, ...spot, coat: true, gloss: 0.35, translucency: 0.8 }, (pixel) => {
      pixel.height = (1.8 + tuft) * dome(pixel.radial);
      pixel.color = ramp(TOASTING, toastAt(x, distance(x, y)) + tuft * 0.32 + pixel.along * 0.1);
    });
  }
}
