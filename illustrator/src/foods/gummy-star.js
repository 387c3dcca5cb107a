import { ramp } from "../paint/color.js";
import { bevel, distance, ease, fraction, TURN } from "../paint/curves.js";

const POINTS = 5;
const RADIUS = 78;
const FLANK = 0.54;

function starInset(pixel) {
  const angle = (fraction((pixel.bearing / TURN) * POINTS) - 0.5) * (TURN / POINTS);
  const reach = distance(pixel.x, pixel.y);
  // Blending the two nearest arms rounds the notch between them, and the 9 rounds their tips.
  const [near, far] = [angle, TURN / POINTS - Math.abs(angle)].map(
    (offArm) =>
      (RADIUS + 12 - reach * Math.cos(offArm)) * Math.sin(FLANK) -
      distance(reach * Math.sin(offArm), 9) * Math.cos(FLANK),
  );
  return (near + far + distance(near - far, 5)) / 2;
}

export function draw(brush, { colors }) {
  const level = brush.levelUnder({ radius: RADIUS * 0.7, rest: 0.9 });
  brush.blob({ radius: RADIUS + 4, level, gloss: 1, translucency: 1 }, (pixel) => {
    const inset = starInset(pixel);
    pixel.opacity = inset * 1.5;
    pixel.height = 6 + 12 * bevel(inset, 15) + 4 * ease(1, 0, pixel.radial);
    pixel.color = ramp(
      colors,
      0.95 - 0.55 * ease(0, 16, inset) - 0.25 * ease(0.7, 0, pixel.radial),
    );
  });
}
