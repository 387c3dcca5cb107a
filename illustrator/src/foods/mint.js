import { paintRosette } from "../forms/leaves.js";

export const depicts = ["fresh mint"];

export const draw = (brush) =>
  paintRosette(brush.at({ size: 0.8 }), {
    toothed: true,
    gloss: 0.3,
    colors: [0x2f7a26, 0x58aa3c, 0xa2d46c],
  });
