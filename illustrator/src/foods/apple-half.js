import { APPLE_FLESH, APPLE_SKIN } from "../forms/apple.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, distance, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const depicts = ["apple"];

function shadeCutFace(pixel, inset) {
  const core = distance(pixel.x / 40, pixel.y / 31);
  const pip = distance((pixel.x - 2) / 13, (Math.abs(pixel.y) - 12) / (6 + pixel.x * 0.2));
  const outlines = Math.max(bell(core - 1, 0.08), bell(pixel.y, 2));
  const flesh = mix(
    ramp(APPLE_FLESH, 0.95 - pixel.radial ** 3 * 0.7 + noise(pixel, 6) * 0.08),
    0xd4c878,
    outlines * 0.55,
  );
  const skin = ramp(APPLE_SKIN, 0.3 + clouds(pixel, 50) * 0.3);
  pixel.color = mix(mix(skin, flesh, ease(7, 9, inset)), 0x54280f, ease(1.05, 0.85, pip));
}

/** Cut side up, with its stem to the left. */
export function draw(brush) {
  const taper = (along) => 1 - 0.13 * along;
  const level = brush.blob(
    { radiusX: 96, radiusY: 96, squareness: 2.25, taper, gloss: 0.6, translucency: 0.8 },
    (pixel) => {
      const inset = pixel.inset - bell(pixel.y, 19) * (pixel.x < 0 ? 24 : 14);
      pixel.opacity = inset;
      pixel.height = 24 + 14 * bevel(inset, 10);
      shadeCutFace(pixel, inset);
    },
  );
  brush.tube(
    { x: -92, path: line({ length: 46, bow: 5 }), radius: 3.6, level, lift: 30 },
    (pixel) => {
      pixel.color = 0x6a4420;
    },
  );
}
