export default {
  layout: { name: "small-bowl", crop: { zoom: 1.16 } },
  surface: { name: "plaster", color: 0xb4c88c },
  vessel: { color: 0x2c5490, rim: 0xe8e4d8 },
  base: [{ food: "whipped-swirl", of: ["egg yolks", "avocado oil"], color: 0xf8ecb8, gloss: 0.95, spread: 0.95 }],
  props: [
    { prop: "napkin", color: 0xf8f4ea, accent: 0x2c5490 },
    { prop: "whisk", nudge: { x: 20, y: -70 }, turn: -12 },
    {
      food: "yolk-in-shell",
      in: "upper",
      at: [
        { x: 0.3, y: -0.1 },
        { x: -0.15, y: 1.2, turn: -30 },
      ],
      size: 1.1,
    },
    { food: "lemon-wedge", in: "lower", turn: 45, size: 1.6, nudge: { x: 30, y: -30 } },
  ],
};
