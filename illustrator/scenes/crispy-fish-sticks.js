export default {
  layout: { name: "batch", crop: { zoom: 1.12 } },
  surface: { name: "planks", color: 0x24507c },
  vessel: "cooling-rack",
  pieces: [
    { food: "fish-stick", place: "row", count: 6, zone: { y: -0.32, width: 0.94 }, turn: 8, size: 1.32, jitter: 11 },
    {
      food: "fish-stick",
      broken: true,
      size: 1.3,
      at: [
        { x: -0.5, y: 0.62, turn: -12 },
        { x: 0.18, y: 0.64, turn: 194 },
      ],
    },
  ],
  garnish: [
    { food: "lemon-wedge", size: 1.7, at: { x: 0.68, y: 0.62, turn: -35 } },
    { food: "salt-flake", count: 30, zone: "top" },
  ],
};
