import { LIME, paintCitrusSlice } from "../forms/citrus.js";

export const depicts = ["lime"];

export const draw = (brush, options) => paintCitrusSlice(brush, LIME, options);
