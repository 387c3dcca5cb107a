import { paintLeaf } from "../forms/leaves.js";

export const depicts = ["bay leaf"];

export const draw = (brush) =>
  paintLeaf(brush.at({ size: 1.4 }), {
    breadth: 0.4,
    point: 0.5,
    gloss: 0.3,
    colors: [0x4e5a26, 0x78843c, 0xb4b670],
  });
