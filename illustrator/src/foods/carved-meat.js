import { SEARED_RED_MEAT, SEARED_WHITE_MEAT, shadeSeared } from "../forms/meat.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, dome, ease, TURN } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";
import { part } from "../scene/part.js";

/**
 * A slice that leans back on the one before it, showing a band of crust above its cut face.
 * `flesh` runs from the outside to the center.
 */
function paintCarvedSlice(brush, { flesh, crust, sear, crustWidth, ...outline }) {
  brush.blob({ ...outline, rest: 0.3 }, (pixel) => {
    const fromCrust =
      pixel.inset - 4 - crustWidth * ease(0.25, -0.45, pixel.across) + noise(pixel, 20) * 2;
    const face = ease(-1.5, 1.5, fromCrust);
    const grain = cells(pixel, 11, 15, noise(pixel, 20) * 0.3);
    const smooth = 26 + 12 * bevel(pixel.inset, 10) - pixel.across * 15;
    pixel.height = smooth;
    shadeSeared(pixel, crust, sear);
    pixel.height += (smooth + grain.fromBorder * 0.7 - pixel.height) * face;
    const depth = (fromCrust / (outline.radiusY - crustWidth / 2)) * 1.5;
    const tone =
      Math.min(depth, 0.9) +
      (grain.shade - 0.5) * 0.12 +
      clouds(pixel, 30) * 0.12 -
      ease(0.14, 0, grain.fromBorder) * 0.1;
    pixel.color = mix(pixel.color, ramp(flesh, tone), face);
  });
}

const STEAK = { radiusX: 150, radiusY: 46, corner: 34, rough: 7, roughScale: 60, crustWidth: 22 };
const MEDIUM = [0x86543a, 0xb88064, 0xd4806e, 0xcc6058];
const BEEF = { flesh: MEDIUM, crust: SEARED_RED_MEAT, sear: 0.62 };

export const steakSlice = part({ depicts: ["steak"], vary: 0.07 }, (brush) =>
  paintCarvedSlice(brush, { ...STEAK, ...BEEF }),
);

const BREAST = { radiusX: 104, radiusY: 40, squareness: 2.8, wobble: 0.04, crustWidth: 24 };
const CHICKEN = { flesh: [0xe9cfa4, 0xf8e8cc, 0xfcf2de], crust: SEARED_WHITE_MEAT, sear: 0.58 };

export const chickenSlice = part({ depicts: ["chicken breast", "cooked chicken"] }, (brush) =>
  paintCarvedSlice(brush, { ...BREAST, ...CHICKEN }),
);

const PORK_GLAZE = [0xf0b848, 0xd4801e, 0xa44a12, 0x68260a, 0x3a1408];
const PORK_FLESH = [0xd8b084, 0xeed4b0, 0xf2d4b8, 0xecc0a8];
const PORK_SLICES = 5;

/** A glazed roast, its left half whole and its right half carved into medallions. */
export const porkTenderloin = part({ depicts: ["pork tenderloin"] }, (brush) => {
  const { random } = brush;
  const level = brush.levelUnder({ radiusX: 400, radiusY: 80, rest: 0.8 });
  for (let slice = PORK_SLICES; slice > 0; slice--) {
    const frame = {
      x: slice * 84 - 56,
      y: slice * slice * 1.2 + random.within(8),
      angle: -TURN / 4 + slice * 0.05,
    };
    paintCarvedSlice(brush.at(frame), {
      radiusX: 104,
      radiusY: 76,
      squareness: 2.2,
      wobble: 0.04,
      flesh: PORK_FLESH,
      crust: PORK_GLAZE,
      sear: 0.52,
      crustWidth: 20,
    });
  }
  const taper = (along) => 1 - 0.4 * ease(0.2, -1.2, along);
  const shape = { x: -250, radiusX: 215, radiusY: 104, squareness: 3.6, taper, wobble: 0.025 };
  brush.blob({ ...shape, level }, (pixel) => {
    pixel.height =
      16 + 24 * bevel(pixel.inset, 24) + 44 * dome(pixel.across) * bevel(pixel.inset, 14);
    shadeSeared(pixel, PORK_GLAZE, 0.46 + noise(pixel, 22, 110) * 0.12);
    pixel.gloss = 1;
  });
});
