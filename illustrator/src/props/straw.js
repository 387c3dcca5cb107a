import { mix } from "../paint/color.js";
import { ease } from "../paint/curves.js";
import { line } from "../paint/paths.js";

export const defaults = { zone: "mouth", at: { x: 0.32 } };

export function draw(brush) {
  brush
    .at({ angle: -1.2 })
    .tube(
      { x: 100, path: line({ length: 200 }), radius: 12, level: brush.levelAt() + 5, gloss: 0.4 },
      (pixel) => {
        pixel.height *= 0.6;
        pixel.color = mix(
          0xfffaf0,
          0x7cb83a,
          ease(-0.1, 0.1, Math.sin((pixel.x + pixel.y * 1.2) / 8)),
        );
      },
    );
}
