import { shadeWood, WOODS } from "../forms/materials.js";
import { grillMarks, SEARED_RED_MEAT, SEARED_WHITE_MEAT, shadeSeared } from "../forms/meat.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";

/** A thin, floured and fried slice of chicken or liver. `colors` run from pale to dark. */
export const cutlet = part({ vary: 0.05 }, (brush, { colors = SEARED_WHITE_MEAT }) => {
  const taper = (along) => 1.04 - 0.4 * ease(-0.4, 1.1, along);
  const outline = {
    radiusX: 185,
    radiusY: 112,
    squareness: 2.3,
    taper,
    wobble: 0.05,
    wobbleRate: 1.2,
    ragged: 0.008,
  };
  brush.blob({ ...outline, rest: 0.85 }, (pixel) => {
    const contact = ease(-0.35, 0.45, clouds(pixel, 110, 70)) * ease(0.95, 0.7, pixel.radial);
    pixel.height = 6 + 17 * bevel(pixel.inset, 18) + 5 * dome(pixel.radial);
    shadeSeared(pixel, colors, 0.3 + contact * 0.36 + ease(18, 0, pixel.inset) * 0.36);
  });
});

/** A strip of meat, curled by a hot pan. `colors` run from pale to dark. */
export const searedStrip = part({ vary: 0.12 }, (brush, look) => {
  const { colors = SEARED_RED_MEAT, length = 170, width = 66, char = 0 } = look;
  const curl = brush.random.within(0.5);
  const twist = brush.random.angle();
  brush.blob({ radiusX: length / 2, radiusY: width, corner: 1, rest: 0.65 }, (pixel) => {
    const across = pixel.across * 2 + curl * (pixel.along ** 2 * 2 - 1) + noise(pixel, 46) * 0.16;
    const inset = ((1 - Math.cbrt(Math.abs(across) ** 3 + (pixel.along * 1.04) ** 6)) * width) / 2;
    pixel.opacity = inset;
    pixel.height =
      8 + 13 * bevel(inset, 13) + Math.sin(pixel.along * 2.6 + twist) * (4 + across * 4);
    shadeSeared(
      pixel,
      colors,
      0.36 +
        noise(pixel, 9, 40) * 0.08 +
        ease(12, 0, inset + noise(pixel, 40) * 9) * 0.28 +
        char * ease(0, 0.5, clouds(pixel, 40)),
    );
    pixel.gloss = 0.88;
  });
});

const SKEWER_PIECES = 6;
const SKEWER_PITCH = 86;

function paintStick(brush) {
  const radius = (along) => 1 + 4.5 * ease(1, 0.93, along);
  const path = line({ length: 760, steps: 40 });
  brush.tube({ path, radius, stiffness: 200, lift: 5 }, (pixel) => shadeWood(pixel, WOODS.oak));
}

export const chickenSkewer = part({ depicts: ["chicken thigh", "chicken breast"] }, (brush) => {
  const { random } = brush;
  paintStick(brush.at({ x: -36 }));
  for (let piece = 0; piece < SKEWER_PIECES; piece++) {
    const frame = {
      x: (piece - (SKEWER_PIECES - 1) / 2) * SKEWER_PITCH,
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
});
