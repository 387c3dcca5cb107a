export default {
  layout: "plate",
  surface: "marble",
  vessel: { name: "bowl", color: 0xc8794c },
  base: [
    { food: "spinach-leaf", place: "ring", count: 17, spread: 1.38, jitter: 22 },
    { food: "spinach-leaf", count: 30, spread: 0.9, size: 1.15 },
  ],
  pieces: [
    { food: "radish-slice", place: "ring", count: 7, from: -55, spread: 1.2, jitter: 24, size: 1.1 },
    { food: "orange-segment", place: "ring", count: 7, spread: 1.1, turn: -60, jitter: 20, size: 1.1 },
    { food: "chicken-slice", place: "row", count: 6, zone: { width: 0.56, turn: 165 }, turn: 180, jitter: 7, size: 1.15 },
  ],
  garnish: [
    { food: "pumpkin-seed", count: 30 },
    { food: "chive", count: 40, spread: 0.8 },
    { food: "black-pepper", count: 90 },
  ],
  props: [
    { prop: "napkin", color: 0x8fa88a, pattern: "plain" },
    { prop: "fork" },
    { food: "orange-slice", in: "side", thickness: 30, size: 1.2 },
    { food: "radish-slice", in: "lower", count: 2, size: 1.1 },
  ],
};
