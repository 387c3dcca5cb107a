import { ramp } from "../paint/color.js";
import { bell } from "../paint/curves.js";
import { trace } from "../paint/paths.js";
import { draw as drawFrond } from "./fennel-frond.js";

export const depicts = ["fennel"];

const ROOT_TO_STALK = [0xf0ead0, 0xfbfbea, 0xe6f0bc, 0xa8cc64, 0x7cb044];
// Each sheath swells from the root, bows to one side and narrows into a stalk. The last is outermost.
const SHEATHS = [
  { bow: 0, lean: 0 },
  { bow: -40, lean: -62 },
  { bow: 40, lean: 60 },
  { bow: -16, lean: -24 },
  { bow: 14, lean: 30 },
];

export function draw(brush) {
  const level = brush.levelUnder({ radius: 80 });
  const radius = (along) => 11 + 42 * bell(along - 0.16, 0.26);
  for (const [layer, { bow, lean }] of SHEATHS.entries()) {
    drawFrond(brush.at({ x: 195, y: lean, angle: lean / 110 }).at({ x: 56 }));
    const path = trace(120, (share) => ({
      x: share * 240 - 45,
      y: bow * bell(share - 0.2, 0.24) + lean * share ** 1.5,
    }));
    brush.tube(
      { path, radius, level, lift: 4 + layer * 3, gloss: 0.5, translucency: 0.7 },
      (pixel) => {
        const rib = Math.sin(pixel.across * 15);
        pixel.height = pixel.height * 0.6 + rib * 0.35;
        pixel.color = ramp(
          ROOT_TO_STALK,
          0.2 + pixel.along * 0.85 + rib * 0.04 + pixel.radial ** 4 * 0.14,
        );
      },
    );
  }
}
