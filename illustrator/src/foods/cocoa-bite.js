import { mix, ramp } from "../paint/color.js";
import { bell, bevel, ease } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";

export const depicts = ["cocoa powder"];
export const defaults = { vary: 0.05 };

const FUDGE = [0x30160c, 0x582c18, 0x7c4628];

/** A ball squashed by a thumb, split a little at its edge and flecked with ground seeds. */
export function draw(brush) {
  const outline = { radius: 100, wobble: 0.025, wobbleRate: 1.1, ragged: 0.006 };
  brush.blob({ ...outline, rest: 0.9, gloss: 0.45, translucency: 0.35 }, (pixel) => {
    const grain = clouds(pixel, 15);
    const press = bell(pixel.radial, 0.45);
    const split =
      ease(0.55, 0.9, noiseAt(pixel.bearing * 5 + grain * 0.2, pixel.seed)) *
      ease(0.66, 0.95, pixel.radial);
    pixel.height = 5 + 36 * bevel(pixel.inset, 42) - press * 13 + grain * 0.5 - split * 4;
    pixel.color = mix(
      ramp(FUDGE, 0.6 + grain * 0.2 - split * 0.4 - press * 0.1),
      0xc89860,
      ease(0.66, 0.88, noise(pixel, 6)) * 0.7,
    );
  });
}
