import { shadeCrust } from "../forms/baking.js";
import { sliceOutline } from "../forms/slab.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, distance, dome, ease, fraction } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";
import { part } from "../scene/part.js";

const PANCAKES = 4;
const GRIDDLED = [0xffe8b8, 0xf6c474, 0xdc923e, 0xb06226];

/** A stack that leans toward the top of the picture, so that each edge shows. */
export const pancakeStack = part({}, (brush) => {
  const { random } = brush;
  const level = brush.levelAt();
  for (let fromTop = PANCAKES - 1; fromTop >= 0; fromTop--) {
    const frame = {
      x: fromTop * 9 + random.within(10),
      y: fromTop * 31,
      angle: random.within(0.1),
    };
    const outline = { radiusX: 272 + fromTop * 3, radiusY: 245, wobble: 0.022, ragged: 0.004 };
    brush.blob(
      {
        ...frame,
        ...outline,
        level,
        lift: 23 * (PANCAKES - 1 - fromTop),
        gloss: 0.2,
        translucency: 0.45,
      },
      (pixel) => {
        const { radial } = pixel;
        const cell = radial > 0.7 && cells(pixel, 13);
        const bubble =
          cell && cell.shade > 0.62 ? ease(0.3, 0.1, cell.fromCenter) * ease(0.7, 0.9, radial) : 0;
        const mottle = clouds(pixel, 17);
        pixel.height =
          20 * bevel(pixel.inset, 22) +
          5 * dome(radial) +
          noise(pixel, 60) * 1.2 -
          bubble * 1.2 +
          mottle * 0.3 * ease(0.5, 0.8, radial);
        const browning =
          0.52 + clouds(pixel, 90) * 0.18 + mottle * 0.15 + bell(radial - 0.76, 0.06) * 0.14;
        const tone = 0.1 + ease(1, 0.82, radial + mottle * 0.05) * browning + bubble * 0.2;
        pixel.color = ramp(GRIDDLED, tone);
      },
    );
  }
});

const POCKET_PITCH = 78;
const SYRUP = [0xdc8618, 0xa84e0c, 0x702c06];

const offPocket = (position) => (fraction(position / POCKET_PITCH) - 0.5) * POCKET_PITCH;

function shadeSyrup(pixel, { syrup, pocket, fromPocket }) {
  const [x, y] = [offPocket(pixel.x), offPocket(pixel.y)];
  const fromCenter = distance(pixel.x, pixel.y) + noise(pixel, 120) * 45;
  const soaked = ease(syrup - 22, syrup - 30, fromCenter);
  pixel.color = mix(pixel.color, SYRUP[0], soaked * 0.6);
  pixel.gloss += soaked * 0.7;
  if (pocket < 0.25 || distance(pixel.x - x, pixel.y - y + 25) > syrup) return;
  pixel.height = 19 + 5 * (fromPocket / 28) ** 3;
  pixel.color = ramp(SYRUP, pocket * 0.65 - (x + y) / 130);
  pixel.gloss = 1;
}

/** A round waffle, with syrup standing in the pockets within `syrup` units of its center. */
export const waffle = part({}, (brush, { syrup = 0 }) => {
  const outline = { radius: 262, wobble: 0.014, wobbleRate: 2, ragged: 0.005 };
  brush.blob({ ...outline, rest: 1, gloss: 0.25, translucency: 0.6 }, (pixel) => {
    const fromPocket = (offPocket(pixel.x) ** 8 + offPocket(pixel.y) ** 8) ** (1 / 8);
    const pocket = ease(33, 19, fromPocket) * ease(16, 30, pixel.inset);
    pixel.height = 14 + 14 * bevel(pixel.inset, 14) - pocket * 17;
    const ridge = (1 - pocket) * ease(0, 14, pixel.inset);
    shadeCrust(pixel, { tone: 0.27 + pocket * 0.34 + ridge * (0.14 + clouds(pixel, 150) * 0.24) });
    if (syrup > 0) shadeSyrup(pixel, { syrup, pocket, fromPocket });
  });
});

/** A thin, lacy round folded in quarters, with its point to the left. */
export const crepe = part({ vary: 0.02 }, (brush) => {
  const level = brush.levelUnder({ radius: 150, rest: 1 });
  for (let fold = 0; fold < 3; fold++) {
    const quarter = sliceOutline({ radius: 400, span: 1.42 - fold * 0.05 });
    const round = { x: -170, radius: 322 - fold * 17, wobble: 0.022, wobbleRate: 4, ragged: 0.004 };
    brush.blob({ ...round, level, lift: 7 + fold * 6, gloss: 0.3, translucency: 0.7 }, (pixel) => {
      const fromFold = quarter(pixel.x, pixel.y) + 12;
      pixel.opacity = fromFold;
      if (fromFold <= 0) return;
      const lace = ease(0.45, 0, Math.abs(clouds(pixel, 30))) * ease(-0.7, 0.6, clouds(pixel, 120));
      pixel.height = 1 + 7 * bevel(fromFold, 16) + noise(pixel, 130, 70) * 2 * pixel.radial;
      pixel.color = ramp(GRIDDLED, 0.1 + lace * 0.72 + ease(9, 0, pixel.inset) * 0.5);
    });
  }
});
