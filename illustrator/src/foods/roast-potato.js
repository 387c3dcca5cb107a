import { ramp } from "../paint/color.js";
import { bell, bevel, ease } from "../paint/curves.js";
import { clouds } from "../paint/noise.js";
import { polar } from "../paint/paths.js";

export const depicts = ["potato"];
export const defaults = { vary: 0.12 };

const CRUST = [0xfcec9c, 0xf7cf54, 0xe09a2c, 0xb46418, 0x7a380e];

/** A large chunk whose three cut faces meet in frayed, deeply browned edges. */
export function draw(brush) {
  const { random } = brush;
  const peak = polar(random.angle(), random.between(8, 30));
  const facing = random.angle();
  const slopes = [0, 2.1, 4.2].map((angle) =>
    polar(facing + angle + random.within(0.4), random.between(0.25, 0.6)),
  );
  const slant = random.within(0.3);
  const tone = random.between(0.24, 0.46);
  const outline = {
    radiusX: 76,
    radiusY: 62,
    squareness: 2.9,
    wobble: 0.09,
    ragged: 0.018,
    taper: (along) => 1 + slant * along,
  };
  brush.blob({ ...outline, rest: 0.8, lift: -8, gloss: 0.55, translucency: 0.6 }, (pixel) => {
    const falls = slopes.map(({ x, y }) => x * (pixel.x - peak.x) + y * (pixel.y - peak.y));
    const [fall, nextFall] = falls.sort((low, high) => high - low);
    const edge = Math.max(bell(fall - nextFall, 8), ease(0.7, 1, pixel.radial));
    const crag = clouds(pixel, 17);
    pixel.height = 26 + 22 * bevel(pixel.inset, 18) - fall + crag * (0.45 + edge * 1.9);
    pixel.color = ramp(
      CRUST,
      tone + clouds(pixel, 70) * (0.2 + edge * 0.22) + edge * 0.32 + crag * (0.05 + edge * 0.16),
    );
  });
}
