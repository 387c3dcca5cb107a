const granita = { food: "granita", of: "pineapple", colors: [0xf0c428, 0xfae46c, 0xfffad0] };

export default {
  layout: "upright",
  surface: { name: "wall", color: 0x2c9ca4, horizon: 600 },
  vessel: { name: "coupe", size: 1.06, nudge: { x: -20, y: 5 } },
  base: [granita],
  garnish: [
    { ...granita, heaped: true },
    {
      food: "chopped-herb",
      of: "lime",
      colors: [0x58a828, 0x80bc34],
      size: 0.5,
      zone: "mouth",
      count: 70,
      spread: 0.75,
      jitter: 20,
      nudge: { y: -45 },
    },
    { food: "mint", zone: "mouth", nudge: { y: -235 }, size: 1.25, turn: 10 },
  ],
  props: [
    { food: "whole-pineapple", in: "right", nudge: { y: -190 }, size: 1.3 },
    { food: "lime-slice", in: "left", thickness: 18, size: 1.8, nudge: { x: 30, y: -20 } },
    { food: "lime-wedge", in: "right", at: { x: -0.9, y: 0.5, turn: -15 }, size: 1.8 },
  ],
};
