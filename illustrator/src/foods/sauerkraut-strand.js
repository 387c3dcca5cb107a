import { ramp } from "../paint/color.js";
import { noiseAt } from "../paint/noise.js";
import { trace } from "../paint/paths.js";

export const depicts = ["green cabbage"];

const LENGTH = 190;
const FERMENTED = [0xb0b450, 0xe0dc8c, 0xfafad8];

/** A limp, glassy shred, seen from the side, so it sags whichever way it was dealt. */
export function draw(brush) {
  const { random } = brush;
  const seed = random.between(0, 99);
  const sag = random.between(-0.1, 0.3) * LENGTH;
  const tone = random.between(0.1, 0.95);
  const path = trace(24, (share) => ({
    x: (share - 0.5) * LENGTH,
    y: noiseAt(share * 1.5, seed) * 10 + sag * (0.6 - Math.sin(share * Math.PI)),
  }));
  const radius = (along) => 6 + 4.2 * noiseAt(seed, along * 4);
  const angle = random.within(0.6) - brush.frame.angle;
  brush.tube(
    { path, radius, angle, stiffness: 2, lift: -0.5, gloss: 0.9, translucency: 1 },
    (pixel) => {
      pixel.height = 1.2 + pixel.height * 0.2;
      pixel.color = ramp(FERMENTED, tone - pixel.across * 0.2);
    },
  );
}
