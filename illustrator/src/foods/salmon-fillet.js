import { mix, ramp } from "../paint/color.js";
import { bell, bevel, dome, ease, fraction } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";
import { draw as drawJuices } from "./juices.js";

export const depicts = ["salmon fillet"];

const FLESH = [0xfbb083, 0xf48c52, 0xde6c26, 0xa8480f, 0x62260a];

export function draw(brush) {
  drawJuices(brush, {
    area: { outline: { radiusX: 235, radiusY: 108, corner: 40 } },
    color: 0xe8a848,
  });
  const outline = {
    radiusX: 205,
    radiusY: 80,
    squareness: 5.5,
    wobble: 0.025,
    ragged: 0.007,
    taper: (along) => 1 - 0.13 * along,
  };
  brush.blob({ ...outline, gloss: 0.72, translucency: 0.55 }, (pixel) => {
    const fromSeam = pixel.y - 12;
    const flake = (pixel.x + Math.sqrt(fromSeam * fromSeam + 90) * 0.8 + noise(pixel, 55) * 6) / 25;
    const fat = bell(fraction(flake) - 0.5, 0.12);
    const patch = clouds(pixel, 55);
    const body = (32 - pixel.along * 7) * bevel(pixel.inset, 26) + 8 * dome(pixel.across);
    pixel.height =
      body -
      fat * (1.7 + 1.6 * noise(pixel, 50)) -
      bell(fromSeam, 4) * 1.5 +
      noise(pixel, 9, 3) * 0.3 +
      patch * 1.6;
    const crust =
      ease(0.6, 1, pixel.radial) * (0.32 + noise(pixel, 44) * 0.25) +
      ease(0.1, 0.8, clouds(pixel, 17)) * 0.22;
    const flesh = ramp(
      FLESH,
      0.27 +
        patch * 0.24 +
        noise(pixel, 150) * 0.1 +
        crust +
        noiseAt(Math.round(flake), pixel.seed) * 0.07,
    );
    pixel.color = mix(
      flesh,
      0xffd9b8,
      fat * (0.36 + noise(pixel, 65) * 0.3) * ease(1, 0.8, pixel.radial),
    );
  });
}
