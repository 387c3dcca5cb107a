const kraut = { food: "sauerkraut-strand", length: 190 };
const caraway = { food: "seed", of: "caraway seeds", color: 0x946430, length: 19, width: 5 };

export default {
  layout: "upright",
  surface: { name: "wall", color: 0x34506c, wood: "oak", horizon: 560 },
  vessel: { nudge: { y: 20 } },
  base: [{ food: "liquid", of: "green cabbage", color: 0xd4bc64 }],
  pieces: [
    { ...kraut, count: 560, spread: 1.25 },
    { ...caraway, count: 40, spread: 1.1 },
  ],
  garnish: [
    { ...kraut, zone: "mouth", count: 70, spread: 0.75, length: 130, nudge: { y: -18 } },
    { ...kraut, zone: "mouth", count: 50, spread: 0.42, length: 130, nudge: { y: -62 } },
    { ...caraway, zone: "mouth", count: 10, spread: 0.8, nudge: { y: -26 } },
  ],
  props: [
    { food: "cabbage-half", in: "right", nudge: { x: -30, y: -70 }, size: 1.2, turn: 14 },
    { vessel: "shallow-bowl", in: "left", size: 0.75, nudge: { x: 15, y: -50 } },
    { ...caraway, in: "left", count: 380 },
  ],
};
