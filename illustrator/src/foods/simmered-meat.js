import { brown, tonesOf } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";

export const defaults = { vary: 0.13 };

/** A craggy piece, seared on its high points, with `sauce` clinging to its foot and hollows. */
export function draw(brush, { color, sauce, browning = 0, length = 124, width = 96 }) {
  const colors = tonesOf(color);
  const slant = brush.random.within(0.3);
  const outline = { radiusX: length / 2, radiusY: width / 2, squareness: 3.2, wobble: 0.13 };
  const taper = (along) => 1 + slant * along;
  brush.blob(
    { ...outline, taper, ragged: 0.015, rest: 0.45, gloss: 0.55, translucency: 0.55 },
    (pixel) => {
      const crag = 0.5 - cells(pixel, 58, 40, noise(pixel, 40) * 0.15).fromCenter;
      const fiber = noise(pixel, 38, 6);
      const mound = 0.6 * bevel(pixel.inset, 16) + 0.4 * dome(pixel.radial);
      pixel.height = width * 0.36 * mound + crag * 9 + fiber * 0.6;
      pixel.color = ramp(colors, 0.55 + fiber * 0.25 + crag * 0.3);
      brown(pixel, browning * ease(-0.25, 0.65, crag + clouds(pixel, 26) * 0.6 + fiber * 0.12));
      const cling = ease(0.62, 1.05, pixel.radial + clouds(pixel, 44) * 0.3 - crag * 0.3);
      pixel.color = mix(pixel.color, sauce, cling * 0.8);
    },
  );
}
