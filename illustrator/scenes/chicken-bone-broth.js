const broth = { food: "liquid", of: "chicken bones", colors: [0x702800, 0xd88408, 0xffd858], opacity: 0.82 };

export default {
  layout: { name: "upright", crop: { x: 710, zoom: 1 } },
  surface: { name: "wall", color: 0x5f7480, wood: "ash" },
  vessel: { fill: 0.84, size: 0.92, nudge: { x: -60, y: -40 } },
  base: [broth, { vessel: "mug", in: "side", size: 1.3, nudge: { x: -50, y: -50 } }, { ...broth, in: "side" }],
  garnish: [
    { prop: "steam", in: "side" },
    { food: "oil-drop", of: "chicken wings", in: "side", zone: "mouth", color: 0xfcd040, count: 12, spread: 0.6, nudge: { y: 2 } },
    { food: "parsley", in: "side", zone: "mouth", size: 1.3, turn: -30, nudge: { y: 14 } },
  ],
  props: [
    { food: "unpeeled-onion", in: "left", turn: -75, nudge: { x: 105, y: 10 }, size: 1.1 },
    { food: "roasted-carrot", in: "table", browning: 0, size: 1.4, at: { x: -0.02, y: 0.84, turn: -5 } },
    {
      food: "bay-leaf",
      in: "right",
      at: [
        { x: -1, y: 0.75, turn: -25 },
        { x: -0.3, y: 0.85, turn: 10 },
      ],
    },
    { food: "parsley", in: "right", zone: "bottom-right", count: 4, size: 1.8, nudge: { x: 90, y: 10 } },
  ],
};
