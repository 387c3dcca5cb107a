const kvass = { food: "liquid", of: "beets", colors: [0x38041c, 0x740c38, 0xb82458] };
const fizz = { food: "ring", of: "water", color: 0xdc6c94, radius: 4, thickness: 1.6, count: 40, evenness: 1 };

export default {
  layout: "upright",
  surface: { name: "wall", color: 0xe8c878, horizon: 540 },
  vessel: { name: "bottle", nudge: { x: -70, y: 5 } },
  base: [kvass, { vessel: "glass", in: "side", short: true, fill: 0.86, nudge: { x: -160, y: 20 } }, { ...kvass, in: "side" }],
  pieces: [fizz, { ...fizz, in: "side" }],
  props: [
    { food: "whole-beet", in: "left", turn: -98, size: 1.35, nudge: { x: 50, y: -30 } },
    { food: "ginger", in: "right", size: 0.9, turn: 150, nudge: { x: 65, y: 60 } },
  ],
};
