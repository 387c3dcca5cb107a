import { ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { clouds } from "../paint/noise.js";

export const depicts = ["egg"];

const WHITES = [0xfffaee, 0xfbd9a0, 0xe0702a];

/** An egg whose white fades into the tomato sauce that it set in. */
export function draw(brush) {
  const { random } = brush;
  const white = { radiusX: 98, radiusY: 88, angle: random.angle(), wobble: 0.1, wobbleRate: 0.62 };
  const level = brush.blob(
    { ...white, rest: 0.96, lift: 1, gloss: 0.75, translucency: 0.7 },
    (pixel) => {
      pixel.height =
        4 * bevel(pixel.inset, 16) + 5 * ease(0.8, 0.3, pixel.radial) + clouds(pixel, 50) * 1.6;
      pixel.color = ramp(WHITES, ease(0.62, 1.05, pixel.radial + clouds(pixel, 48) * 0.2));
      pixel.opacity = ease(1, 0.9, pixel.radial + clouds(pixel, 40) * 0.07);
    },
  );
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
}
