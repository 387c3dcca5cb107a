export default {
  layout: { name: "skillet", crop: { x: 610, zoom: 1.14 } },
  surface: { name: "linen", color: 0xdcd4c0 },
  base: [
    { food: "puree", of: ["chicken bone broth", "mustard"], color: 0x7c4416, ripple: 2, gloss: 0.9 },
    { food: "ring", of: "shallots", color: 0xb87468, inner: 0xf0d0a0, radius: 26, thickness: 8, count: 44 },
  ],
  pieces: [
    {
      food: "pork-chop",
      size: 1.3,
      at: [
        { x: -0.1, y: -0.48, turn: -8 },
        { x: -0.02, y: 0.44, turn: 4 },
      ],
    },
    {
      food: "apple-wedge",
      browning: 0.48,
      size: 1.15,
      at: [
        { x: 0.5, y: -0.64, turn: 220 },
        { x: 0.66, y: -0.44, turn: 235 },
        { x: 0.8, y: 0.08, turn: -85 },
        { x: 0.56, y: 0.14, turn: 235 },
        { x: 0.16, y: 0.0, turn: 195 },
        { x: -0.74, y: 0.36, turn: 70 },
        { x: -0.8, y: -0.06, turn: 95 },
        { x: -0.5, y: -0.06, turn: -10 },
      ],
    },
  ],
  garnish: [
    {
      food: "thyme",
      size: 1.15,
      at: [
        { x: -0.14, y: -0.42, turn: -25 },
        { x: 0.14, y: 0.36, turn: 200 },
      ],
    },
    { food: "black-pepper", count: 170 },
  ],
  props: [{ prop: "napkin", color: 0xa82c28, pattern: "windowpane" }],
};
