export default {
  layout: { name: "batch", crop: { zoom: 1.1 } },
  surface: { name: "planks", color: 0x2c6468 },
  vessel: "cooling-rack",
  pieces: [
    {
      food: "burger-bun",
      size: 1.12,
      turn: -4,
      at: [
        { x: -0.66, y: -0.42 },
        { x: 0.02, y: -0.56 },
        { x: 0.68, y: -0.44 },
        { x: -0.38, y: 0.42, size: 1.14 },
        { x: 0.42, y: 0.38, size: 1.14 },
      ],
    },
  ],
};
