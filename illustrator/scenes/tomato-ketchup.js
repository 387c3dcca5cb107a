export default {
  layout: "upright",
  surface: { name: "wall", color: 0xa8d4dc, wood: "oak", horizon: 540 },
  vessel: { name: "sauce-bottle", nudge: { x: -20, y: 10 } },
  base: [{ food: "liquid", of: "crushed tomatoes", colors: [0x8c1008, 0xc42010, 0xdc3c1c] }],
  garnish: [{ food: "whole-tomato", plumpness: 0.05, nudge: { y: 104 } }],
  props: [
    {
      food: "whole-tomato",
      in: "left",
      at: [
        { x: 0, y: -0.7, turn: -15 },
        { x: 0.8, y: 0.2, turn: 12 },
      ],
      size: 1.3,
    },
    { vessel: "shallow-bowl", in: "side", size: 0.72, nudge: { x: -70, y: 55 } },
    {
      food: "mash",
      of: "crushed tomatoes",
      in: "side",
      color: 0xc42010,
      gloss: 0.95,
      thickness: 22,
      sweeps: 1.6,
      spread: 1.08,
      nudge: { y: -10 },
    },
  ],
};
