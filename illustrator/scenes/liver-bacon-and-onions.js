export default {
  layout: { name: "plate", crop: "close" },
  surface: { name: "planks", color: 0x2f5444 },
  vessel: { rim: 0x2c4c80 },
  base: [{ food: "juices", of: "beef broth", color: 0xf0bc68 }],
  pieces: [
    {
      food: "cutlet",
      of: "calf's liver",
      colors: [0xcc9050, 0x965226, 0x602a12, 0x30140a],
      size: 1.3,
      at: [
        { x: -0.1, y: -0.46, turn: -14 },
        { x: -0.24, y: 0.06, turn: 166 },
        { x: 0, y: 0.52, turn: -8 },
      ],
    },
    { food: "softened-onion", size: 1.3, place: "heap", count: 40, zone: { x: 0.06, y: 0.05, width: 0.62, height: 0.72 } },
    {
      food: "bacon",
      size: 1.25,
      at: [
        { x: 0.33, y: -0.06, turn: 84 },
        { x: 0.66, y: 0.04, turn: 92 },
      ],
    },
  ],
  garnish: [
    { food: "chopped-herb", of: "sage", count: 60, spread: 0.85 },
    { food: "sage-leaf", place: "fan", count: 3, from: -250, to: -70, zone: { x: -0.16, width: 0.16, height: 0.16 }, size: 1.25 },
    { food: "black-pepper", count: 90 },
  ],
  props: [{ prop: "fork", metal: "steel" }],
};
