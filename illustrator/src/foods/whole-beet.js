import { paintLeaf } from "../forms/leaves.js";
import { ramp } from "../paint/color.js";
import { dome } from "../paint/curves.js";
import { clouds, noiseAt } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const depicts = ["beet"];

const SKIN = [0x480c28, 0x7c1840, 0xa83860];

/** A scrubbed root with its tail, and its leaves to the right. */
export function draw(brush) {
  const level = brush.levelUnder({ radius: 70 });
  for (const angle of [-0.36, 0.34, 0]) {
    const shoot = brush.at({ x: 55, angle });
    paintLeaf(shoot.at({ x: 190, size: 1.55 }), { breadth: 0.55, rest: 0.6 });
    shoot.tube(
      { x: 125, path: line({ length: 250 }), radius: (along) => 7 - 6 * along },
      (pixel) => {
        pixel.color = 0xb82454;
      },
    );
  }
  const tail = {
    x: -100,
    path: line({ length: 100, bow: 8 }),
    radius: (along) => 1.5 + 20 * along ** 3,
  };
  brush.tube({ ...tail, level }, (pixel) => {
    pixel.color = SKIN[1];
  });
  brush.blob({ radius: 74, wobble: 0.03, level, gloss: 0.45, translucency: 0.5 }, (pixel) => {
    const wrinkle = noiseAt((pixel.x + 22 * dome(pixel.across)) / 4, pixel.y / 50);
    pixel.height = 8 + 42 * dome(pixel.radial) + wrinkle * 0.35;
    pixel.color = ramp(SKIN, 0.55 - pixel.along * 0.2 + clouds(pixel, 40) * 0.2 + wrinkle * 0.15);
  });
}
