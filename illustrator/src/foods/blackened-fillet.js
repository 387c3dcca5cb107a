import { flakeAt } from "../forms/flaked-fish.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, dome, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const depicts = ["snapper"];

const CRUST = [0xf0b460, 0xcc6420, 0x8a3412, 0x44200e, 0x20130c];
const FLESH = [0xfffaec, 0xe6c890];

/** A spice-crusted fillet, white along its sides and dark between its flakes. */
export function draw(brush) {
  const taper = (along) => 1.04 - 0.62 * ease(-0.5, 1.1, along);
  const outline = { radiusX: 235, radiusY: 108, squareness: 3.8, wobble: 0.04, taper };
  brush.blob({ ...outline, rest: 0.9, gloss: 0.5, translucency: 0.6 }, (pixel) => {
    const { rise, gap } = flakeAt(pixel, 42);
    const inset = pixel.inset + rise * 3;
    const grit = noise(pixel, 4);
    const seam = bell(pixel.y, 5);
    const parted = ease(0.4, 0.75, gap * ease(-0.8, 0.2, noise(pixel, 150)));
    const crusted = ease(4, 11, inset - pixel.across * 6 + grit * 3 + noise(pixel, 22) * 3);
    const char = ease(8, 42, inset) * 0.52 + clouds(pixel, 60) * 0.26 - seam * 0.2;
    pixel.opacity = inset;
    pixel.height =
      22 * bevel(inset, 16) + 5 * dome(pixel.across) + rise * 4 - seam * 2 + grit * 0.3 * crusted;
    pixel.color = mix(
      ramp(FLESH, gap * 0.5),
      ramp(CRUST, 0.24 + char + grit * 0.14 + rise * 0.25 + parted * 0.25),
      crusted,
    );
  });
}
