export default {
  layout: { name: "upright-pair", mirror: true, crop: { x: 600, y: 490, zoom: 1.22 } },
  surface: { name: "wall", color: 0x7c98c4, wood: "walnut", horizon: 470 },
  vessel: { short: true, fill: 0.9, size: 1.1, nudge: { x: -30, y: -30 } },
  base: [{ food: "liquid", of: "strawberries", colors: [0xa80c20, 0xd82030, 0xf04c48] }],
  pieces: [
    { food: "strawberry-slice", count: 8, zone: { y: -0.8, height: 0.2 }, size: 1.05 },
    { food: "pudding", of: ["coconut milk", "gelatin"], color: 0xf8f1e4, share: 0.72 },
  ],
  garnish: [
    {
      food: "strawberry-slice",
      zone: "mouth",
      size: 1.3,
      at: [
        { x: -0.2, y: -0.9, turn: -105 },
        { x: 0.28, y: -0.8, turn: -65 },
        { x: -0.55, y: -0.25, turn: -150 },
        { x: 0.55, y: -0.2, turn: -25 },
        { y: -0.1, turn: -85 },
      ],
    },
  ],
  props: [
    { food: "strawberry", in: "right", at: { x: 0.4, y: -0.3, turn: 25 }, size: 1.8 },
    { food: "strawberry-slice", in: "left", at: { x: -0.5, turn: 130 }, size: 1.4 },
  ],
};
