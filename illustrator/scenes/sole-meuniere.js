export default {
  layout: { name: "platter", crop: { zoom: 1.14 } },
  surface: { name: "linen", color: 0x6c8cb4 },
  vessel: { rim: 0x2c4c84 },
  base: [{ food: "pool", of: "butter", color: 0xc88428, spread: 0.88 }],
  pieces: [
    {
      food: "sole-fillet",
      size: 1.35,
      at: [
        { x: -0.02, y: -0.4, turn: -2 },
        { x: 0.04, y: 0.4, turn: 176 },
      ],
    },
  ],
  garnish: [
    { food: "oil-drop", of: "butter", count: 30, spread: 0.7 },
    { food: "chopped-herb", of: "parsley", count: 120, spread: 0.8 },
    {
      food: "lemon-slice",
      size: 1.3,
      at: [
        { x: 0.72, y: -0.2 },
        { x: 0.8, y: 0.1 },
        { x: -0.76, y: 0.16 },
      ],
    },
    { food: "parsley", count: 2, size: 1.7, spread: 0.2 },
  ],
};
