import { paintRosette } from "../forms/leaves.js";

export const depicts = ["fresh basil", "Thai basil"];

export const draw = (brush) => paintRosette(brush);
