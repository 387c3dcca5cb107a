import { paintSeed } from "../forms/specks.js";

export const depicts = ["pumpkin seed"];

const HULLS = [0x5c6e2a, 0x72802f, 0x4a5e26, 0x8e8236];

export const draw = (brush) =>
  paintSeed(brush, { length: 34, width: 19, color: brush.random.pick(HULLS), tip: 0xc9bb6c });
