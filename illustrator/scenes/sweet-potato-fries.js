const FRIES = { food: "sweet-potato-fry", place: "grid" };

export default {
  layout: { name: "baking-dish", crop: { x: 600, zoom: 1.06 } },
  surface: { name: "planks", color: 0x4c80b4 },
  vessel: { corner: 90, spread: 0.92, turn: -16 },
  base: [{ vessel: "parchment", color: 0xf8f1e2 }],
  pieces: [
    { ...FRIES, count: 33, columns: 3, spread: 0.84, jitter: 42 },
    { ...FRIES, count: 18, columns: 3, spread: 0.74, turn: 28, jitter: 54, size: 1.05 },
    { ...FRIES, count: 12, columns: 3, spread: 0.62, turn: -30, jitter: 66, size: 1.12 },
  ],
  garnish: [{ food: "salt-flake", count: 170, size: 0.6 }],
};
