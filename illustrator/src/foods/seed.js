import { paintSeed } from "../forms/specks.js";

export const defaults = { vary: 0.12 };

export const draw = (brush, { color, length = 20, width = 10 }) =>
  paintSeed(brush, { color, length, width });
