import { mix, ramp } from "../paint/color.js";
import { bevel, distance, dome, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { part } from "../scene/part.js";

const EGG_OUTLINE = {
  radiusX: 68,
  radiusY: 50,
  taper: (along) => 1 - 0.13 * along,
  rest: 0.9,
  gloss: 0.55,
  translucency: 0.8,
};
const EGG_WHITE = 0xfffcf4;
const YOLK = [0xf5a814, 0xfbc432, 0xfedd6c];

/** A quarter, with the ridge between its two cut faces uppermost. */
export const boiledEgg = part({ depicts: ["egg"], vary: 0.03 }, (brush) => {
  brush.blob({ ...EGG_OUTLINE, radiusY: 35 }, (pixel) => {
    const fromYolk = distance(pixel.x + 9, pixel.y / 0.7) / 32;
    const yolk = ease(1.03, 0.97, fromYolk);
    const crumb = noise(pixel, 6);
    pixel.height =
      30 + 10 * bevel(pixel.inset, 7) - Math.abs(pixel.y) * 0.45 + yolk * (crumb * 0.25 - 0.8);
    pixel.color = mix(EGG_WHITE, ramp(YOLK, 0.1 + fromYolk ** 2 * 0.7 + crumb * 0.08), yolk);
  });
});

/** Half a white with a piped rosette of yolk. */
export const deviledEgg = part({ depicts: ["egg"], vary: 0.03 }, (brush) => {
  const level = brush.blob(EGG_OUTLINE, (pixel) => {
    pixel.height = 12 + 12 * bevel(pixel.inset, 10);
    pixel.color = EGG_WHITE;
  });
  const shape = { x: -8, radiusX: 42, radiusY: 39 };
  brush.blob({ ...shape, level, lift: 24, gloss: 0.35, translucency: 0.9 }, (pixel) => {
    const flute = Math.abs(Math.sin(pixel.bearing * 4.5 + pixel.radial * 4.5 + pixel.seed));
    const inset = pixel.inset - 4 * (1 - flute);
    pixel.opacity = inset * 2;
    pixel.height =
      1 + 6 * bevel(inset, 7) + 20 * (1 - pixel.radial) + flute * 4.5 * ease(0, 0.5, pixel.radial);
    pixel.color = ramp(YOLK, 0.42 + flute * 0.45);
  });
});

const WHITES = [0xfffaee, 0xfbd9a0, 0xe0702a];

/** An egg whose white fades into the tomato sauce that it set in. */
export const sunnyEgg = part({ depicts: ["egg"] }, (brush) => {
  const { random } = brush;
  const white = { radiusX: 98, radiusY: 88, angle: random.angle(), wobble: 0.1, wobbleRate: 0.62 };
  const shape = { ...white, rest: 0.96, lift: 1, gloss: 0.75, translucency: 0.7 };
  const level = brush.blob(shape, (pixel) => {
    pixel.height =
      4 * bevel(pixel.inset, 16) + 5 * ease(0.8, 0.3, pixel.radial) + clouds(pixel, 50) * 1.6;
    pixel.color = ramp(WHITES, ease(0.62, 1.05, pixel.radial + clouds(pixel, 48) * 0.2));
    pixel.opacity = ease(1, 0.9, pixel.radial + clouds(pixel, 40) * 0.07);
  });
  const yolk = {
    x: random.within(10),
    y: random.within(10),
    radiusX: 41,
    radiusY: 39,
    wobble: 0.02,
  };
  brush.blob({ ...yolk, level, lift: 7, gloss: 1, translucency: 0.9 }, (pixel) => {
    pixel.height = 12 * (1 - pixel.radial ** 2) + 8 * dome(pixel.radial);
    pixel.color = ramp([0xffbe1c, 0xffab0c, 0xf7940a, 0xffd36a], pixel.radial ** 3);
  });
});

export const yolkInShell = part({ depicts: ["egg yolk"] }, (brush) => {
  const level = brush.blob({ radiusX: 76, radiusY: 68, translucency: 0.5 }, (pixel) => {
    pixel.height = 4 + 30 * dome(pixel.radial);
    pixel.color = 0xdca46c;
  });
  const shape = { y: -7, radiusX: 64, radiusY: 54, wobble: 0.05, wobbleRate: 2.4 };
  brush.blob({ ...shape, level, replace: true, translucency: 0.8 }, (pixel) => {
    pixel.height = 12 + 14 * pixel.radial ** 3;
    pixel.color = mix(0xf4e4c0, 0xfffcf4, ease(0.6, 0.9, pixel.radial));
  });
  const outline = { y: -4, radiusX: 43, radiusY: 39, level, lift: 16, gloss: 1, translucency: 0.9 };
  brush.blob(outline, (pixel) => {
    pixel.height = 3 + 20 * dome(pixel.radial);
    pixel.color = ramp([0xffc020, 0xf49008], pixel.radial ** 2);
  });
});
