import { studs } from "../forms/baking.js";
import { brown, tonesOf } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bearingOf, bell, bevel, distance, dome, ease, fraction } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";

/** A soft, peeled slice that juice has dyed from its edges inward. `colors` run outward. */
function paintStewedSlice(brush, { colors }) {
  const path = line({ length: 130, bow: 26 });
  const radius = (along) => 4 + 22 * dome(along * 2 - 1) ** 1.6;
  brush.tube({ path, radius, lift: -2, gloss: 0.95, translucency: 0.9 }, (pixel) => {
    pixel.height = 3 + 9 * bevel(pixel.inset, 9) + pixel.across * 2;
    pixel.color = ramp(colors, 0.12 + ease(15, 0, pixel.inset) * 0.7 + clouds(pixel, 60) * 0.25);
  });
}

export const stewedApple = part(
  { depicts: ["apple"], vary: 0.12, colors: [0xfbe2a0, 0xf0b48c, 0xcc5470, 0x8c1c48] },
  paintStewedSlice,
);
export const stewedPeach = part(
  { depicts: ["peach"], vary: 0.12, colors: [0xffcc48, 0xfcac28, 0xf07c1c, 0xc8381c] },
  paintStewedSlice,
);

/** A dried apricot or prune, swollen in a stew. `wrinkles` is the depth of those that remain. */
export const plumpedFruit = part({ vary: 0.1 }, (brush, { color, wrinkles = 1 }) => {
  const colors = tonesOf(color);
  const outline = { radiusX: 48, radiusY: 38, wobble: 0.07 };
  brush.blob({ ...outline, rest: 0.6, gloss: 0.85, translucency: 0.8 }, (pixel) => {
    const ridge = Math.abs(noise(pixel, 46, 17));
    const dimple = bell(pixel.y + noise(pixel, 40) * 5, 6) * dome(pixel.along * 1.3);
    pixel.height =
      14 * bevel(pixel.inset, 14) + 9 * dome(pixel.radial) + ridge * 2 * wrinkles - dimple * 4;
    pixel.color = ramp(colors, 0.45 + ridge * 0.3 - dimple * 0.45);
  });
});

const PEACH_FLESH = [0xf48c1c, 0xfcb030, 0xffcc58];

/** A half, cut side up, with honey in its hollow. */
export const grilledPeach = part({ depicts: ["peach"], vary: 0.04 }, (brush) => {
  const level = brush.blob({ x: 4, y: 9, radius: 108, rest: 0.6, translucency: 0.8 }, (pixel) => {
    pixel.height = 6 + 22 * bevel(pixel.inset, 22);
    pixel.color = ramp([0xb02424, 0xe0502c, 0xf48c38], 0.45 + clouds(pixel, 90) * 0.5);
  });
  const shape = { radius: 100, wobble: 0.025, level, lift: 27, gloss: 0.8, translucency: 0.8 };
  brush.blob(shape, (pixel) => {
    const fibers = noiseAt(pixel.bearing * 11, pixel.seed + pixel.radial * 2);
    const fromPit = distance(pixel.along / (0.31 + pixel.across * 0.1), pixel.across / 0.39);
    const hollow = ease(1.05, 0.85, fromPit);
    const offBar = Math.abs(fraction((pixel.x + pixel.y) / 62) - 0.5) + noise(pixel, 8) * 0.025;
    const char = (ease(0.17, 0.08, offBar) * 0.6 + ease(0.34, 0.1, offBar) * 0.24) * (1 - hollow);
    pixel.height =
      10 * bevel(pixel.inset, 10) -
      char * 1.6 +
      fibers * 0.12 * ease(1.1, 1.6, fromPit) -
      7 * ease(1.1, 0.5, fromPit);
    pixel.color = mix(
      ramp(PEACH_FLESH, 0.9 - pixel.radial ** 3 * 0.6 + fibers * 0.12),
      0xc8301c,
      ease(1.5, 0.95, fromPit + fibers * 0.12),
    );
    brown(pixel, char * (1 + clouds(pixel, 50) * 0.2) + ease(0.88, 1, pixel.radial) * 0.2);
    pixel.color = mix(pixel.color, ramp([0xe89818, 0xb84410], fromPit), ease(0.88, 0.75, fromPit));
    pixel.gloss += hollow * 0.2;
  });
});

/** A cored apple, tipped back, with wrinkled skin below a peeled collar and a heap of raisins. */
export const bakedApple = part({ depicts: ["apple"], of: "raisins", vary: 0.03 }, (brush) => {
  const outline = { radiusX: 150, radiusY: 142, squareness: 2.15, wobble: 0.03, wobbleRate: 1.3 };
  brush.blob({ ...outline, rest: 0.8, gloss: 0.85, translucency: 0.7 }, (pixel) => {
    const [x, y] = [pixel.x, (pixel.y + 44) * 1.3];
    const fromCore = distance(x, y) + noise(pixel, 50) * 3;
    const streak = noiseAt(bearingOf(y, x) * 5 + pixel.seed, fromCore / 170);
    const skin = ease(80, 84, fromCore - Math.max(0, streak) ** 2 * 34);
    const wrinkle = noiseAt(fromCore / 13, bearingOf(y, x) * 1.6) * ease(190, 95, fromCore);
    pixel.height = 8 + 70 * dome(pixel.radial) + skin * (3 + wrinkle) - 12 * ease(60, 35, fromCore);
    pixel.color = 0xfce49c;
    brown(pixel, 0.3 + streak * 0.1 + ease(66, 40, fromCore) * 0.8);
    const blush = 0.52 + streak * 0.14 + clouds(pixel, 150) * 0.5;
    pixel.color = mix(pixel.color, ramp([0x8c1418, 0xc42c20, 0xdc6428, 0xe8b040], blush), skin);
  });
  for (const raisin of studs(brush.at({ y: -48 }), { count: 15, radiusX: 66, radiusY: 46 }))
    plumpedFruit.draw(raisin.at({ size: 0.42 }), {
      color: brush.random.pick([0x64281c, 0x8c4018, 0xb06c24]),
      wrinkles: 3,
    });
});
