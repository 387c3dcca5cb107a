export default {
  layout: "upright-pair",
  surface: "wall",
  base: [{ food: "liquid", of: ["blueberries", "strawberries"], colors: [0x5e1a44, 0xa53c6e, 0xd78aac], specks: 0x45102e }],
  garnish: [
    { prop: "straw", size: 0.9 },
    { food: "raspberry", zone: "mouth", at: { x: -0.3, y: -0.1 }, size: 1.15 },
    {
      food: "blueberry",
      zone: "mouth",
      at: [
        { x: 0.03, y: 0.25 },
        { x: -0.58, y: 0.15 },
      ],
    },
  ],
  props: [
    { food: "strawberry", in: "left", at: { x: 0.2, turn: 52 }, size: 1.55 },
    { food: "raspberry", in: "left", at: { x: -0.2, y: -0.95 }, size: 1.35 },
    {
      food: "blueberry",
      in: "left",
      at: [
        { x: -0.5, y: 0.65 },
        { x: 1, y: 0.72 },
        { x: 0.5, y: -0.75 },
      ],
      size: 1.35,
    },
    { food: "strawberry", in: "right", at: { x: -0.45, turn: 150 }, size: 1.55 },
    {
      food: "raspberry",
      in: "right",
      at: [
        { x: 0.22, y: -0.35 },
        { x: 0.65, y: -1.3 },
      ],
      size: 1.35,
    },
    {
      food: "blueberry",
      in: "right",
      at: [
        { x: -0.9, y: 0.6 },
        { x: 0.5, y: 0.4 },
        { x: 0.75, y: -0.2 },
      ],
      size: 1.35,
    },
  ],
};
