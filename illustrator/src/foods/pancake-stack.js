import { ramp } from "../paint/color.js";
import { bell, bevel, dome, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";

const PANCAKES = 4;
const GRIDDLED = [0xffe8b8, 0xf6c474, 0xdc923e, 0xb06226];

/** A stack that leans toward the top of the picture, so that each edge shows. */
export function draw(brush) {
  const { random } = brush;
  const level = brush.levelAt();
  for (let fromTop = PANCAKES - 1; fromTop >= 0; fromTop--) {
    const frame = {
      x: fromTop * 9 + random.within(10),
      y: fromTop * 31,
      angle: random.within(0.1),
    };
    const outline = { radiusX: 272 + fromTop * 3, radiusY: 245, wobble: 0.022, ragged: 0.004 };
    brush.blob(
      {
        ...frame,
        ...outline,
        level,
        lift: 23 * (PANCAKES - 1 - fromTop),
        gloss: 0.2,
        translucency: 0.45,
      },
      (pixel) => {
        const { radial } = pixel;
        const cell = radial > 0.7 && cells(pixel, 13);
        const bubble =
          cell && cell.shade > 0.62 ? ease(0.3, 0.1, cell.fromCenter) * ease(0.7, 0.9, radial) : 0;
        const mottle = clouds(pixel, 17);
        pixel.height =
          20 * bevel(pixel.inset, 22) +
          5 * dome(radial) +
          noise(pixel, 60) * 1.2 -
          bubble * 1.2 +
          mottle * 0.3 * ease(0.5, 0.8, radial);
        const browning =
          0.52 + clouds(pixel, 90) * 0.18 + mottle * 0.15 + bell(radial - 0.76, 0.06) * 0.14;
        pixel.color = ramp(
          GRIDDLED,
          0.1 + ease(1, 0.82, radial + mottle * 0.05) * browning + bubble * 0.2,
        );
      },
    );
  }
}
