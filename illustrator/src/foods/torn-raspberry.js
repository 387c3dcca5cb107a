import { mix } from "../paint/color.js";
import { dome } from "../paint/curves.js";
import { sunflower } from "../paint/paths.js";

export const depicts = ["raspberry"];
export const defaults = { vary: 0.15 };

export function draw(brush) {
  const { random } = brush;
  const piece = brush.at({ angle: random.angle() });
  const level = piece.levelUnder({ radius: 16 });
  sunflower(13, 16).forEach(({ x, y }, index) => {
    const drupelet = { x: x * 1.2, y: y * 0.7 + (x * x) / 30 + random.within(2), radius: 6.5 };
    piece.blob(
      { ...drupelet, level, lift: index * 0.5, gloss: 0.8, translucency: 0.9 },
      (pixel) => {
        pixel.height = 2 + 5 * dome(pixel.radial);
        pixel.color = mix(0xf03c5c, 0xc4143c, pixel.radial);
      },
    );
  });
}
