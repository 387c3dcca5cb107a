import { paintLobedLeaf } from "../forms/leaves.js";

export const depicts = ["cilantro"];

export const draw = (brush) =>
  paintLobedLeaf(brush, { lobeRadius: 6.2, colors: [0x348020, 0x58a832, 0x9cd05c] });
