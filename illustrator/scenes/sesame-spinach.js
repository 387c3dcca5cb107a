const TOASTED = 0xecc884;

export default {
  layout: { name: "two-bowls", crop: { x: 530, y: 500, zoom: 1.14 } },
  surface: { name: "planks", wood: "oak" },
  vessel: { color: 0xf4f1ea, rim: 0x3a5a8c },
  pieces: [
    { food: "blanched-spinach", only: 0, place: "heap", count: 90, spread: 0.97, size: 1.3 },
    { food: "blanched-spinach", only: 1, place: "heap", count: 46, spread: 0.84, size: 1.15 },
  ],
  garnish: [
    { food: "scallion-ring", count: 9, spread: 0.65, size: 1.15 },
    { food: "sesame-seed", color: TOASTED, count: 80, spread: 0.8, size: 1.2 },
    { food: "sesame-seed", color: TOASTED, count: 60, spread: 0.24, size: 1.2 },
  ],
  props: [
    { prop: "napkin", color: 0x2f4670, pattern: "dots" },
    { prop: "chopsticks", nudge: { x: -70, y: 10 } },
    { vessel: "pinch-bowl", color: 0x8e3a24, nudge: { x: -130, y: 25 } },
    { food: "sesame-seed", color: TOASTED, in: "side", place: "heap", count: 220, size: 1.2 },
  ],
};
