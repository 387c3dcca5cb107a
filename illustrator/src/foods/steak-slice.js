import { paintCarvedSlice } from "../forms/carving.js";
import { SEARED_RED_MEAT } from "../forms/meat.js";

export const depicts = ["steak"];
export const defaults = { vary: 0.07 };

const MEDIUM = [0x86543a, 0xb88064, 0xd4806e, 0xcc6058];

export const draw = (brush) =>
  paintCarvedSlice(brush, {
    radiusX: 150,
    radiusY: 46,
    corner: 34,
    rough: 7,
    roughScale: 60,
    flesh: MEDIUM,
    crust: SEARED_RED_MEAT,
    sear: 0.62,
    crustWidth: 22,
  });
