import { mix, ramp } from "../paint/color.js";
import { bell, dome } from "../paint/curves.js";
import { noise, noiseAt } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const depicts = ["spinach"];
export const defaults = { vary: 0.18 };

const GREENS = [0x123c12, 0x25661c, 0x4a942c];

/** A limp, folded leaf that trails its stem. */
export function draw(brush) {
  const { random } = brush;
  const tone = random.between(0.35, 0.75);
  const bow = random.within(30);
  const limp = { stiffness: 5, gloss: 0.8, translucency: 0.45 };
  const radius = (along) => 5 + 23 * dome(along * 2 - 1) * (1 + 0.25 * noiseAt(along * 4, bow));
  brush.tube(
    { ...limp, path: line({ length: 120, bow, steps: 14 }), radius, lift: -3 },
    (pixel) => {
      const fold = noise(pixel, 70, 17);
      pixel.height = 3 + pixel.height * 0.3 + fold * 2.6;
      pixel.color = ramp(GREENS, tone + fold * 0.22 + bell(pixel.y, 1.8) * 0.35);
    },
  );
  if (random.chance(0.45)) return;
  const stem = {
    x: -16,
    path: line({ length: 130, bow, steps: 14 }),
    radius: (along) => 6 - along * 4,
  };
  brush.tube({ ...limp, ...stem, lift: -1 }, (pixel) => {
    pixel.color = mix(0x9ccc54, 0x4a942c, pixel.along);
  });
}
