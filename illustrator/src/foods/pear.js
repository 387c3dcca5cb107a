import { paintPear } from "../forms/pears.js";
import { mix, ramp } from "../paint/color.js";
import { bell, distance, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const depicts = ["pear"];

export function draw(brush) {
  paintPear(brush.at({ size: 0.75 }), { thickness: 80, gloss: 0.4 }, (pixel) => {
    const skin = ramp([0x9ab030, 0xc8c840, 0xe6d45c], 0.5 + clouds(pixel, 90) * 0.4);
    const blush = bell(distance(pixel.along + 0.35, pixel.across - 0.3), 0.55);
    pixel.color = mix(
      mix(skin, 0xdc6430, blush * 0.7),
      0x7c6420,
      ease(0.72, 0.9, noise(pixel, 4)) * 0.5,
    );
  });
}
