import { mix, ramp } from "../paint/color.js";
import { bevel, ease, fraction, TURN } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";

const LEMON = {
  flesh: [0xeebb1c, 0xf9dc4e, 0xfdec8c],
  pith: 0xfff7d4,
  peel: 0xf7c70c,
  radius: 58,
};
const LIME = {
  flesh: [0x8fb62c, 0xb9d456, 0xdcea94],
  pith: 0xf1f6cf,
  peel: 0x4a9420,
  radius: 50,
};
const ORANGE = {
  flesh: [0xee7408, 0xfb9a1e, 0xffc05a],
  pith: 0xffeac0,
  peel: 0xf5820e,
  radius: 74,
};

const SEGMENTS = 9;

function shadeCutFace(pixel, fruit) {
  const { radial } = pixel;
  const segment = (pixel.bearing / TURN + 0.5) * SEGMENTS;
  const fromMembrane = (0.5 - Math.abs(fraction(segment) - 0.5)) * radial * 0.7;
  const isFlesh =
    ease(0.008, 0.035, fromMembrane) *
    ease(0.81, 0.77, radial + 0.06 * ease(0.1, 0, fromMembrane)) *
    ease(0.07, 0.12, radial);
  const pulp = noiseAt(pixel.bearing * 9 + pixel.seed, radial * 4);
  const tone = 0.5 + pulp * 0.35 + noiseAt(Math.floor(segment), pixel.seed) * 0.2;
  const flesh = ramp(fruit.flesh, tone);
  pixel.height += isFlesh * (pulp * 0.45 - 1);
  pixel.color = mix(mix(fruit.pith, flesh, isFlesh), fruit.peel, ease(0.88, 0.94, radial));
}

function paintCitrusSlice(brush, fruit, { browning = 0, thickness = 7 }) {
  const shape = { radius: fruit.radius, wobble: 0.012, rest: 0.9, gloss: 0.75, translucency: 0.8 };
  brush.blob(shape, (pixel) => {
    pixel.height = thickness * bevel(pixel.inset, 3) + 3 + pixel.along * 3;
    shadeCutFace(pixel, fruit);
    pixel.color = mix(
      pixel.color,
      0xb0661a,
      browning * ease(-0.5, 0.9, clouds(pixel, 45) + pixel.radial ** 3 * 0.3),
    );
  });
}

function paintCitrusWedge(brush, fruit) {
  const outline = { y: -fruit.radius * 0.4, radiusX: fruit.radius * 1.25, radiusY: fruit.radius };
  const level = brush.levelUnder({ radiusX: fruit.radius, radiusY: fruit.radius / 2, rest: 0.9 });
  brush.blob({ ...outline, level, gloss: 0.8, translucency: 0.8 }, (pixel) => {
    const fromRidge = pixel.y + 9 * (1 - pixel.along ** 2);
    pixel.opacity = fromRidge;
    pixel.height =
      8 * bevel(Math.min(pixel.inset, fromRidge), 6) +
      22 * (1 - pixel.radial ** 2) +
      Math.min(0, pixel.y);
    shadeCutFace(pixel, fruit);
  });
}

const sliceOf = (name, fruit) =>
  part({ depicts: [name] }, (brush, cut) => paintCitrusSlice(brush, fruit, cut));
const wedgeOf = (name, fruit) =>
  part({ depicts: [name] }, (brush) => paintCitrusWedge(brush, fruit));

export const lemonSlice = sliceOf("lemon", LEMON);
export const lemonWedge = wedgeOf("lemon", LEMON);
export const limeSlice = sliceOf("lime", LIME);
export const limeWedge = wedgeOf("lime", LIME);
export const orangeSlice = sliceOf("orange", ORANGE);
export const orangeWedge = wedgeOf("orange", ORANGE);

export const orangeSegment = part({ depicts: ["orange"], vary: 0.08 }, (brush) => {
  const level = brush.levelUnder({ radiusX: 62, radiusY: 28, rest: 0.9 });
  const radius = (along) => 4 + 23 * Math.abs(Math.sin(along * Math.PI)) ** 0.7;
  const strand = { y: -16, path: line({ length: 128, bow: 25, steps: 36 }), radius };
  brush.tube({ ...strand, level, gloss: 0.9, translucency: 0.9 }, (pixel) => {
    const pulp = noise(pixel, 6, 26);
    pixel.height = 6 + 10 * bevel(pixel.inset, 10) + pixel.y * 0.2 + pulp * 0.45;
    pixel.color = ramp(ORANGE.flesh, 0.48 + pulp * 0.25 - pixel.across * 0.28);
  });
});

export const peeledOrangeRound = part({ depicts: ["orange"], vary: 0.1 }, (brush) => {
  brush.blob({ radius: 80, wobble: 0.03, rest: 0.85, gloss: 0.9, translucency: 0.9 }, (pixel) => {
    const segment = Math.abs(Math.sin(pixel.bearing * 5 + noise(pixel, 90) * 0.25));
    const inset = pixel.inset - 4 * (1 - segment);
    const membrane = Math.max(
      ease(0.11, 0.02, segment * pixel.radial) * 0.75,
      ease(0.14, 0.09, pixel.radial),
    );
    const pulp = noiseAt(pixel.bearing * 11 + pixel.seed, pixel.radial * 4);
    pixel.opacity = inset;
    pixel.height = 7 + 7 * bevel(inset, 6) + pixel.along * 4 + pulp * 0.5 - membrane;
    pixel.color = mix(
      ramp(ORANGE.flesh, 0.6 + pulp * 0.28 - pixel.radial ** 3 * 0.4),
      ORANGE.pith,
      membrane,
    );
  });
});
