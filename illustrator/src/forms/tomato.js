import { deepen, mix } from "../paint/color.js";
import { ease } from "../paint/curves.js";
import { cells, noise } from "../paint/noise.js";

/** The cut face of a tomato; `jelly` is 1 in the chambers that hold its seeds. */
export function shadeCutTomato(pixel, { color, jelly }) {
  const seed = ease(0.34, 0.22, cells(pixel, 7, 10).fromCenter);
  const flesh = mix(color, 0xffa078, ease(0.95, 0.1, pixel.radial) * 0.55);
  pixel.height += jelly * (seed * 0.6 + noise(pixel, 14) * 0.8 - 1.4);
  pixel.color = mix(flesh, mix(deepen(color, 0.5), 0xf8c850, seed), jelly);
}
