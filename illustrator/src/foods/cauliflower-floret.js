import { mix, ramp } from "../paint/color.js";
import { dome } from "../paint/curves.js";
import { cells, noise } from "../paint/noise.js";
import { polar, trace } from "../paint/paths.js";

export const depicts = ["cauliflower"];
export const defaults = { vary: 0.1 };

const CURD = [0xe0cc98, 0xf8f0d4, 0xfffcee];

export function draw(brush) {
  const level = brush.levelUnder({ radius: 56 });
  for (const angle of [-1, 1, -0.35, 0.35]) {
    const tip = polar(angle, 40);
    const path = trace(10, (share) => ({
      x: (tip.x + 48) * share - 48,
      y: tip.y * share ** 2 + angle * 5,
    }));
    brush.tube({ path, radius: 10, level, lift: 6, translucency: 0.7 }, (pixel) => {
      pixel.color = mix(0xdce8b0, 0xf8f6dc, pixel.along);
    });
    brush.blob(
      { ...tip, radius: 31, wobble: 0.09, wobbleRate: 2, level, translucency: 0.7 },
      (pixel) => {
        const { fromCenter } = cells(pixel, 15);
        pixel.height = 14 + 20 * dome(pixel.radial) - fromCenter ** 2 * 6 + noise(pixel, 4) * 0.3;
        pixel.color = ramp(CURD, 1 - fromCenter * 0.8);
      },
    );
  }
}
