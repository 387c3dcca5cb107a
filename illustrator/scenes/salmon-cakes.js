export default {
  layout: { name: "plate", crop: "close", mirror: true },
  surface: { name: "planks", color: 0xe8d8a8 },
  vessel: { color: 0x387c8c, rim: 0xf0e8d8 },
  pieces: [
    {
      food: "salmon-cake",
      size: 1.26,
      depth: 54,
      at: [
        { x: -0.24, y: -0.62 },
        { x: 0.5, y: -0.36, turn: 8 },
        { x: -0.54, y: 0.02, turn: -8 },
      ],
    },
    { food: "salmon-cake", cut: true, depth: 54, size: 1.35, at: { x: 0.16, y: 0.46, turn: -6 } },
  ],
  garnish: [
    {
      food: "lemon-wedge",
      size: 1.5,
      at: [
        { x: 0.82, y: 0.36, turn: -60 },
        { x: -0.5, y: 0.7, turn: 25 },
      ],
    },
    { food: "chive", count: 46, size: 1.2 },
  ],
  props: [
    { prop: "napkin", color: 0xf6f0e2, accent: 0xe87c58 },
    { prop: "fork", metal: "steel" },
  ],
};
