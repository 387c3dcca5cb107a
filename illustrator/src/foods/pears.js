import { brown } from "../forms/cooking.js";
import { paintFootShadow } from "../forms/standing.js";
import { mix, ramp, WHITE } from "../paint/color.js";
import { bell, bevel, distance, dome, ease, TURN } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";

const girthAt = (along) => 1.1 - 0.56 * ease(-0.5, 0.55, along);

const PEAR_OUTLINE = {
  radiusX: 150,
  radiusY: 100,
  squareness: 2.5,
  taper: girthAt,
  wobble: 0.012,
};

/** A whole pear, 300 long, with its stem to the right. `shade` also gets how far it bulges, 0 to 1. */
function paintPear(brush, { thickness, gloss }, shade) {
  const level = brush.blob({ ...PEAR_OUTLINE, rest: 1, gloss, translucency: 0.7 }, (pixel) => {
    const bulge = (dome(pixel.radial) * girthAt(pixel.along)) / 1.1;
    pixel.height = 2 + thickness * bulge;
    shade(pixel, bulge);
  });
  const stem = { x: 174, y: 8, angle: 0.28, path: line({ length: 64, bow: -6 }) };
  const strand = { ...stem, radius: (along) => 4.5 + 3 * along ** 3 };
  brush.tube({ ...strand, level, lift: thickness * 0.15 }, (pixel) => {
    pixel.color = ramp([0x40220f, 0x8a5c2c], pixel.along);
  });
}

export const pear = part({ depicts: ["pear"] }, (brush) => {
  paintPear(brush.at({ size: 0.75 }), { thickness: 80, gloss: 0.4 }, (pixel) => {
    const skin = ramp([0x9ab030, 0xc8c840, 0xe6d45c], 0.5 + clouds(pixel, 90) * 0.4);
    const blush = bell(distance(pixel.along + 0.35, pixel.across - 0.3), 0.55);
    pixel.color = mix(
      mix(skin, 0xdc6430, blush * 0.7),
      0x7c6420,
      ease(0.72, 0.9, noise(pixel, 4)) * 0.5,
    );
  });
});

/** A cored wedge that keeps the pear's profile, golden from the pan, with its neck to the right. */
export const pearWedge = part({ depicts: ["pear"], vary: 0.04 }, (brush) => {
  const level = brush.levelUnder({ radiusX: 140, radiusY: 50, rest: 1 });
  brush.blob({ ...PEAR_OUTLINE, y: -35, level, gloss: 0.8, translucency: 0.9 }, (pixel) => {
    const fromCore = distance((pixel.x + 55) * 0.7, pixel.y + 32) - 38;
    const inset = Math.min(pixel.inset, pixel.y + 16, fromCore);
    pixel.opacity = inset + 0.5;
    pixel.height = 2 + 6 * bevel(inset, 7) + noise(pixel, 40) * 0.8;
    pixel.color = ramp([0xf8d870, 0xfff0b0], 0.6 + noise(pixel, 70, 6) * 0.2);
    brown(pixel, 0.06 + 0.5 * ease(30, -8, inset + noise(pixel, 70, 40) * 9));
    pixel.color = mix(pixel.color, 0x8c8018, ease(7, 5, pixel.inset));
  });
});

const GARNET = [0x580a20, 0xa41434, 0xdc4050];

/** Peeled, stained red and standing upright, seen from the side. */
export const poachedPear = part({ depicts: ["pear"] }, (brush) => {
  paintFootShadow(brush, { y: 138, radius: 80 });
  paintPear(brush.at({ angle: -TURN / 4 }), { thickness: 16, gloss: 0.6 }, (pixel, bulge) => {
    const side = pixel.across / (0.15 + 0.85 * dome(pixel.along * 0.95));
    const paring = noiseAt(side * 5 + pixel.seed, pixel.along * 0.6);
    const tone =
      0.3 + bulge * 0.3 - side * 0.24 + pixel.along * 0.2 + paring * 0.08 + noise(pixel, 2) * 0.03;
    const flesh = ramp(GARNET, tone);
    const glint =
      ease(0.13, 0.04, Math.abs(side + 0.5 + noise(pixel, 14, 5) * 0.03)) *
      (bell(pixel.along + 0.2, 0.24) + bell(pixel.along - 0.68, 0.14));
    pixel.color = mix(flesh, WHITE, glint * 0.6);
  });
});
