import { tonesOf } from "../forms/cooking.js";
import { paintLeaf } from "../forms/leaves.js";
import { deepen, lighten, mix, ramp } from "../paint/color.js";
import { bell, bevel, distance, dome, ease, TURN } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";
import { part } from "../scene/part.js";

const SEPALS = 5;
const STALK = { y: -34 };

/** `plumpness` near 0 flattens it to a print on a label. */
export const wholeTomato = part({ depicts: ["tomato"] }, (brush, { plumpness = 1 }) => {
  const shape = { radiusX: 90, radiusY: 80, wobble: 0.02, gloss: 0.85, translucency: 0.7 };
  brush.blob(shape, (pixel) => {
    const dimple = bell(distance(pixel.x, pixel.y - STALK.y), 24);
    pixel.height = 2 + plumpness * (56 * dome(pixel.radial) - 5 * dimple);
    const tone = 0.45 - pixel.across * 0.2 + dimple * 0.4 + noise(pixel, 70) * 0.1;
    pixel.color = ramp([0xc8180c, 0xe83418, 0xf87828], tone);
  });
  for (let sepal = 0; sepal < SEPALS; sepal++) {
    paintLeaf(brush.at({ ...STALK, angle: (sepal / SEPALS) * TURN }).at({ x: 19, size: 0.42 }), {
      breadth: 0.26,
      point: 0.6,
    });
  }
});

const RED = 0xe02c14;

export const tomatoWedge = part({ depicts: ["tomato"], vary: 0.08 }, (brush) => {
  const level = brush.levelUnder({ radiusX: 62, radiusY: 28, rest: 0.85 });
  const shape = { y: -24, radiusX: 68, radiusY: 56, level, gloss: 0.9, translucency: 0.8 };
  brush.blob(shape, (pixel) => {
    const fromRidge = pixel.y + 7 * dome(pixel.along);
    const jelly =
      ease(0.78, 0.7, pixel.radial) *
      ease(0.28, 0.38, pixel.radial) *
      ease(3, 8, Math.min(Math.abs(pixel.x), pixel.y));
    pixel.opacity = fromRidge;
    pixel.height = 20 + 7 * bevel(Math.min(pixel.inset, fromRidge), 6) - pixel.y * 0.25;
    const seed = ease(0.34, 0.22, cells(pixel, 7, 10).fromCenter);
    const flesh = mix(RED, 0xffa078, ease(0.95, 0.1, pixel.radial) * 0.55);
    pixel.height += jelly * (seed * 0.6 + noise(pixel, 14) * 0.8 - 1.4);
    pixel.color = mix(flesh, mix(deepen(RED, 0.5), 0xf8c850, seed), jelly);
  });
});

/** Half a cherry tomato, softened in a pan. */
export const tomatoHalf = part({ depicts: ["tomato"], vary: 0.12 }, (brush) => {
  const isCutSideUp = brush.random.chance(0.5);
  const outline = { radiusX: 44, radiusY: 39, wobble: 0.04 };
  brush.blob({ ...outline, rest: 0.85, gloss: 0.95, translucency: 0.8 }, (pixel) => {
    const jelly = isCutSideUp ? ease(0.76, 0.68, pixel.radial) * ease(3, 7, Math.abs(pixel.y)) : 0;
    const pulp = mix(0xc83410, 0xf8c850, ease(0.36, 0.22, cells(pixel, 8, 10).fromCenter));
    pixel.height = 4 + (isCutSideUp ? 12 * bevel(pixel.inset, 7) - jelly : 26 * dome(pixel.radial));
    pixel.color = mix(mix(0xf86c38, RED, pixel.radial + clouds(pixel, 30) * 0.4), pulp, jelly);
  });
});

const OLIVE_SKIN = tonesOf(0x4a2034);

/** A pitted Kalamata. */
export const olive = part({ depicts: ["olive"], vary: 0.1 }, (brush) => {
  const taper = (along) => 1 + 0.1 * along;
  brush.blob({ radiusX: 31, radiusY: 22, taper, gloss: 1, translucency: 0.3 }, (pixel) => {
    const hole = ease(8, 5, distance((pixel.x - 21) * 1.6, pixel.y));
    pixel.height = 6 + 20 * dome(pixel.radial) - hole * 6;
    pixel.color = lighten(ramp(OLIVE_SKIN, 0.5 + noise(pixel, 30) * 0.2), -0.5 * hole);
  });
});

export const caper = part({ depicts: ["caper"], vary: 0.2 }, (brush) => {
  const shape = { radiusX: 14, radiusY: 11.5, wobble: 0.08, gloss: 0.85, translucency: 0.35 };
  brush.blob(shape, (pixel) => {
    const fold = noise(pixel, 20, 4);
    pixel.height = 2 + 11 * dome(pixel.radial) + fold * 0.5;
    pixel.color = ramp([0x38461a, 0x5c6e26, 0x8c9840], 0.5 + fold * 0.4);
  });
});
