import { mix, ramp } from "../paint/color.js";
import { bell, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

const LEAN = [0xd2603a, 0xa8341c, 0x62180c];
const FAT = [0xfbdcae, 0xeeb068, 0xc06e2a];

/** Streaks fried bacon along the x axis. `across` runs from -1 to 1 between the slice's edges. */
export function shadeBacon(pixel, across) {
  const streak = across + noise(pixel, 90, 60) * 0.17 + noise(pixel, 16, 9) * 0.05;
  const fat = ease(0.3, 0.65, bell(streak + 0.42, 0.19) + bell(streak - 0.3, 0.13));
  const blister = clouds(pixel, 15);
  const crisping =
    0.36 + clouds(pixel, 46) * 0.28 + blister * 0.16 + ease(0.7, 1, Math.abs(across)) * 0.36;
  pixel.color = mix(ramp(LEAN, crisping), ramp(FAT, crisping), fat);
  pixel.height += blister * 0.7 + fat * 0.9;
  pixel.gloss = 0.8;
  pixel.translucency = 0.55;
}
