const HALVES = [
  { x: -0.9, y: -0.42, turn: 70, size: 0.8 },
  { x: 0.9, y: 0.44, turn: -105, size: 0.8 },
  { x: 0, y: 0, turn: 118, size: 1 },
];
const HOLLOWS = HALVES.map(({ size, ...spot }) => ({ ...spot, width: 0.5 * size, height: 0.62 * size }));
const FILLING = [
  { food: "mushroom-slice", colors: [0x8c4a1c, 0xc6883c, 0xe8c078], browning: 0.6, size: 1.05, share: 5 },
  { food: "curly-kale", size: 0.72, share: 3 },
  { food: "dice", of: "shallot", color: 0xecc498, skin: 0xa8506c, size: 0.55 },
];

export default {
  layout: { name: "sheet-pan", crop: { zoom: 0.98 } },
  surface: { name: "linen", color: 0x7c2432 },
  vessel: { name: "baking-dish", color: 0xf4ead6, rim: 0xc8a870, zone: { width: 1.6, height: 1.12 }, turn: 21, as: "pan" },
  pieces: [
    { food: "acorn-squash-half", at: HALVES, size: 1.52 },
    ...HOLLOWS.flatMap((zone) => [
      { food: "chunk", of: "mushroom", color: 0x8a5428, zone, place: "heap", count: 80, spread: 1.05, size: 0.6 },
      { mix: FILLING, zone, place: "heap", count: 48, spread: 1.04 },
      { food: "pecan", zone, count: 6, spread: 0.72, evenness: 20 },
      { food: "crumb", of: "pecan", color: 0xdca864, radius: 7, zone, count: 16, spread: 0.8 },
      { food: "black-pepper", zone, count: 60, spread: 1.25 },
    ]),
  ],
  garnish: [
    {
      food: "thyme",
      size: 1.15,
      at: [
        { x: 0.76, y: -0.5, turn: 20 },
        { x: -0.74, y: 0.46, turn: 205 },
      ],
    },
    {
      food: "pecan",
      at: [
        { x: -0.42, y: -0.88, turn: 40 },
        { x: -0.26, y: -1.04, turn: -20 },
        { x: 0.38, y: 0.86, turn: 60 },
        { x: 0.24, y: 0.98, turn: -30 },
      ],
    },
  ],
};
