import { brownEdges } from "../forms/cooking.js";
import { mix } from "../paint/color.js";
import { ease } from "../paint/curves.js";
import { noiseAt } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const depicts = ["garlic"];
export const defaults = { vary: 0.12 };

export function draw(brush, { browning = 0 }) {
  const radius = (along) => 2 + 17 * Math.abs(Math.sin((0.2 + 0.8 * along) * Math.PI)) ** 1.2;
  brush.tube(
    {
      path: line({ length: 58, bow: 9 }),
      radius,
      level: brush.levelUnder({ radius: 24 }),
      lift: 2,
      gloss: 0.55,
      translucency: 0.7,
    },
    (pixel) => {
      const streak = noiseAt(pixel.across * 4 + pixel.seed, pixel.along);
      pixel.height += streak * 0.4;
      pixel.color = mix(
        0xf8eed6,
        0xcfa48e,
        ease(0, 1, streak) * 0.5 + ease(0.7, 1, pixel.along) * 0.5,
      );
      brownEdges(pixel, browning);
    },
  );
}
