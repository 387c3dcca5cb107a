const juice = { food: "liquid", of: "watermelon", colors: [0xe42c44, 0xfa5860, 0xff948c] };

export default {
  layout: { name: "upright-pair", mirror: true },
  surface: { name: "wall", color: 0xb0e0c4, wood: "whitewashed" },
  vessel: { nudge: { x: -20 } },
  base: [juice],
  pieces: [
    { prop: "ice-cube", count: 8, zone: { y: -0.45, width: 0.8, height: 0.75 }, size: 1.2, evenness: 20 },
    { ...juice, opacity: 0.25 },
  ],
  garnish: [
    { food: "lime-slice", zone: "mouth", at: { x: 0.9, y: -0.2 }, size: 1.6 },
    { food: "mint", zone: "mouth", at: { x: -0.25, y: -0.6 }, size: 1.2 },
  ],
  props: [
    {
      food: "watermelon-wedge",
      in: "right",
      at: [
        { x: -0.4, y: -0.8, turn: -14 },
        { x: 0.4, y: -0.4, turn: 8 },
      ],
      size: 1.25,
    },
    { food: "watermelon-wedge", in: "left", at: { x: -0.1, y: -0.1, turn: 10 }, size: 1.2 },
  ],
};
