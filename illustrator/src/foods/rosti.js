import { ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { clouds, noiseAt } from "../paint/noise.js";
import { line, polar } from "../paint/paths.js";

export const depicts = ["potato"];

const FRIED = [0xfbe6a4, 0xf2c25a, 0xdc962e, 0xae5e18, 0x70340e];
const THICKNESS = 26;
const SHREDS = 1700;

function paintShred(brush, { level, tone }) {
  const { random } = brush;
  const path = line({ length: random.between(36, 80), bow: random.within(9), steps: 5 });
  const tilt = random.within(4);
  brush.tube({ path, radius: 4.6, level, gloss: 0.5, translucency: 0.7 }, (pixel) => {
    pixel.height = pixel.height * 0.7 + tilt * pixel.along;
    pixel.color = ramp(FRIED, tone + tilt * pixel.along * 0.04);
  });
}

/** A round cake of grated potato that fills its area, lacy at the rim. */
export function draw(brush, { area }) {
  const { random } = brush;
  const radius = area.outline.radiusY;
  const base = brush.blob({ radius, wobble: 0.02, translucency: 0.6 }, (pixel) => {
    pixel.height = THICKNESS * bevel(pixel.inset, 30);
    pixel.color = ramp(FRIED, 0.55 + clouds(pixel, 40) * 0.3);
  });
  for (let shred = 0; shred < SHREDS; shred++) {
    const outward = Math.sqrt(random.between(0, 1));
    const spot = polar(random.angle(), outward * (radius - 10));
    const rim = ease(0.78, 1, outward);
    paintShred(brush.at({ ...spot, angle: random.angle() }), {
      level: base + THICKNESS - rim * 5 + random.between(0, 4),
      tone: 0.4 + rim * 0.26 + noiseAt(spot.x / 110, spot.y / 110) * 0.24 + random.within(0.18),
    });
  }
}
