import { paintLeaf } from "../forms/leaves.js";

export const depicts = ["sage"];

export const draw = (brush) =>
  paintLeaf(brush, { breadth: 0.36, colors: [0x47663c, 0x74945e, 0xb4c79c] });
