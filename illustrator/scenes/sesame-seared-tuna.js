export default {
  layout: { name: "platter", mirror: true, crop: { zoom: 1.06 } },
  surface: { name: "plaster", color: 0xe9d8c0 },
  vessel: { color: 0x262a30, rim: 0x8a7250 },
  pieces: [
    { food: "cucumber-ribbon", place: "ring", count: 14, spread: 1.36, turn: 90, jitter: 14, size: 1.1 },
    { food: "cucumber-ribbon", place: "ring", count: 12, spread: 1.1, turn: 65, jitter: 24, size: 1.15 },
    { food: "cucumber-ribbon", place: "row", count: 12, spread: 0.7 },
    { food: "tuna-slice", place: "row", count: 7, spread: 0.82, size: 1.27, turn: 14, jitter: 7 },
  ],
  garnish: [{ food: "sesame-seed", count: 40 }],
  props: [
    { prop: "chopsticks", color: 0x262a30, nudge: { x: -110, y: -20 } },
    { food: "lime-wedge", in: "upper", turn: 30, size: 1.2, nudge: { x: -20, y: 20 } },
  ],
};
