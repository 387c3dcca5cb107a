export default {
  layout: { name: "batch", crop: { zoom: 1.08 }, mirror: true },
  surface: { name: "plaster", color: 0xb8543a },
  vessel: { color: 0xfaf4e6 },
  pieces: [
    {
      food: "cracker",
      of: ["pumpkin seed", "sunflower seed", "sesame seed", "chia seed"],
      size: 1.52,
      at: [
        { x: -0.68, y: -0.5, turn: -6 },
        { x: -0.01, y: -0.58, turn: 5 },
        { x: 0.67, y: -0.48, turn: 14 },
        { x: -0.69, y: 0.5, turn: 9 },
        { x: 0.71, y: 0.52, turn: -8 },
        { x: 0.01, y: 0.38, turn: -18 },
      ],
    },
  ],
  garnish: [{ food: "pumpkin-seed", count: 7, size: 1.4, zone: { y: 0.95, width: 0.4, height: 0.12 } }],
};
