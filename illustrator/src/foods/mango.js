import { ramp } from "../paint/color.js";
import { bevel, distance, dome, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["mango"];

const FLESH = [0xe87c08, 0xfcae18, 0xffd04a];
const PITCH = 31;

/** A cheek, scored and pushed inside out. */
export function draw(brush) {
  const level = brush.blob(
    { radiusX: 128, radiusY: 96, gloss: 0.6, translucency: 0.8 },
    (pixel) => {
      pixel.height = 6 + 22 * dome(pixel.radial);
      pixel.color =
        pixel.inset < 9
          ? ramp([0x6c9c28, 0xe8a020, 0xd03420], ease(-1, 0.6, pixel.along))
          : FLESH[0];
    },
  );
  for (let row = -2; row <= 2; row++) {
    for (let column = -4 + Math.abs(row % 2); column <= 4; column += 2) {
      const fromCenter = distance(column / 4, row / 3);
      if (fromCenter > 0.9) continue;
      const cube = {
        x: column * PITCH,
        y: row * PITCH,
        angle: Math.PI / 4,
        radius: 19.5,
        corner: 5,
      };
      brush.blob(
        { ...cube, level, lift: 12 + 24 * dome(fromCenter), gloss: 0.8, translucency: 0.9 },
        (pixel) => {
          pixel.height = 6 * bevel(pixel.inset, 6);
          pixel.color = ramp(FLESH, 0.85 - pixel.radial * 0.25 + noise(pixel, 20, 4) * 0.08);
        },
      );
    }
  }
}
