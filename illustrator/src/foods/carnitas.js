import { shadeSeared } from "../forms/meat.js";
import { dome } from "../paint/curves.js";
import { noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const depicts = ["pork shoulder"];
export const defaults = { vary: 0.2 };

const BROILED = [0xf0cc9a, 0xd8984e, 0xac5a1e, 0x70300e, 0x38160a];
const STRANDS = 9;

/** A torn piece of pork: a bundle of strands, with crisp, dark tips. */
export function draw(brush) {
  const { random } = brush;
  const level = brush.levelUnder({ radiusX: 60, radiusY: 40, rest: 0.55 });
  const crisping = random.between(0.12, 0.6);
  for (let strand = 0; strand < STRANDS; strand++) {
    const side = (strand / (STRANDS - 1)) * 2 - 1;
    const frame = { x: random.within(20), y: side * 32, angle: side * 0.1 + random.within(0.22) };
    const path = line({ length: random.between(60, 115), bow: random.within(7), steps: 8 });
    const radius = (along) => 5 + 7 * dome(along * 2 - 1);
    const sear = crisping + random.within(0.12);
    brush.tube({ ...frame, path, radius, level, lift: 20 * dome(side * 0.95) }, (pixel) => {
      const tip = (pixel.along * 2 - 1) ** 2;
      const fiber = noise(pixel, 50, 4);
      pixel.height = pixel.height * 0.7 + 8 * (1 - tip) + fiber * 0.7;
      shadeSeared(pixel, BROILED, sear + tip * 0.4 + noise(pixel, 30) * 0.14 + fiber * 0.1);
    });
  }
}
