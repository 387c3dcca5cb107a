import { mix, ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { trace } from "../paint/paths.js";

export const depicts = ["bell pepper"];
export const defaults = { vary: 0.12 };

const RED = [0xb01410, 0xe02c18, 0xf8683a];

/** A flat, square-cut strip, hooked where the pepper's shoulder was. */
export function draw(brush) {
  const hook = brush.random.between(26, 56);
  const path = trace(20, (share) => ({
    x: 200 * (share - 0.45) - 34 * share ** 6,
    y: hook * share ** 5 + 26 * (share - 0.5) ** 2 - 10,
  }));
  brush.tube({ path, radius: 15, stiffness: 60, gloss: 0.9, translucency: 0.7 }, (pixel) => {
    const blister = ease(0.3, 0.65, clouds(pixel, 34, 18)) * ease(0.5, 0.1, pixel.across);
    pixel.opacity = (0.5 - Math.abs(pixel.along - 0.5)) * 200;
    pixel.height = 4 + 8 * bevel(pixel.inset, 5) - pixel.across * 2 + blister;
    pixel.color = mix(
      ramp(RED, 0.35 + ease(0.1, 0.4, pixel.across) * 0.5 + noise(pixel, 40) * 0.15),
      0x38120a,
      blister * 0.85,
    );
  });
}
