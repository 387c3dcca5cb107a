import { paintFleck } from "../forms/specks.js";

export const depicts = ["red pepper flakes"];
export const defaults = { evenness: 1 };

export const draw = (brush) =>
  paintFleck(brush, { radius: 4.2, colors: [0xa81e0c, 0xc8380f, 0x7d180a] });
