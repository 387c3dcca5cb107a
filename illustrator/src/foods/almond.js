import { mix, ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["almond"];
export const defaults = { vary: 0.1 };

const SKIN = [0x7c3c16, 0xb4682c, 0xd4924c];
const FLESH = [0xfff3d6, 0xf6d9a0, 0xdda252];
const OUTLINE = { radiusX: 36, radiusY: 22, taper: (along) => 0.88 - 0.34 * along };

/** A whole nut in its skin or, when `sliced`, a toasted flake. */
export function draw(brush, { sliced = false }) {
  const toast = brush.random.between(0, 0.5);
  const shadeWhole = (pixel) => {
    const grain = noise(pixel, 46, 4.5);
    pixel.height = 3 + 14 * dome(pixel.radial) + grain * 0.5;
    pixel.color = ramp(SKIN, 0.7 - toast * 0.5 + grain * 0.3);
  };
  const shadeSlice = (pixel) => {
    pixel.height = 3 + 2 * bevel(pixel.inset, 2) + pixel.along * 1.5;
    pixel.color = mix(
      ramp(FLESH, toast + pixel.along * 0.2 + pixel.radial ** 3 * 0.25),
      SKIN[1],
      ease(3.4, 1.8, pixel.inset),
    );
  };
  brush.blob(
    { ...OUTLINE, rest: sliced ? 0.9 : 0.7, gloss: 0.4, translucency: 0.4 },
    sliced ? shadeSlice : shadeWhole,
  );
}
