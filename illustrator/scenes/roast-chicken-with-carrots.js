export default {
  layout: "baking-dish",
  surface: "planks",
  base: [{ food: "juices", of: "butter" }],
  pieces: [
    { food: "roasted-carrot", place: "grid", count: 18, columns: 3, spread: 0.9, jitter: 34, size: 0.95 },
    {
      food: "chicken-leg",
      size: 1.14,
      at: [
        { x: -0.47, y: -0.42, turn: -12 },
        { x: 0.43, y: -0.42, turn: 8 },
        { x: -0.42, y: 0.42, turn: 188 },
        { x: 0.48, y: 0.42, turn: 170 },
      ],
    },
    {
      food: "onion-wedge",
      color: 0x9a4660,
      at: [
        { x: -0.86, y: 0.1, turn: 80 },
        { x: 0.84, y: -0.06, turn: -60 },
        { x: -0.04, y: 0.82 },
        { x: -0.02, y: -0.84, turn: 170 },
      ],
    },
    { food: "lemon-slice", browning: 0.55, thickness: 24, at: { x: -0.02, y: -0.04 } },
    {
      food: "garlic-clove",
      browning: 0.3,
      at: [
        { x: -0.55, y: 0.08 },
        { x: 0.52, y: -0.06, turn: 150 },
        { x: -0.26, y: -0.14, turn: 60 },
      ],
    },
  ],
  garnish: [
    {
      food: "thyme",
      at: [
        { x: -0.42, y: -0.04, turn: -20 },
        { x: 0.34, y: 0.04, turn: 170 },
        { x: 0.02, y: 0.55, turn: -70 },
      ],
    },
    { food: "chopped-herb", of: "thyme", count: 70, size: 0.7 },
    { food: "black-pepper", count: 220 },
  ],
  props: [{ prop: "napkin", color: 0xece4d2, accent: 0x7b4626 }],
};
