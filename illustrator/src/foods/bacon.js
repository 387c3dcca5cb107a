import { shadeBacon } from "../forms/rasher.js";
import { bevel } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["bacon"];
export const defaults = { vary: 0.08 };

/** A rippled, crisp slice or, with a `length` near its `width`, a chopped piece. */
export function draw(brush, { length = 360, width = 72 }) {
  const phase = brush.random.angle();
  brush.blob(
    { radiusX: length / 2, radiusY: width * 0.7, corner: 4, rough: 4, roughScale: 24, rest: 0.92 },
    (pixel) => {
      const ripple = pixel.x / 15 + phase + noise(pixel, 130) * 1.4;
      const across = (pixel.y / width) * 2 + Math.sin(ripple) * 0.17 + noise(pixel, 34) * 0.07;
      const inset = Math.min(pixel.inset, ((1 - Math.abs(across)) * width) / 2);
      pixel.opacity = inset;
      pixel.height =
        8 + 4 * bevel(inset, 5) + Math.cos(ripple + across) * (3 + 3 * across * across);
      shadeBacon(pixel, across);
    },
  );
}
