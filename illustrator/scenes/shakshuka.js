export default {
  layout: "skillet",
  surface: { name: "planks", wood: "ash" },
  base: [{ food: "sauce", of: "crushed tomatoes" }],
  pieces: [{ food: "sunny-egg", place: "ring", count: 5, size: 1.2, spread: 0.94, jitter: 12 }],
  garnish: [
    { food: "cilantro", place: "ring", count: 5, from: -44, spread: 1.25, jitter: 30, size: 1.4 },
    { food: "cilantro", place: "ring", count: 2, spread: 0.04, size: 1.6 },
    { food: "chopped-herb", of: "cilantro", count: 80 },
    { food: "pepper-flake", count: 110 },
  ],
  props: [
    { prop: "napkin", color: 0x3f6488, pattern: "gingham" },
    { vessel: "pinch-bowl" },
    { food: "cilantro", in: "side", place: "heap", count: 22, spread: 0.8 },
    { food: "garlic-clove", in: "lower", count: 3, size: 1.3 },
    { food: "cilantro", in: "upper", size: 1.8, turn: 200 },
  ],
};
