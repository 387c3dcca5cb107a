import { LEMON, paintCitrusSlice } from "../forms/citrus.js";

export const depicts = ["lemon"];

export const draw = (brush, options) => paintCitrusSlice(brush, LEMON, options);
