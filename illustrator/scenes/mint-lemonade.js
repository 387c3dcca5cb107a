const lemonade = { food: "liquid", of: "lemon juice", colors: [0xe4d468, 0xf6eea0, 0xfcfad8] };

export default {
  layout: "upright-pair",
  surface: { name: "wall", color: 0x2c7c94, wood: "whitewashed" },
  base: [lemonade],
  pieces: [
    { prop: "ice-cube", count: 7, zone: { y: -0.4, width: 0.8, height: 0.75 }, size: 1.2, evenness: 20 },
    {
      food: "lemon-slice",
      size: 1.4,
      at: [
        { x: -0.25, y: 0.5 },
        { x: 0.3, y: -0.15 },
      ],
    },
    { food: "leaf", of: "fresh mint", toothed: true, count: 5, size: 0.8, evenness: 20 },
    { ...lemonade, opacity: 0.22 },
  ],
  garnish: [
    { prop: "straw", size: 0.9 },
    { food: "mint", zone: "mouth", at: { x: -0.3, y: -0.6 }, size: 1.3 },
  ],
  props: [
    { food: "lemon-slice", in: "right", thickness: 20, size: 1.7 },
    { food: "lemon-wedge", in: "left", size: 1.7, turn: 15 },
    { food: "mint", in: "right", at: { x: -0.7, y: 0.3 }, size: 1.2 },
  ],
};
