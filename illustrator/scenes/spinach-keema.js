const beef = { food: "simmered-meat", of: "ground beef", color: 0x94603a, sauce: 0x743812, browning: 0.7, size: 0.27, vary: 0.4 };

export default {
  layout: { name: "skillet", crop: { x: 620, zoom: 1.14 } },
  surface: { name: "plaster", color: 0xe8a42c },
  vessel: { handleTurn: -22 },
  base: [{ food: "sauce", of: "crushed tomatoes", color: 0x8c4814, lumps: 0 }],
  pieces: [
    { ...beef, count: 820, spread: 1.1 },
    { food: "chunk", of: "crushed tomatoes", color: 0xcc3c14, size: 0.42, count: 44 },
    { food: "wilted-spinach", count: 26, spread: 0.9 },
    { ...beef, count: 60 },
  ],
  garnish: [
    { food: "seed", of: "cumin seeds", color: 0x5c3818, length: 15, width: 4.5, count: 50 },
    {
      food: "lime-wedge",
      size: 1.4,
      at: [
        { x: 0.64, y: 0.2, turn: -70 },
        { x: 0.3, y: 0.6, turn: -25 },
      ],
    },
  ],
  props: [{ prop: "napkin", color: 0x2c3c78, pattern: "dots" }],
};
