import { paintFleck } from "../forms/specks.js";

const GREENS = [0x2f6e1c, 0x4a9128, 0x63a532];

export const defaults = { evenness: 1 };

export const draw = (brush, { colors = GREENS }) =>
  paintFleck(brush, { radius: 6.5, thickness: 2.5, colors });
