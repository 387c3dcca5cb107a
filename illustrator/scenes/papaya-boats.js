const halves = [
  { x: -0.04, y: -0.54, turn: -4 },
  { x: 0.04, y: 0.54, turn: 176 },
];
const hollows = halves.map(({ x, ...half }) => ({ ...half, x: x * 2.4, width: 0.56, height: 0.26 }));

export default {
  layout: { name: "platter", mirror: true, crop: { zoom: 1.1 } },
  surface: { name: "plaster", color: 0x2c98a0 },
  base: [{ food: "papaya-half", size: 1.44, at: halves }],
  pieces: hollows.map((zone) => ({
    mix: [
      { food: "kiwi", diced: true, size: 1.2 },
      { food: "strawberry-slice", size: 0.9 },
    ],
    place: "heap",
    count: 20,
    zone,
  })),
  garnish: hollows.flatMap((zone) => [
    { food: "coconut-flake", browning: 0.2, count: 6, zone },
    { food: "pumpkin-seed", count: 9, zone },
  ]),
  props: [
    {
      food: "lime-wedge",
      size: 1.6,
      at: [
        { x: 0.86, turn: -80 },
        { x: -0.86, turn: 100 },
      ],
    },
  ],
};
