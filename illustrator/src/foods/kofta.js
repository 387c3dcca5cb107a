import { grillMarks, shadeMince } from "../forms/meat.js";
import { mix } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["ground lamb"];
export const defaults = { vary: 0.04, of: "parsley" };

const BROILED = [0xeab878, 0xcc8440, 0x9c5020, 0x5c260e, 0x28120a];

/** A plump log, flecked with parsley and charred on the ridges that fingers left. */
export function draw(brush) {
  brush.blob(
    { radiusX: 122, radiusY: 52, squareness: 2.6, wobble: 0.045, ragged: 0.012 },
    (pixel) => {
      const ridge = grillMarks(pixel, 50);
      pixel.height = 8 + 22 * bevel(pixel.inset, 24) + 14 * dome(pixel.radial);
      shadeMince(pixel, BROILED, 0.42 + ridge * (0.4 + noise(pixel, 44) * 0.25));
      const fleck = noise(pixel, 13, 10) * (1 - ridge * 0.4);
      pixel.color = mix(pixel.color, 0x48701c, ease(0.56, 0.7, fleck) * 0.8);
    },
  );
}
