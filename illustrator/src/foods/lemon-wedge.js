import { LEMON, paintCitrusWedge } from "../forms/citrus.js";

export const depicts = ["lemon"];

export const draw = (brush) => paintCitrusWedge(brush, LEMON);
