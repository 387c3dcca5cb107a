import { METALS, shadeWood, WOODS } from "../forms/materials.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, distance, ease, TURN } from "../paint/curves.js";

export const defaults = { in: "cutlery" };

export function draw(brush, { wood = "walnut" }) {
  const level = brush.levelUnder({ radiusX: 30, radiusY: 250, rest: 1 }) + 3;
  const lengthwise = brush.at({ angle: TURN / 4 });
  // The blade is one quarter of this ellipse.
  lengthwise.blob(
    { x: 40, y: -18, radiusX: 270, radiusY: 54, squareness: 2.6, level, gloss: 0.8 },
    (pixel) => {
      pixel.opacity = Math.min(pixel.y, -pixel.x);
      pixel.height = 1 + 3 * ease(0, 12, pixel.inset);
      pixel.color = ramp(
        METALS.steel,
        0.6 + 0.15 * Math.sin(pixel.along * 6 + pixel.across) + ease(10, 7, pixel.inset) * 0.25,
      );
    },
  );
  lengthwise.blob({ x: 132, radiusX: 100, radiusY: 20, corner: 14, level, gloss: 0.4 }, (pixel) => {
    pixel.height = 4 + 10 * bevel(pixel.inset, 12);
    shadeWood(pixel, WOODS[wood]);
    const fromRivet = distance(Math.abs(pixel.x) - 48, pixel.y);
    pixel.color = mix(pixel.color, 0xe6cc8a, ease(5.5, 4.5, fromRivet));
  });
}
