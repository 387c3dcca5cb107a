import { LIME, paintCitrusWedge } from "../forms/citrus.js";

export const depicts = ["lime"];

export const draw = (brush) => paintCitrusWedge(brush, LIME);
