import { ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const depicts = ["mushroom"];
export const defaults = { vary: 0.16 };

const SEARED = [0x4c220e, 0x8c4a1c, 0xc6883c, 0xe8c078];

/** A thick piece of cap on a stub of stem, fried until glossy. */
export function draw(brush) {
  const tone = brush.random.between(0.42, 0.8);
  const finish = {
    level: brush.levelUnder({ radius: 30, rest: 0.65 }),
    wobble: 0.06,
    gloss: 0.85,
    translucency: 0.45,
  };
  brush.blob({ ...finish, x: -14, radiusX: 19, radiusY: 11, squareness: 4 }, (pixel) => {
    pixel.height = 4 + 7 * bevel(pixel.inset, 6);
    pixel.color = ramp(SEARED, tone + 0.15 + noise(pixel, 24, 4) * 0.12 - pixel.radial ** 3 * 0.3);
  });
  brush.blob({ ...finish, radiusX: 29, radiusY: 33 }, (pixel) => {
    const inset = Math.min(pixel.inset, pixel.x + 4 + Math.abs(pixel.y) * 0.35);
    pixel.opacity = inset;
    pixel.height = 6 + 10 * bevel(inset, 10);
    pixel.color = ramp(
      SEARED,
      tone + clouds(pixel, 22) * 0.2 - ease(0.5, 0.95, pixel.radial) * 0.5,
    );
  });
}
