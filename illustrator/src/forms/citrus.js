import { mix, ramp } from "../paint/color.js";
import { bevel, ease, fraction, TURN } from "../paint/curves.js";
import { clouds, noiseAt } from "../paint/noise.js";

export const LEMON = {
  flesh: [0xeebb1c, 0xf9dc4e, 0xfdec8c],
  pith: 0xfff7d4,
  peel: 0xf7c70c,
  radius: 58,
};
export const LIME = {
  flesh: [0x8fb62c, 0xb9d456, 0xdcea94],
  pith: 0xf1f6cf,
  peel: 0x4a9420,
  radius: 50,
};
export const ORANGE = {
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
  const flesh = ramp(
    fruit.flesh,
    0.5 + pulp * 0.35 + noiseAt(Math.floor(segment), pixel.seed) * 0.2,
  );
  pixel.height += isFlesh * (pulp * 0.45 - 1);
  pixel.color = mix(mix(fruit.pith, flesh, isFlesh), fruit.peel, ease(0.88, 0.94, radial));
}

export function paintCitrusSlice(brush, fruit, { browning = 0, thickness = 7 }) {
  brush.blob(
    { radius: fruit.radius, wobble: 0.012, rest: 0.9, gloss: 0.75, translucency: 0.8 },
    (pixel) => {
      pixel.height = thickness * bevel(pixel.inset, 3) + 3 + pixel.along * 3;
      shadeCutFace(pixel, fruit);
      pixel.color = mix(
        pixel.color,
        0xb0661a,
        browning * ease(-0.5, 0.9, clouds(pixel, 45) + pixel.radial ** 3 * 0.3),
      );
    },
  );
}

export function paintCitrusWedge(brush, fruit) {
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
