import { shadeSeared } from "./meat.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";

/**
 * A slice that leans back on the one before it, showing a band of crust above its cut face.
 * `flesh` runs from the outside to the center.
 */
export function paintCarvedSlice(brush, { flesh, crust, sear, crustWidth, ...outline }) {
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
