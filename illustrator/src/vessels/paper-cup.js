import { ease } from "../paint/curves.js";

const RADIUS = 152;
const PLEATS = 26;

/** A pleated case for one sweet. */
export function draw(brush) {
  const level = brush.blob({ radius: RADIUS, translucency: 0.4 }, (pixel) => {
    const pleat = Math.cos(pixel.bearing * PLEATS);
    pixel.opacity = pixel.inset - 4 - 4 * pleat;
    pixel.height = 3 + ease(0.6, 1.1, pixel.radial) * (22 + 4 * pleat);
    pixel.color = 0xfffaf0;
  });
  return { radius: RADIUS * 0.75, level: level + 3 };
}
