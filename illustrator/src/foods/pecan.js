import { ramp } from "../paint/color.js";
import { bell, bevel, dome, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["pecan"];
export const defaults = { vary: 0.08 };

const SKIN = [0x401808, 0x823a14, 0xb06026, 0xd08c48];

/** A half, with two deep furrows along it. */
export function draw(brush) {
  const toast = brush.random.within(0.1);
  const outline = { radiusX: 44, radiusY: 25, squareness: 2.5, wobble: 0.035, wobbleRate: 2.5 };
  brush.blob({ ...outline, gloss: 0.55, translucency: 0.3 }, (pixel) => {
    const offCenter = Math.abs(pixel.across) + noise(pixel, 20) * 0.04;
    const furrow = bell(offCenter - 0.14 - 0.24 * dome(pixel.along), 0.11);
    const wrinkle = ease(0.2, 0.8, noise(pixel, 9, 30)) * ease(0.45, 0.9, offCenter);
    pixel.height = 9 * bevel(pixel.inset, 8) + 6 * dome(pixel.radial) - furrow * 4 - wrinkle;
    pixel.color = ramp(
      SKIN,
      0.7 + toast - furrow * 0.6 - wrinkle * 0.22 - bell(offCenter, 0.05) * 0.15,
    );
  });
}
