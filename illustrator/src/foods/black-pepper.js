import { paintFleck } from "../forms/specks.js";

export const depicts = ["black pepper", "black peppercorn"];
export const defaults = { evenness: 1 };

export const draw = (brush) => paintFleck(brush, { radius: 2.2, colors: [0x2e1c12] });
