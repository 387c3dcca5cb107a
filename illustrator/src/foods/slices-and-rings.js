import { deepen, lighten, mix, ramp } from "../paint/color.js";
import { bell, bevel, distance, dome, ease, fraction } from "../paint/curves.js";
import { noise, noiseAt } from "../paint/noise.js";
import { arc } from "../paint/paths.js";
import { part } from "../scene/part.js";

/** A coin cut across a carrot, cucumber or the like. One cut on a `slant` is so many times as long. */
export const roundSlice = part({ vary: 0.12, thickness: 9, rest: 0.9, slant: 1 }, (brush, look) => {
  const { color, core = lighten(color, 0.2), skin = deepen(color, 0.5), thickness, rest } = look;
  const outline = { radiusX: 38 * look.slant, radiusY: brush.random.between(33, 38), wobble: 0.02 };
  brush.blob({ ...outline, rest, gloss: 0.7, translucency: 0.7 }, (pixel) => {
    const rays = noiseAt(pixel.bearing * 4, pixel.seed) * 0.08;
    const flesh = mix(core, color, ease(0.4, 0.6, pixel.radial + rays));
    pixel.height = thickness * bevel(pixel.inset, 4) + 2 + pixel.along * 3;
    pixel.color = mix(flesh, skin, ease(0.85, 0.92, pixel.radial));
  });
});

/** A ring of onion, chili, leek or olive. */
export const ring = part({ vary: 0.25, radius: 44, thickness: 10 }, (brush, look) => {
  const { color, inner = lighten(color, 0.6), radius, thickness } = look;
  const outline = { radiusX: radius * brush.random.between(1, 1.25), radiusY: radius };
  brush.blob({ ...outline, wobble: 0.04, rest: 0.85, gloss: 0.7, translucency: 0.7 }, (pixel) => {
    pixel.opacity = thickness - pixel.inset;
    pixel.height = 4 + 3 * dome((2 * pixel.inset) / thickness - 1) + pixel.along * 2;
    pixel.color = mix(color, inner, ease(0.3, 0.8, pixel.inset / thickness));
  });
});

/**
 * A flat, square-ended slice of onion, fennel or cabbage, cooked half clear. Its nested `layers`,
 * each of a `width`, curve around a circle of `radius`. `colors` run dark to light.
 */
export const meltedSlice = part({ vary: 0.25 }, (brush, look) => {
  const { colors, layers = 1, width = 24, radius = 150 } = look;
  const { random } = brush;
  const tone = random.between(0.3, 0.85);
  const reach = random.between(52, 68);
  const breadth = layers * width;
  const bounds = { radiusX: 44, radiusY: 70, corner: 1 };
  brush.blob({ ...bounds, rest: 0.8, gloss: 0.85, translucency: 0.9 }, (pixel) => {
    const outward = pixel.x + radius - 30;
    const depth = radius - distance(outward, pixel.y) + noise(pixel, 70) * 3;
    const fromCut = reach - Math.abs(Math.atan2(pixel.y, outward)) * radius;
    const inset = Math.min(depth, breadth - depth, fromCut);
    const parting = bell(fraction(depth / width + 0.5) - 0.5, 0.16);
    pixel.opacity = Math.min(inset, 0.62);
    pixel.height = 1.5 + 2 * bevel(inset, 4) - parting * 0.4;
    pixel.color = ramp(colors, tone + noise(pixel, 14, 60) * 0.16 - parting * 0.2);
  });
});

/** A limp arc, darker at its tips. `span`, `rise` and `sweep` are each a least and a most. */
function paintCrescent(brush, { colors, span, rise, sweep, tip = 2 }) {
  const tone = brush.random.between(-0.05, 0.5);
  const [radiusX, radiusY, to] = [span, rise, sweep].map((range) => brush.random.between(...range));
  const path = arc({ radiusX, radiusY, to, steps: 20 });
  const radius = (along) => tip + 8 * dome(along * 2 - 1);
  const shape = { y: -16, path, radius, stiffness: 3, lift: -1, gloss: 0.95, translucency: 0.95 };
  brush.tube(shape, (pixel) => {
    const edges = (pixel.along * 2 - 1) ** 4 * 0.4 + ease(0, -1, pixel.across) * 0.3;
    pixel.height = 2 + 4 * bevel(pixel.inset, 4) + pixel.across;
    pixel.color = ramp(colors, tone + edges + noise(pixel, 30) * 0.12);
    pixel.opacity = 0.9;
  });
}

const crescentOf = (depicts, colors, shape) =>
  part({ depicts, vary: 0.2, colors, ...shape }, paintCrescent);
const HALF_RING = { span: [42, 58], rise: [28, 46], sweep: [2.6, 4.2] };
const SHAVING = { span: [66, 78], rise: [36, 54], sweep: [2.2, 3], tip: 4 };
const RIB = { span: [24, 28], rise: [28, 32], sweep: [2.9, 3.1], tip: 4 };

export const softenedOnion = crescentOf(
  ["onion", "shallot"],
  [0xfae6b0, 0xecb45c, 0xc87828, 0x7c3810],
  HALF_RING,
);
export const shavedFennel = crescentOf(["fennel"], [0xf8fcdc, 0xe2f0ac, 0xa4d064], SHAVING);
export const celeryCrescent = crescentOf(["celery"], [0xd8ec98, 0xa4d060, 0x62a42c], RIB);
