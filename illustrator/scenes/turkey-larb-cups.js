const cups = [
  { x: -0.66, y: 0.02, turn: -105 },
  { x: 0.66, y: -0.02, turn: -70 },
  { x: 0, y: 0, turn: 92 },
];
const fillings = cups.map((cup) => ({ ...cup, width: 0.38, height: 0.38 }));

export default {
  layout: { name: "platter", crop: { zoom: 1.16 } },
  surface: { name: "linen", color: 0xe8a888 },
  vessel: { color: 0x2c2a30, rim: 0x8c6c48 },
  base: [{ food: "lettuce-cup", size: 1.2, at: cups }],
  pieces: fillings.map((zone) => ({
    food: "ground-meat",
    of: "ground turkey",
    color: 0xc89c58,
    place: "heap",
    count: 64,
    size: 1.15,
    zone,
  })),
  garnish: fillings.flatMap((zone) => [
    { food: "scallion-ring", count: 10, size: 1.2, zone },
    { food: "chopped-herb", of: "cilantro", count: 30, size: 1.5, zone },
    { food: "sesame-seed", count: 30, zone },
    { food: "mint", size: 0.85, zone },
  ]),
  props: [
    {
      food: "lime-wedge",
      size: 1.6,
      at: [
        { x: 0.32, y: 0.84, turn: -10 },
        { x: -0.32, y: -0.82, turn: 170 },
      ],
    },
    { food: "mint", in: "upper", size: 1.1 },
  ],
};
