import { brown } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, distance, dome, ease, fraction } from "../paint/curves.js";
import { cells, clouds, noise, noiseAt } from "../paint/noise.js";
import { polar, trace } from "../paint/paths.js";
import { part } from "../scene/part.js";

const SHELL = [0x12141c, 0x222838, 0x44526e];
const PEARL = [0xe6e6e4, 0xb4c0d0, 0x5a6c92];
const MUSSEL_MEAT = [0xe06c1c, 0xf89a3c, 0xfdc880];
const VALVE = { x: 84, radiusX: 88, radiusY: 41, taper: (along) => 0.92 + 0.36 * along };

/** A steamed mussel, gaping at its hinge. */
export const mussel = part({ depicts: ["mussel"], vary: 0.08 }, (brush) => {
  const level = brush.levelUnder({ radiusX: 80, radiusY: 50, rest: 0.7 });
  const hinge = brush.at({ x: -84 });
  const gape = brush.random.pick([-1, 1]) * brush.random.between(0.2, 0.28);

  hinge.at({ angle: -gape }).blob({ ...VALVE, level, gloss: 0.85 }, (pixel) => {
    const growth = noiseAt(distance(pixel.x + 88, pixel.y * 1.5) / 9, pixel.seed);
    pixel.height = 4 + 20 * dome(pixel.radial) + growth * 0.4;
    const shell = ramp(SHELL, 0.4 + growth * 0.3 + clouds(pixel, 50) * 0.3);
    pixel.color = mix(shell, 0x7a5430, ease(4, 0, pixel.inset) * 0.7);
  });

  const open = hinge.at({ angle: gape });
  open.blob({ ...VALVE, level, replace: true, gloss: 0.8, translucency: 0.2 }, (pixel) => {
    pixel.height = 14 + 12 * pixel.radial ** 3;
    const pearl = ramp(PEARL, pixel.radial ** 3 + noise(pixel, 30) * 0.2);
    pixel.color = mix(pearl, SHELL[0], ease(0.78, 0.88, pixel.radial));
  });
  const meat = { ...VALVE, x: 106, radiusX: 48, radiusY: 29, wobble: 0.13 };
  open.blob({ ...meat, level, gloss: 0.8, translucency: 0.7 }, (pixel) => {
    const frill =
      ease(0.8, 0.95, pixel.radial + noise(pixel, 9) * 0.06) * ease(0, 0.5, pixel.across);
    pixel.height = 18 + 14 * dome(pixel.radial) + noise(pixel, 30) * 2;
    const flesh = ramp(MUSSEL_MEAT, 0.8 - pixel.radial * 0.5 + noise(pixel, 26) * 0.2);
    pixel.color = mix(flesh, 0x6a3012, frill * 0.85);
  });
});

const SCALLOP_SEAR = [0xfdf2de, 0xf8dca0, 0xe8a43c, 0xbc661a, 0x7c380e];

/** An ivory drum with a golden crust that has split toward its rim. */
export const searedScallop = part({ depicts: ["scallop"], vary: 0.05 }, (brush) => {
  const outline = { radiusX: 72, radiusY: 67, wobble: 0.04, wobbleRate: 1.3 };
  brush.blob({ ...outline, rest: 0.85, gloss: 0.65, translucency: 0.6 }, (pixel) => {
    const { radial } = pixel;
    const patch = clouds(pixel, 34);
    const border = cells(pixel, 42, 42, noise(pixel, 24) * 0.12).fromBorder;
    const split = ease(0.1, 0, border) * ease(0.2, 0.75, radial + patch * 0.4);
    const face = ease(0.92, 0.76, radial + patch * 0.06);
    const crust = 0.6 + ease(0.25, 0.72, radial) * 0.22 + patch * 0.2 + noise(pixel, 5) * 0.07;
    pixel.height = 42 * bevel(pixel.inset, 17) - split * 2.5 + patch + noise(pixel, 7) * 0.35;
    pixel.color = ramp(SCALLOP_SEAR, 0.06 + face * (crust - split * 0.42));
  });
});

const CORAL = [0xfff1e0, 0xfdcba6, 0xf98e56, 0xe9552a, 0xbf3016];
const SEGMENTS = 7;
const CURL = trace(60, (share) => polar(-2.5 + share * 4.1, 44 + 12 * share));

function paintTail(brush, level) {
  for (const angle of [-0.36, 0.36, 0]) {
    const fin = { x: 22, radiusX: 27, radiusY: 9, taper: (along) => 1 + 0.35 * along };
    brush.at({ angle }).blob({ ...fin, level, gloss: 0.9, translucency: 0.7 }, (pixel) => {
      pixel.height = 9 + 5 * dome(pixel.radial);
      pixel.color = ramp(CORAL, 0.72 + pixel.along * 0.2 + noise(pixel, 40, 2.5) * 0.12);
    });
  }
}

/** A cooked, peeled shrimp curled into a C, about 150 wide. */
export const shrimp = part({ depicts: ["shrimp"], vary: 0.06 }, (brush, { browning = 0 }) => {
  const level = brush.levelUnder({ radius: 66, rest: 0.75 });
  paintTail(brush.at({ ...CURL.at(-1), angle: 3.35 }), level);
  const radius = (along) => 11 + 19 * ease(1.1, 0.2, along) - 7 * ease(0.16, 0, along);
  brush.tube({ path: CURL, radius, level, gloss: 0.8, translucency: 0.75 }, (pixel) => {
    const segment = fraction(pixel.along * SEGMENTS - dome(pixel.across) * 0.22);
    const joint = bell(segment - 0.5, 0.1);
    const band = bell(segment - 0.62, 0.24);
    const back = ease(0.9, -0.7, pixel.across);
    pixel.height = 7 + pixel.height * 0.8 - joint * 2 - bell(pixel.across + 0.68, 0.08) * 1.5;
    const tone = 0.06 + back * 0.36 + band * (0.16 + back * 0.2) + noise(pixel, 5) * 0.05;
    pixel.color = ramp(CORAL, tone);
    brown(pixel, browning * ease(0, 0.8, clouds(pixel, 30)));
  });
});
