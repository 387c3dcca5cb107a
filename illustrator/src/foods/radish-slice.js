import { draw as drawRoundSlice } from "./round-slice.js";

export const depicts = ["radish"];
export const defaults = { vary: 0.14 };

export const draw = (brush) =>
  drawRoundSlice(brush, { color: 0xfdf6f2, core: 0xf3e4e4, skin: 0xd42a52, thickness: 7, rest: 1 });
