import { ORANGE, paintCitrusWedge } from "../forms/citrus.js";

export const depicts = ["orange"];

export const draw = (brush) => paintCitrusWedge(brush, ORANGE);
