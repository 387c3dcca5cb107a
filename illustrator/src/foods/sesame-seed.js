import { paintSeed } from "../forms/specks.js";

export const depicts = ["sesame seed"];
export const defaults = { evenness: 1 };

export const draw = (brush, { color = 0xf0dcae }) =>
  paintSeed(brush, { length: 12, width: 7, color });
