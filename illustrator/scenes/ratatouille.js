const VEGETABLES = [
  { food: "stewed-vegetable", of: "eggplant", color: 0xdcac60, skin: 0x48204a, size: 1.28 },
  { food: "stewed-vegetable", of: "zucchini", color: 0xe8dc84, skin: 0x447c24, size: 1.2 },
  { food: "stewed-vegetable", of: "red bell pepper", color: 0xf05824, skin: 0xd82412, browning: 0.1, size: 0.95 },
];

export default {
  layout: { name: "baking-dish", crop: { zoom: 1.06 }, mirror: true },
  surface: { name: "plaster", color: 0x9c94c0 },
  vessel: { color: 0xf6ecd4, rim: 0xe8b428, corner: 375, handles: true },
  base: [{ food: "sauce", of: "tomato", lumps: 0 }],
  pieces: [
    { mix: VEGETABLES, place: "ring", count: 24, zone: { width: 1.42, height: 1.36 }, turn: 80, jitter: 8 },
    { mix: VEGETABLES, place: "heap", count: 52, spread: 1.02 },
  ],
  garnish: [
    { food: "basil", size: 1.05, turn: 20 },
    { food: "leaf", of: "fresh basil", place: "ring", count: 5, size: 0.7, jitter: 50, turn: 50 },
    { food: "chopped-herb", of: "thyme", count: 60, size: 0.7, spread: 0.8 },
  ],
  props: [{ prop: "napkin", color: 0xf2ead8, accent: 0x3c5490 }],
};
