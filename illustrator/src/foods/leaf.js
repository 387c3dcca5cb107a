import { paintLeaf } from "../forms/leaves.js";

export const defaults = { vary: 0.18 };

export const draw = (brush, { toothed }) => paintLeaf(brush, { toothed });
