import { ramp } from "../paint/color.js";
import { bell, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";
import { polar } from "../paint/paths.js";

export const depicts = ["kale"];
export const defaults = { vary: 0.18 };

const LOBES = [-2.3, 2.3, -1.45, 1.45, -0.7, 0.7, 0];
const GREENS = [0x20501a, 0x3c7828, 0x94ba5a];
const FINISH = { gloss: 0.5, translucency: 0.45 };

function paintLobe(brush, { level, tone }) {
  const radius = brush.random.between(24, 33);
  brush.blob({ ...FINISH, radius, wobble: 0.12, level }, (pixel) => {
    const phase = pixel.bearing * 7 + noise(pixel, 22) * 2.2;
    const ruffle = Math.sin(phase) * pixel.radial ** 2;
    const inset = pixel.inset - 2.5 - Math.cos(phase) * 2 - Math.sin(phase * 3) * 0.8;
    const frill = ease(5, 0, inset) * ease(-0.6, 0, pixel.along);
    pixel.opacity = inset * 2;
    pixel.height = 8 + ruffle * 3.6 + pixel.along * 7;
    pixel.color = ramp(GREENS, tone - 0.1 + frill * 0.45 + ruffle * 0.12);
  });
}

/** A torn piece with a pale vein and a ruffled edge. `breadth` is its width over its length. */
export function draw(brush, { breadth }) {
  const { random } = brush;
  const tone = random.between(0.3, 0.6);
  const level = brush.blob(
    { ...FINISH, radiusX: 52, radiusY: 48 * breadth, wobble: 0.1, rest: 0.8 },
    (pixel) => {
      const fromVein = Math.abs(
        Math.sin((pixel.x - Math.abs(pixel.y)) / 9 + noise(pixel, 30) * 0.5),
      );
      const vein = Math.max(
        bell(pixel.y + noise(pixel, 70) * 4, 2 - pixel.along),
        ease(0.2, 0, fromVein) * 0.5,
      );
      pixel.height = 5 + fromVein * 1.5 + noise(pixel, 16) * 1.4;
      pixel.color = ramp(GREENS, tone - 0.14 + vein * 0.6);
    },
  );
  for (const angle of LOBES) {
    const { x, y } = polar(angle, random.between(30, 54));
    paintLobe(brush.at({ x, y: y * breadth, angle, size: 0.4 + breadth * 0.85 }), { level, tone });
  }
}
