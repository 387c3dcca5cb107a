import { deepen, mix } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { cells, noise } from "../paint/noise.js";

export const depicts = ["tomato"];
export const defaults = { vary: 0.08 };

const RED = 0xe02c14;

export function draw(brush) {
  const level = brush.levelUnder({ radiusX: 62, radiusY: 28, rest: 0.85 });
  brush.blob(
    { y: -24, radiusX: 68, radiusY: 56, level, gloss: 0.9, translucency: 0.8 },
    (pixel) => {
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
    },
  );
}
