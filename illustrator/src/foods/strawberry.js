import { paintLeaf } from "../forms/leaves.js";
import { mix } from "../paint/color.js";
import { distance, dome, ease, fraction } from "../paint/curves.js";

export const depicts = ["strawberry"];

const onSphere = (share) => Math.asin(Math.max(-1, Math.min(1, share)));

export function draw(brush) {
  for (let sepal = -2; sepal <= 2; sepal++) {
    paintLeaf(brush.at({ x: -38, angle: Math.PI + sepal * 0.55 }).at({ x: 18, size: 0.42 }), {
      breadth: 0.35,
    });
  }
  const outline = {
    radiusX: 50,
    radiusY: 42,
    squareness: 2.3,
    taper: (along) => 0.92 - 0.3 * along,
  };
  brush.blob({ ...outline, gloss: 0.9, translucency: 0.6 }, (pixel) => {
    const row = onSphere(pixel.along * 0.95) * 4.4;
    const column = onSphere(pixel.across * 0.9) * 3 + Math.floor(row) * 0.5;
    const fromSeed = distance((fraction(row) - 0.5) * 0.8, (fraction(column) - 0.5) * 1.3);
    pixel.height = 6 + 32 * dome(pixel.radial) - 1.3 * ease(0.45, 0, fromSeed);
    pixel.color = mix(
      mix(0xdc1622, 0xf4683c, ease(-0.55, -1.1, pixel.along)),
      0xf7d36a,
      ease(0.17, 0.09, fromSeed),
    );
  });
}
