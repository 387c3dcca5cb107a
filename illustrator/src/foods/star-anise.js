import { ramp } from "../paint/color.js";
import { dome, ease, TURN } from "../paint/curves.js";

export const depicts = ["star anise"];

const PODS = 8;

export function draw(brush) {
  const level = brush.levelUnder({ radius: 40, rest: 0.9 });
  const pod = {
    x: 24,
    radiusX: 24,
    radiusY: 10,
    taper: (along) => 1 - 0.7 * ease(-0.1, 1, along),
    level,
  };
  for (let index = 0; index < PODS; index++) {
    const frame = { angle: (index / PODS) * TURN, size: brush.random.between(0.9, 1.05) };
    brush.at(frame).blob({ ...pod, gloss: 0.5 }, (pixel) => {
      pixel.height = 2 + 7 * dome(pixel.radial);
      pixel.color = ramp([0xd89848, 0xb87030, 0x3c1a0c, 0x7c4020, 0x5c2c14], pixel.radial);
    });
  }
}
