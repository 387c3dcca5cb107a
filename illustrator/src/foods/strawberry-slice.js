import { mix, ramp } from "../paint/color.js";
import { bell, bevel, distance, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["strawberry"];
export const defaults = { vary: 0.1 };

const OUTLINE = { radiusX: 50, radiusY: 42, squareness: 2.2, taper: (along) => 0.9 - 0.34 * along };

/** A lengthwise slice, with pale rays around its heart. */
export function draw(brush) {
  brush.blob({ ...OUTLINE, wobble: 0.03, rest: 0.95, gloss: 0.85, translucency: 0.8 }, (pixel) => {
    const heart = bell(distance((pixel.along + 0.25) / 0.7, pixel.across / 0.3) - 0.8, 0.4);
    const ray =
      ease(0.6, 1, Math.cos(pixel.bearing * 15 + noise(pixel, 20))) *
      bell(pixel.radial - 0.55, 0.25);
    pixel.height = 2 + 5 * bevel(pixel.inset, 5) + pixel.along * 1.5;
    pixel.color = mix(
      ramp([0xfa8c80, 0xf86c60, 0xf03c38, 0xcc1020], pixel.radial),
      0xffe6da,
      Math.max(heart * 0.8, ray * 0.5),
    );
  });
}
