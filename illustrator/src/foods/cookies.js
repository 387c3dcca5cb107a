import { paintShard, shadeCrust, studs } from "../forms/baking.js";
import { paintRound } from "../forms/slab.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, distance, dome, ease } from "../paint/curves.js";
import { cells, clouds, noise, noiseAt } from "../paint/noise.js";
import { sunflower } from "../paint/paths.js";
import { part } from "../scene/part.js";

const NIB = [0x22100a, 0x3e1e12, 0x64361e];
const PECAN = [0x54220c, 0x8a4018, 0xa85c26, 0xe0b070];
const GINGER = [0xe8ac60, 0xc87c34, 0xa45820, 0x5c2a10];

/** A cookie that spread in the oven. `shade` also gets a tone, darker toward the rim. */
function paintDropCookie(brush, shade) {
  const outline = { radius: 150, wobble: 0.035, wobbleRate: 1.2, ragged: 0.006 };
  brush.blob({ ...outline, rest: 1, gloss: 0.25, translucency: 0.5 }, (pixel) => {
    const { radial } = pixel;
    const wrinkle = Math.sin(radial * 20 + noise(pixel, 90) * 3) * ease(0.3, 0.7, radial);
    pixel.height = 5 + 16 * bevel(pixel.inset, 20) + 7 * dome(radial) + wrinkle * 1.4;
    shade(pixel, 0.47 + ease(0.6, 1, radial) * 0.24 + wrinkle * 0.03);
  });
}

export const cacaoNibCookie = part({ depicts: ["cacao nibs"], vary: 0.04 }, (brush) => {
  paintDropCookie(brush, (pixel, tone) => shadeCrust(pixel, { tone, cracks: 0.9 }));
  for (const nib of studs(brush, { count: 26, radius: 122 }))
    paintShard(nib, { radius: brush.random.between(5, 11), colors: NIB });
});

export const gingersnap = part({ depicts: ["ginger"], vary: 0.04 }, (brush) =>
  paintDropCookie(brush, (pixel, tone) => {
    const { fromBorder } = cells(pixel, 62, 50, clouds(pixel, 50) * 0.16);
    const crack = ease(0.15, 0.04, fromBorder + pixel.radial ** 4 * 0.12);
    pixel.height -= crack * 4;
    shadeCrust(pixel, { tone: tone - 0.1 + crack * 0.45, colors: GINGER });
    pixel.color = mix(pixel.color, 0xf8dca8, ease(0.65, 0.9, noise(pixel, 4)) * 0.6);
  }),
);

function shadeSand(pixel, crust) {
  shadeCrust(pixel, crust);
  pixel.color = mix(pixel.color, PECAN[1], ease(0.55, 0.85, noise(pixel, 7)) * 0.55);
}

/** A thick, sandy round, freckled with ground pecans and studded with chopped ones. */
export const pecanSandie = part({ depicts: ["pecan"] }, (brush) => {
  const top = (pixel) => {
    pixel.height += 10 * bevel(pixel.inset, 16);
    shadeSand(pixel, { tone: 0.3 + ease(40, 0, pixel.inset) * 0.15, cracks: 0.6 });
  };
  const side = (pixel, share) => shadeSand(pixel, { tone: 0.45 + share * 0.25 });
  paintRound(brush, { radius: 118, tilt: 0.9, roughScale: 110, depth: 30, rest: 1 }, { top, side });
  for (const piece of studs(brush, { count: 10, radiusX: 92, radiusY: 80 }))
    paintShard(piece, { radius: brush.random.between(9, 16), colors: PECAN });
});

const MOUND = 105;
const TOASTING = [0xfffcf0, 0xfceac0, 0xeeb860, 0xcc7e2c, 0x8e4818];

const taper = (along) => 1 - 0.22 * along;

const toastAt = (along, radial) =>
  0.38 + 0.36 * ease(0, 0.9, along) + 0.45 * ease(0.72, 1, radial) * ease(0, -0.5, along);

/** A shaggy mound from the front, deep gold on its peak and around its base. */
export const macaroon = part({ depicts: ["shredded coconut"], vary: 0.05 }, (brush) => {
  const { random } = brush;
  const seed = random.between(0, 99);
  const upward = brush.at({ angle: -Math.PI / 2 + random.within(0.12) });
  upward.blob({ radius: MOUND, taper, wobble: 0.05, rest: 0.9, translucency: 0.8 }, (pixel) => {
    pixel.height = 16 + 52 * dome(pixel.radial) + 12 * pixel.along;
    pixel.color = ramp(TOASTING, toastAt(pixel.along, pixel.radial));
  });
  for (const { x, y } of sunflower(640, 0.94)) {
    const tuft = noiseAt(x * 2.6 + seed, y * 2.6) + random.within(0.5);
    const shred = {
      radiusX: random.between(10, 21),
      radiusY: 2.4,
      corner: 1,
      angle: random.angle(),
    };
    const spot = { x: x * MOUND, y: y * MOUND * taper(x) };
    upward.blob({ ...shred, ...spot, coat: true, gloss: 0.35, translucency: 0.8 }, (pixel) => {
      pixel.height = (1.8 + tuft) * dome(pixel.radial);
      pixel.color = ramp(TOASTING, toastAt(x, distance(x, y)) + tuft * 0.32 + pixel.along * 0.1);
    });
  }
});

const FUDGE = [0x30160c, 0x582c18, 0x7c4628];

/** A ball squashed by a thumb, split a little at its edge and flecked with ground seeds. */
export const cocoaBite = part({ depicts: ["cocoa powder"], vary: 0.05 }, (brush) => {
  const outline = { radius: 100, wobble: 0.025, wobbleRate: 1.1, ragged: 0.006 };
  brush.blob({ ...outline, rest: 0.9, gloss: 0.45, translucency: 0.35 }, (pixel) => {
    const grain = clouds(pixel, 15);
    const press = bell(pixel.radial, 0.45);
    const split =
      ease(0.55, 0.9, noiseAt(pixel.bearing * 5 + grain * 0.2, pixel.seed)) *
      ease(0.66, 0.95, pixel.radial);
    pixel.height = 5 + 36 * bevel(pixel.inset, 42) - press * 13 + grain * 0.5 - split * 4;
    pixel.color = mix(
      ramp(FUDGE, 0.6 + grain * 0.2 - split * 0.4 - press * 0.1),
      0xc89860,
      ease(0.66, 0.88, noise(pixel, 6)) * 0.7,
    );
  });
});
