import { paintLobedLeaf } from "../forms/leaves.js";

export const depicts = ["parsley"];

export const draw = (brush) =>
  paintLobedLeaf(brush, { lobeRadius: 5, colors: [0x2a701c, 0x4a9a2a, 0x8cc650] });
