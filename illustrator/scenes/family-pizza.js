export default {
  layout: { name: "plate", crop: { x: 600, zoom: 1.04 } },
  surface: { name: "plaster", color: 0x386458 },
  vessel: { name: "board", wood: "walnut", turn: -24, size: 1.04 },
  pieces: [{ food: "pizza", size: 1.06, turn: 48, nudge: { x: -8 } }],
  garnish: [
    { food: "leaf", of: "fresh basil", place: "ring", count: 6, from: 0, spread: 0.9, size: 0.8, turn: 50, jitter: 30 },
    { food: "basil", size: 0.8, nudge: { x: -30 } },
    { food: "chopped-herb", of: "oregano", colors: [0x4c6224, 0x6a7c30], count: 130, size: 0.6, spread: 0.9 },
  ],
  props: [{ prop: "napkin", color: 0xc83428, pattern: "gingham" }],
};
