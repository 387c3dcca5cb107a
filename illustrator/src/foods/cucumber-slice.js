import { draw as drawRoundSlice } from "./round-slice.js";

export const depicts = ["cucumber"];
export const defaults = { vary: 0.12 };

export const draw = (brush) =>
  drawRoundSlice(brush, { color: 0xdcecb0, core: 0xc2dc8c, skin: 0x2c6a24, thickness: 8 });
