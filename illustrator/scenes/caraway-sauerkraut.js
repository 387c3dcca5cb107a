const caraway = { food: "seed", of: "caraway seeds", color: 0x946430, length: 19, width: 5 };

export default {
  layout: "upright",
  surface: { name: "wall", color: 0x34506c, wood: "oak", horizon: 560 },
  vessel: { nudge: { y: 20 } },
  base: [{ food: "liquid", of: "green cabbage", color: 0xd0cc84 }],
  pieces: [
    { food: "sauerkraut-strand", count: 640, zone: { y: -0.02, width: 1.25, height: 1.3 } },
    { ...caraway, count: 40, spread: 1.1 },
  ],
  props: [
    { food: "cabbage-half", in: "right", nudge: { x: -30, y: -70 }, size: 1.2, turn: 14 },
    { vessel: "shallow-bowl", in: "left", size: 0.75, nudge: { x: 15, y: -50 } },
    { ...caraway, in: "left", count: 380 },
  ],
};
