import { brownEdges } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, ease } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";
import { line, trace } from "../paint/paths.js";
import { part } from "../scene/part.js";
import { fennelFrond } from "./herbs.js";

export const garlicClove = part({ depicts: ["garlic"], vary: 0.12 }, (brush, { browning = 0 }) => {
  const radius = (along) => 2 + 17 * Math.abs(Math.sin((0.2 + 0.8 * along) * Math.PI)) ** 1.2;
  brush.tube(
    {
      path: line({ length: 58, bow: 9 }),
      radius,
      level: brush.levelUnder({ radius: 24 }),
      lift: 2,
      gloss: 0.55,
      translucency: 0.7,
    },
    (pixel) => {
      const streak = noiseAt(pixel.across * 4 + pixel.seed, pixel.along);
      pixel.height += streak * 0.4;
      pixel.color = mix(
        0xf8eed6,
        0xcfa48e,
        ease(0, 1, streak) * 0.5 + ease(0.7, 1, pixel.along) * 0.5,
      );
      brownEdges(pixel, browning);
    },
  );
});

const GINGER_SKIN = [0x9c6c38, 0xd4aa6c, 0xecd2a0];
const GINGER_KNOBS = [
  { x: -42, y: -50, angle: -2.7, length: 34, girth: 16 },
  { x: -18, angle: -2, length: 72, girth: 22 },
  { x: 42, angle: -1.6, length: 54, girth: 21 },
  { x: 5, angle: 2.2, length: 58, girth: 21 },
  { x: 80, angle: Math.PI, length: 160, girth: 30 },
];

/** A knobbly root with one end cut. */
export const ginger = part({ depicts: ["fresh ginger"] }, (brush) => {
  const level = brush.levelUnder({ radiusX: 100, radiusY: 60, rest: 0.9 });
  for (const { length, girth, ...frame } of GINGER_KNOBS) {
    const radius = (along) => girth * (0.95 + 0.1 * Math.cos(((1 - along) * length) / 9));
    const knob = { x: length / 2, path: line({ length, bow: 5 }), radius, level };
    brush.at(frame).tube({ ...knob, gloss: 0.25, translucency: 0.5 }, (pixel) => {
      const scar = ease(
        0.85,
        1,
        Math.sin((pixel.x + pixel.height * 0.4) / 3 + noise(pixel, 30) * 1.6),
      );
      pixel.height += 2 - scar * 0.6;
      pixel.color = ramp(GINGER_SKIN, 0.6 + clouds(pixel, 30) * 0.25 - scar * 0.35);
    });
  }
  const shape = { x: 96, radiusX: 18, radiusY: 29, level, lift: 28, gloss: 0.5, translucency: 0.8 };
  brush.blob(shape, (pixel) => {
    pixel.height = 3 * bevel(pixel.inset, 3);
    const flesh = ramp([0xfae47c, 0xeccc50, 0xfdefa4], pixel.radial + noise(pixel, 2) * 0.2);
    pixel.color = mix(flesh, GINGER_SKIN[0], ease(3, 1, pixel.inset));
  });
});

const STALK_LENGTH = 400;
const BULB_TO_TIP = [0xf4ead0, 0xe6e2a4, 0xb8cc70, 0x7ca844];

/** A stalk, trimmed square at both ends. */
export const lemongrass = part({ depicts: ["lemongrass"] }, (brush) => {
  const path = line({ length: STALK_LENGTH, bow: brush.random.within(9) });
  const radius = (along) => 11 + 9 * bell(along - 0.1, 0.25);
  brush.tube({ path, radius, stiffness: 80, gloss: 0.4, translucency: 0.5 }, (pixel) => {
    const rib = noise(pixel, 200, 3);
    pixel.opacity = Math.min(pixel.x, STALK_LENGTH - pixel.x);
    pixel.height += rib * 0.4;
    pixel.color = ramp(BULB_TO_TIP, pixel.along + rib * 0.12);
  });
});

const ROOT_TO_STALK = [0xf0ead0, 0xfbfbea, 0xe6f0bc, 0xa8cc64, 0x7cb044];
// Each sheath swells from the root, bows to one side and narrows into a stalk. The last is outermost.
const SHEATHS = [
  { bow: 0, lean: 0 },
  { bow: -40, lean: -62 },
  { bow: 40, lean: 60 },
  { bow: -16, lean: -24 },
  { bow: 14, lean: 30 },
];

export const fennelBulb = part({ depicts: ["fennel"] }, (brush) => {
  const level = brush.levelUnder({ radius: 80 });
  const radius = (along) => 11 + 42 * bell(along - 0.16, 0.26);
  for (const [layer, { bow, lean }] of SHEATHS.entries()) {
    fennelFrond.draw(brush.at({ x: 195, y: lean, angle: lean / 110 }).at({ x: 56 }));
    const path = trace(120, (share) => ({
      x: share * 240 - 45,
      y: bow * bell(share - 0.2, 0.24) + lean * share ** 1.5,
    }));
    const strand = { path, radius, level, lift: 4 + layer * 3, gloss: 0.5, translucency: 0.7 };
    brush.tube(strand, (pixel) => {
      const rib = Math.sin(pixel.across * 15);
      pixel.height = pixel.height * 0.6 + rib * 0.35;
      const tone = 0.2 + pixel.along * 0.85 + rib * 0.04 + pixel.radial ** 4 * 0.14;
      pixel.color = ramp(ROOT_TO_STALK, tone);
    });
  }
});
