import { mix, ramp } from "../paint/color.js";
import { dome, ease } from "../paint/curves.js";

export const depicts = ["egg yolk"];

export function draw(brush) {
  const level = brush.blob({ radiusX: 76, radiusY: 68, translucency: 0.5 }, (pixel) => {
    pixel.height = 4 + 30 * dome(pixel.radial);
    pixel.color = 0xdca46c;
  });
  brush.blob(
    {
      y: -7,
      radiusX: 64,
      radiusY: 54,
      wobble: 0.05,
      wobbleRate: 2.4,
      level,
      replace: true,
      translucency: 0.8,
    },
    (pixel) => {
      pixel.height = 12 + 14 * pixel.radial ** 3;
      pixel.color = mix(0xf4e4c0, 0xfffcf4, ease(0.6, 0.9, pixel.radial));
    },
  );
  brush.blob(
    { y: -4, radiusX: 43, radiusY: 39, level, lift: 16, gloss: 1, translucency: 0.9 },
    (pixel) => {
      pixel.height = 3 + 20 * dome(pixel.radial);
      pixel.color = ramp([0xffc020, 0xf49008], pixel.radial ** 2);
    },
  );
}
