const pop = { food: "ice-pop", of: ["mangoes", "coconut milk"], colors: [0xf49410, 0xfcb828, 0xffd460], size: 1.35 };

export default {
  layout: { name: "sheet-pan", crop: { x: 606, zoom: 1.08 } },
  surface: "marble",
  vessel: { name: "platter", color: 0x28508c, rim: 0xe8ecf0, size: 1.12 },
  base: [{ prop: "ice-cube", count: 16, evenness: 12, spread: 1.1 }],
  pieces: [
    {
      ...pop,
      at: [
        { x: -0.56, y: -0.12, turn: -98 },
        { x: 0.3, y: -0.2, turn: -80 },
      ],
    },
    { ...pop, bitten: true, at: { x: -0.13, y: -0.28, turn: -88 } },
  ],
  garnish: [
    { food: "mango", at: { x: 0.66, y: 0.48, turn: -55 }, size: 1.25 },
    { food: "lime-slice", at: { x: 0.8, y: -0.35 }, size: 1.5 },
    { food: "lime-wedge", at: { x: -0.76, y: 0.56, turn: 40 }, size: 1.4 },
  ],
};
