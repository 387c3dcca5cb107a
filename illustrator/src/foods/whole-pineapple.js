import { paintFootShadow, rounded } from "../forms/standing.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, ease, fraction, TURN } from "../paint/curves.js";
import { line } from "../paint/paths.js";

export const depicts = ["pineapple"];

const TIERS = [
  { length: 230, leans: [-0.16, 0.18, 0] },
  { length: 175, leans: [-0.5, 0.5, -0.2, 0.16] },
  { length: 115, leans: [-0.95, 0.95, -0.5, 0.45, 0] },
];

function paintCrown(brush, level) {
  const radius = (along) => 1 + 17 * (1 - along ** 2);
  TIERS.forEach(({ length, leans }, tier) => {
    for (const lean of leans) {
      const leaf = {
        x: length / 2,
        path: line({ length, bow: -lean * 24 }),
        radius,
        level,
        lift: tier * 3,
      };
      brush.at({ angle: lean - TURN / 4 }).tube(leaf, (pixel) => {
        pixel.height = 2 + 2 * pixel.radial - Math.abs(lean);
        pixel.color = ramp(
          [0x1c4c24, 0x3c8438, 0x8cbc5c],
          0.2 + pixel.along * 0.6 - pixel.across * 0.2,
        );
      });
    }
  });
}

/** Standing upright, seen from the side. */
export function draw(brush) {
  const level = brush.levelAt() + 2;
  paintFootShadow(brush, { y: 140, radius: 105 });
  paintCrown(brush.at({ y: -130 }), level);
  brush.blob(
    { radiusX: 112, radiusY: 150, squareness: 2.6, level, lift: 6, translucency: 0.6 },
    (pixel) => {
      const around = Math.asin(pixel.along * 0.93) * 2.1;
      const [rising, falling] = [around, -around].map((turn) =>
        Math.abs(fraction(pixel.y / 50 + turn) - 0.5),
      );
      const fromEye = 2 * Math.max(rising, falling);
      pixel.height = 6 * bevel(pixel.inset, 20) + 4 * (1 - fromEye ** 2);
      const scale = ramp([0x70400c, 0xf8c440, 0xf0ac24, 0xd08c18, 0x64581c], fromEye);
      pixel.color = rounded(mix(scale, 0x6c8c28, ease(0, -1.2, pixel.across) * 0.45), pixel.along);
    },
  );
}
