export default {
  layout: { name: "batch", crop: { zoom: 1.06 } },
  surface: { name: "plaster", color: 0x3c6480 },
  vessel: "cooling-rack",
  pieces: [
    {
      food: "zucchini-fritter",
      size: 1.36,
      at: [
        { x: -0.66, y: -0.5 },
        { x: 0.04, y: -0.56 },
        { x: 0.7, y: -0.36 },
        { x: -0.62, y: 0.48 },
        { x: 0.08, y: 0.42, size: 1.06 },
      ],
    },
    {
      food: "lemon-wedge",
      size: 1.6,
      at: [
        { x: 0.78, y: 0.36, turn: -35 },
        { x: 0.68, y: 0.78, turn: 5 },
      ],
    },
  ],
  garnish: [
    {
      food: "mint",
      size: 1.05,
      at: [
        { x: 0.08, y: 0.38 },
        { x: -0.32, y: -0.06, turn: 70, size: 0.8 },
      ],
    },
  ],
};
