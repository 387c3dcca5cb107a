import { onGlass } from "../forms/glassware.js";
import { shadeWood, WOODS } from "../forms/materials.js";
import { Brush } from "../paint/brush.js";
import { mix, ramp, WHITE } from "../paint/color.js";
import { bevel, clamp, distance, dome, ease } from "../paint/curves.js";
import { cells, clouds, noise, noiseAt } from "../paint/noise.js";
import { part } from "../scene/part.js";

const PEAK = 160;

/** Raked ice inside an upright vessel or, when `heaped`, above its rim. */
export const granita = part({}, (brush, { area: { glass }, colors, heaped = false }) => {
  const heapRadius = glass.radiusAt(glass.top) - 10;
  const framed = new Brush({ ...brush, frame: glass.frame, clip: null });
  framed.blob({ radius: 280, corner: 1, coat: true, gloss: 0.9, translucency: 1 }, (pixel) => {
    const { shade, fromBorder } = cells(pixel, 17, 14);
    const { belowRim, inset } = onGlass(glass, pixel);
    const drift = clouds(pixel, 60, 44);
    const side = pixel.x / heapRadius;
    const rise = glass.top - pixel.y;
    const inHeap = PEAK * (1 - side * side) - rise + drift * 12 + (shade - 0.7) * 26;
    pixel.opacity = clamp(
      heaped ? Math.min(inHeap, -5 - belowRim) : Math.min(inset - 7, belowRim + 9),
    );
    pixel.height = heaped
      ? pixel.opacity * ((9 - pixel.floor) / glass.frame.size + drift * 2 + shade * 1.2)
      : 0;
    const tone =
      0.5 + rise / 600 - side * 0.22 + drift * 0.14 + (shade - 0.5) * 0.36 - fromBorder * 0.2;
    const ice = ramp(colors, tone);
    const glitter =
      ease(0.9, 0.96, cells(pixel, 6).shade) * 0.6 + ease(0.12, 0.02, fromBorder) * shade * 0.8;
    pixel.color = mix(ice, WHITE, glitter * (heaped ? 1 : 0.45));
  });
});

const TOOTH_MARKS = [
  { x: 146, y: 4 },
  { x: 124, y: 32 },
  { x: 106, y: 66 },
];
const POP = { radiusX: 145, radiusY: 78, corner: 20 };

/** A molded pop, with its stick to the left. */
export const icePop = part({}, (brush, { colors, bitten = false }) => {
  const level = brush.levelUnder({ ...POP, rest: 1 });
  brush.blob({ x: -180, radiusX: 85, radiusY: 17, corner: 17, level, lift: 8 }, (pixel) => {
    pixel.height = 3 * bevel(pixel.inset, 3);
    shadeWood(pixel, WOODS.ash);
  });
  brush.blob({ ...POP, level, gloss: 0.55, translucency: 0.9 }, (pixel) => {
    let inset = Math.min(
      pixel.inset,
      74 - pixel.along * 5 - distance(Math.max(0, pixel.x - 76), pixel.y),
    );
    if (bitten)
      inset = Math.min(
        inset,
        ...TOOTH_MARKS.map(({ x, y }) => 2 * (distance(pixel.x - x, pixel.y - y) - 27)),
      );
    const groove = ease(
      13,
      2,
      distance(Math.max(0, Math.abs(pixel.x + 8) - 88), Math.abs(pixel.y) - 26),
    );
    const frost =
      ease(0, 1, clouds(pixel, 70) + ease(24, 0, inset) * 0.4) * (0.2 + 0.14 * noise(pixel, 2.5));
    pixel.opacity = inset;
    pixel.height = 10 + 20 * bevel(inset, 22) - groove * 6;
    pixel.color = mix(ramp(colors, 0.55 - groove * 0.25 + noise(pixel, 90) * 0.12), WHITE, frost);
  });
});

/** A ball from the side, torn by the scoop and sitting on a ruffle. `colors` run dark to light. */
export const scoop = part({ vary: 0.02 }, (brush, { colors }) => {
  const cream = { level: brush.levelUnder({ radius: 130, rest: 1 }), gloss: 0.25, translucency: 1 };
  const ruffle = { y: 62, radiusX: 142, radiusY: 66, corner: 66, rough: 13, roughScale: 34 };
  brush.blob({ ...cream, ...ruffle }, (pixel) => {
    const curd = clouds(pixel, 30);
    pixel.height = (6 + curd * 3) * bevel(pixel.inset, 10);
    pixel.color = ramp(colors, 0.62 - pixel.along * 0.2 + curd * 0.24);
  });
  brush.blob({ ...cream, radiusX: 122, radiusY: 114, wobble: 0.015, ragged: 0.006 }, (pixel) => {
    const sweep = pixel.y - 46 * dome(pixel.along) + pixel.x * 0.3;
    const tear = ease(
      0.2,
      0.7,
      noiseAt(pixel.x / 40 + pixel.seed, sweep / 9) + noise(pixel, 6) * 0.3,
    );
    const light = 1.08 - distance(pixel.along + 0.35, pixel.across + 0.4) * 0.55;
    pixel.opacity = 52 + 42 * dome(pixel.along) + noise(pixel, 24) * 5 - pixel.y;
    pixel.height = 7 + 12 * dome(pixel.radial) - tear * 0.7;
    pixel.color = ramp(colors, light - tear * 0.12);
  });
});
