import { shadeWood, WOODS } from "../forms/materials.js";
import { grillMarks, SEARED_WHITE_MEAT, shadeSeared } from "../forms/meat.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const depicts = ["chicken thigh", "chicken breast"];

const PIECES = 6;
const PITCH = 86;

function paintStick(brush) {
  const radius = (along) => 1 + 4.5 * ease(1, 0.93, along);
  const path = line({ length: 760, steps: 40 });
  brush.tube({ path, radius, stiffness: 200, lift: 5 }, (pixel) => shadeWood(pixel, WOODS.oak));
}

export function draw(brush) {
  const { random } = brush;
  paintStick(brush.at({ x: -36 }));
  for (let piece = 0; piece < PIECES; piece++) {
    const frame = {
      x: (piece - (PIECES - 1) / 2) * PITCH,
      y: random.within(8),
      angle: random.within(0.22),
    };
    const outline = {
      radiusX: 49,
      radiusY: random.between(55, 68),
      squareness: 3.2,
      wobble: 0.09,
      wobbleRate: 1.1,
    };
    const sear = random.between(0.2, 0.34);
    const level = brush.levelAt({ x: frame.x });
    brush.blob({ ...frame, ...outline, level, lift: -18 }, (pixel) => {
      const mark = grillMarks(pixel, 44);
      const char = ease(0.75, 1.25, pixel.radial + clouds(pixel, 34) * 0.5);
      pixel.height = 14 + 22 * bevel(pixel.inset, 20) + 10 * dome(pixel.radial) - mark * 1.5;
      shadeSeared(
        pixel,
        SEARED_WHITE_MEAT,
        sear + mark * (0.5 + noise(pixel, 50) * 0.25) + char * 0.5,
      );
    });
  }
}
