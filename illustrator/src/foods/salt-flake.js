import { paintFleck } from "../forms/specks.js";

export const depicts = ["salt"];
export const defaults = { evenness: 1, vary: 0.4 };

export const draw = (brush) =>
  paintFleck(brush, { radius: 4, thickness: 2, colors: [0xffffff, 0xf1ece4] });
