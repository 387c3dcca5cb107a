import { brown } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, distance, ease } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";
import { line, polar, sunflower } from "../paint/paths.js";
import { part } from "../scene/part.js";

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
export const rosti = part({ depicts: ["potato"] }, (brush, { area }) => {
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
});

const FRITTER_RADIUS = 112;
const BATTER = [0xe6dc8c, 0xebbc54, 0xcc8428, 0x8e4a16];
const ZUCCHINI_SHREDS = [0x2f6a1c, 0x4c8a28, 0x9cbc48, 0xd8d878, 0xe8c05c, 0xd89838];

/** A fried round whose grated strands poke out into a lacy edge. */
export const zucchiniFritter = part({ depicts: ["zucchini"], vary: 0.05 }, (brush) => {
  const { random } = brush;
  const outline = { radius: FRITTER_RADIUS, wobble: 0.06, wobbleRate: 1.6, ragged: 0.03 };
  const level = brush.blob({ ...outline, rest: 0.95, gloss: 0.5, translucency: 0.55 }, (pixel) => {
    const crag = clouds(pixel, 22);
    pixel.height = 4 + 16 * bevel(pixel.inset, 22) + crag * 1.5;
    pixel.color = ramp(
      BATTER,
      0.66 +
        clouds(pixel, 70) * 0.32 +
        crag * 0.2 -
        bell(pixel.radial - 0.76, 0.14) * 0.38 +
        ease(0.88, 1, pixel.radial) * 0.25,
    );
  });
  for (const spot of sunflower(120, FRITTER_RADIUS * 0.94)) {
    const outward = distance(spot.x, spot.y) / FRITTER_RADIUS;
    const color = random.pick(ZUCCHINI_SHREDS);
    const searing =
      random.between(0.3, 0.9) * ease(0.85, 0.4, outward) + 0.7 * ease(0.84, 0.92, outward);
    const path = line({ length: random.between(30, 56), bow: random.within(8), steps: 5 });
    const lie = {
      ...spot,
      angle: random.angle(),
      level,
      lift: 19.4 - 7 * ease(0.75, 1, outward) + random.within(1),
    };
    brush.tube({ ...lie, path, radius: 4.4, gloss: 0.5, translucency: 0.6 }, (pixel) => {
      pixel.height = pixel.height * 0.35 - Math.abs(pixel.along - 0.5) * 3;
      pixel.color = mix(color, pixel.under, pixel.radial ** 3 * 0.5);
      brown(pixel, searing * ease(-0.8, 0.5, noise(pixel, 30)));
    });
  }
});
