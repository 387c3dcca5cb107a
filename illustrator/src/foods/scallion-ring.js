import { paintRing } from "../forms/cooking.js";

export const depicts = ["scallion", "scallion greens"];
export const defaults = { vary: 0.2, evenness: 2 };

const GREENS = [0x3a8a24, 0x58a630, 0x86c044];

export const draw = (brush) =>
  paintRing(brush, {
    radius: 13,
    thickness: 6.5,
    color: brush.random.pick(GREENS),
    inner: 0xc4e08a,
  });
