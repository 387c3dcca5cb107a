export default {
  layout: { name: "baking-dish", crop: { zoom: 1.1 }, mirror: true },
  surface: { name: "tiles", color: 0x6c9c64 },
  vessel: { rim: 0xe8b030 },
  base: [{ food: "juices", of: "olive oil", color: 0xf6c078 }],
  pieces: [
    {
      food: "stuffed-pepper",
      size: 1.08,
      at: [
        { x: -0.6, y: -0.42, turn: 70 },
        { x: 0, y: -0.46, turn: 98 },
        { x: 0.6, y: -0.42, turn: 112 },
        { x: -0.6, y: 0.46, turn: -62 },
        { x: 0, y: 0.48, turn: -84 },
        { x: 0.6, y: 0.46, turn: -112 },
      ],
    },
  ],
  garnish: [{ food: "chopped-herb", of: "oregano", colors: [0x4c6224, 0x6a7c30], count: 110, size: 0.7 }],
};
