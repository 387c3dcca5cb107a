import { paintCarvedSlice } from "../forms/carving.js";
import { shadeSeared } from "../forms/meat.js";
import { bevel, dome, ease, TURN } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["pork tenderloin"];

const GLAZE = [0xf0b848, 0xd4801e, 0xa44a12, 0x68260a, 0x3a1408];
const FLESH = [0xd8b084, 0xeed4b0, 0xf2d4b8, 0xecc0a8];
const SLICES = 5;

/** A glazed roast, its left half whole and its right half carved into medallions. */
export function draw(brush) {
  const { random } = brush;
  const level = brush.levelUnder({ radiusX: 400, radiusY: 80, rest: 0.8 });
  for (let slice = SLICES; slice > 0; slice--) {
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
      flesh: FLESH,
      crust: GLAZE,
      sear: 0.52,
      crustWidth: 20,
    });
  }
  const taper = (along) => 1 - 0.4 * ease(0.2, -1.2, along);
  brush.blob(
    { x: -250, radiusX: 215, radiusY: 104, squareness: 3.6, taper, wobble: 0.025, level },
    (pixel) => {
      pixel.height =
        16 + 24 * bevel(pixel.inset, 24) + 44 * dome(pixel.across) * bevel(pixel.inset, 14);
      shadeSeared(pixel, GLAZE, 0.46 + noise(pixel, 22, 110) * 0.12);
      pixel.gloss = 1;
    },
  );
}
