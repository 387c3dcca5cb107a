import { mix, ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";

export const depicts = ["walnut"];

const CRUMB = [0xf2cd86, 0xdba458, 0x9a5e26];

export function draw(brush) {
  const outline = {
    radiusX: 118,
    radiusY: 148,
    squareness: 4.5,
    wobble: 0.015,
    ragged: 0.006,
    taper: (along) => 1 + 0.07 * Math.sin(along * 2.6),
  };
  brush.blob({ ...outline, rest: 1, gloss: 0.12, translucency: 0.5 }, (pixel) => {
    const pore = cells(pixel, 10, 13, noise(pixel, 7) * 0.25);
    const hole = ease(0.42 * pore.shade + 0.06, 0.05, pore.fromCenter);
    const piece = cells(pixel, 52, 52, noise(pixel, 24) * 0.09);
    const nut = piece.shade > 0.3 ? ease(0.28, 0.24, piece.fromCenter + piece.shade * 0.08) : 0;
    const crust = ease(13 + pixel.along * 4, 4, pixel.inset + noise(pixel, 12) * 2);
    pixel.height =
      22 * bevel(pixel.inset, 6) +
      pixel.along * 5 +
      (noise(pixel, 3.5) * 0.45 - hole * 2.4) * (1 - nut) +
      nut;
    const crumb = ramp(
      CRUMB,
      0.3 + clouds(pixel, 34) * 0.2 + hole * 0.35 + ease(0.6, 1, pixel.radial) * 0.2,
    );
    const flecked = mix(crumb, 0x5c3416, ease(0.72, 0.9, noise(pixel, 2.6, 5)) * 0.6);
    pixel.color = mix(
      mix(flecked, mix(0xb47a3e, 0x5e3014, 0.5 + noise(pixel, 11) * 0.6), nut),
      0x7d4015,
      crust,
    );
  });
}
