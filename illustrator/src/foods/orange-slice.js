import { ORANGE, paintCitrusSlice } from "../forms/citrus.js";

export const depicts = ["orange"];

export const draw = (brush, options) => paintCitrusSlice(brush, ORANGE, options);
