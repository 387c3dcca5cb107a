export default {
  layout: { name: "platter", crop: { zoom: 1.1 } },
  surface: { name: "planks", wood: "whitewashed" },
  vessel: { color: 0x2c62a8, rim: 0xf2efe6 },
  base: [{ food: "cucumber-slice", place: "ring", count: 26, spread: 1.44, jitter: 20, size: 1.4 }],
  pieces: [{ food: "chicken-skewer", place: "column", count: 3, zone: { height: 0.76, turn: -6 }, size: 1.2, jitter: 8 }],
  garnish: [
    { food: "olive", place: "ring", count: 12, spread: 1.52, jitter: 30, size: 1.15 },
    {
      food: "lemon-wedge",
      size: 1.4,
      at: [
        { x: 0.84, y: 0.1, turn: -70 },
        { x: -0.62, y: -0.62, turn: 150 },
      ],
    },
    { food: "chopped-herb", of: "oregano", colors: [0x4c6224, 0x6a7c30], count: 190, size: 0.65, spread: 0.85 },
  ],
  props: [{ food: "lemon-slice", in: "side", size: 1.5, thickness: 30 }],
};
