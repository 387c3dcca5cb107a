import { SEARED_RED_MEAT, SEARED_WHITE_MEAT, shadeSeared } from "../forms/meat.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const depicts = ["lamb loin chop"];
export const defaults = { vary: 0.04 };

const BONE = [0xf6e4bc, 0xdcb47a, 0x9a5c28];

/** A thick little T-bone: the bar of the T on the left, the fat narrowing to a tail on the right. */
export function draw(brush) {
  const taper = (along) => 1.05 - 0.56 * ease(-0.6, 1.1, along);
  brush.blob(
    { radiusX: 128, radiusY: 104, squareness: 2.9, taper, wobble: 0.06, rest: 0.75 },
    (pixel) => {
      const { x, y } = pixel;
      const spine =
        Math.abs(y + 12 + x * 0.06) - (9 * ease(70, -20, x) - 2 + 16 * ease(-66, -112, x));
      const bar = Math.max(x + 106 - y * y * 0.002, Math.abs(y + 4) - 66);
      const fromBone = Math.min(spine, bar) + noise(pixel, 20) * 1.5;
      const bone = ease(1, -1, fromBone);
      const fromFat = pixel.inset - 12 - 12 * ease(0.2, 1, pixel.along) + noise(pixel, 44) * 5;
      const fat = ease(2, -2, fromFat);
      pixel.height =
        14 +
        26 * bevel(pixel.inset, 18) +
        7 * ease(0, 30, fromBone) * ease(0, 24, fromFat) -
        bell(fromFat, 3) * 2;
      shadeSeared(
        pixel,
        SEARED_RED_MEAT,
        0.3 + ease(4, 30, Math.min(fromFat, fromBone)) * 0.2 + bell(fromBone, 4) * 0.2,
      );
      pixel.color = mix(
        pixel.color,
        ramp(SEARED_WHITE_MEAT, 0.4 + clouds(pixel, 26) * 0.3 + ease(7, 0, pixel.inset) * 0.3),
        fat,
      );
      pixel.color = mix(
        pixel.color,
        ramp(BONE, 0.3 + clouds(pixel, 18) * 0.35 + bell(fromBone, 3) * 0.4),
        bone,
      );
      pixel.height += 5 * ease(1, -6, fromBone);
    },
  );
}
