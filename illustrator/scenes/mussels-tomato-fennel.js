export default {
  layout: { name: "bowl", crop: { x: 620, zoom: 1.17 } },
  surface: { name: "planks", color: 0x9dbccc },
  vessel: { rim: 0x24406e },
  base: [{ food: "sauce", of: "crushed tomatoes", colors: [0xb0300e, 0xdc4c18, 0xf07428], lumps: 40 }],
  pieces: [
    { food: "melted-slice", of: "fennel", colors: [0xe07830, 0xf4c880, 0xf4ecc0], radius: 80, size: 0.8, count: 26 },
    { food: "mussel", place: "ring", count: 10, size: 1.08, spread: 1.2, turn: 48, jitter: 18 },
    { food: "mussel", place: "ring", count: 5, size: 1.05, spread: 0.52, turn: -15, jitter: 12 },
  ],
  garnish: [
    { food: "fennel-frond", count: 4, size: 0.8, spread: 0.8 },
    { food: "pepper-flake", count: 30 },
  ],
  props: [
    { prop: "napkin", color: 0xf6f1e7, accent: 0x24406e },
    { prop: "spoon", metal: "steel" },
  ],
};
