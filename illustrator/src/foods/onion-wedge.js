import { mix } from "../paint/color.js";
import { ease } from "../paint/curves.js";
import { line } from "../paint/paths.js";

export const depicts = ["onion", "shallot"];

/** A roasted wedge. `color` is the outside of each layer: red unless given. */
export function draw(brush, { color = 0x86244f }) {
  const level = brush.levelUnder({ radiusX: 50, radiusY: 26 }) + 6;
  for (let layer = 0; layer < 5; layer++) {
    const path = line({ length: 112 - layer * 11, bow: 44 - layer * 10, steps: 20 });
    brush.tube(
      {
        y: -18,
        path,
        radius: (along) => 2 + 5.5 * Math.sin(along * Math.PI),
        level,
        gloss: 0.8,
        translucency: 0.6,
      },
      (pixel) => {
        const flesh = mix(0xf2d8c6, color, ease(-0.7, 0.5, pixel.across) * (1 - layer * 0.12));
        pixel.color = mix(flesh, 0x40140f, ease(0.3, 0.58, Math.abs(pixel.along - 0.5)));
      },
    );
  }
}
