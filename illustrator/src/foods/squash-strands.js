import { ramp } from "../paint/color.js";
import { bearingOf, TURN } from "../paint/curves.js";
import { line, sunflower } from "../paint/paths.js";

export const depicts = ["spaghetti squash"];

const GOLDS = [0xf0ac20, 0xf9cc3c, 0xfde274];
const STRANDS_IN_FORKFUL = 7;

function paintForkful(brush) {
  const { random } = brush;
  const bow = random.between(10, 30);
  for (let strand = 0; strand < STRANDS_IN_FORKFUL; strand++) {
    const color = ramp(GOLDS, random.between(0.15, 1));
    const path = line({ length: random.between(70, 150), bow: bow + random.within(10), steps: 12 });
    const lie = { x: random.within(24), y: strand * 7 - 38, angle: random.within(0.24) };
    brush.tube(
      { ...lie, path, radius: 3.7, stiffness: 3, lift: -2, gloss: 0.65, translucency: 1 },
      (pixel) => {
        pixel.color = color;
      },
    );
  }
}

/** A loose nest that fills its area. */
export function draw(brush, { area }) {
  for (const spot of sunflower(210, area.outline.radiusY * 0.88)) {
    paintForkful(
      brush.at({ ...spot, angle: bearingOf(spot.x, spot.y) - TURN / 4 + brush.random.within(1) }),
    );
  }
}
