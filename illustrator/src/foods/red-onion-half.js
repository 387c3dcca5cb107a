import { mix } from "../paint/color.js";
import { bevel, ease, fraction } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["red onion"];

/** Cut across, to show its rings. */
export function draw(brush) {
  brush.blob({ radius: 95, wobble: 0.025, gloss: 0.6, translucency: 0.7 }, (pixel) => {
    const layer = fraction(pixel.radial * 6 + noise(pixel, 60) * 0.14);
    pixel.height = 8 + 22 * bevel(pixel.inset, 10) - ease(0.8, 1, layer);
    pixel.color = mix(
      mix(0xfaf0f4, 0x9c3078, ease(0.45, 0.9, layer) * (0.4 + pixel.radial * 0.7)),
      0x681848,
      ease(11, 7, pixel.inset),
    );
  });
}
