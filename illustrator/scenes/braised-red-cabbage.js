const CABBAGE = { food: "shred", of: "red cabbage", length: 135, width: 21, curl: 0.42, gloss: 0.62 };
const BRAISE = [
  { ...CABBAGE, color: 0x5c1038, edge: 0x842454, share: 2 },
  { ...CABBAGE, color: 0x7c1840, edge: 0xac4474 },
];

export default {
  layout: { name: "pot", crop: { x: 560, zoom: 1.06 } },
  surface: { name: "plaster", color: 0x9db0a0 },
  vessel: { color: 0xe0a526 },
  base: [{ food: "pool", of: "red cabbage", color: 0x5a1038, spread: 0.92 }],
  pieces: [
    { mix: BRAISE, place: "heap", count: 440, spread: 1.15 },
    { ...CABBAGE, color: 0x68143c, edge: 0x9c3868, width: 30, curl: 0.22, count: 60, spread: 0.96 },
  ],
  garnish: [
    {
      food: "bay-leaf",
      size: 1.2,
      at: [
        { x: -0.06, y: -0.12, turn: -85 },
        { x: 0.16, y: 0.04, turn: -20 },
      ],
    },
  ],
  props: [
    { prop: "napkin", color: 0xf0e8d8, accent: 0x7a2450 },
    { food: "apple-half", in: "upper", turn: 60, size: 1.05, nudge: { x: -15, y: 20 } },
    { prop: "wooden-spoon", in: "lower", turn: -14, nudge: { x: -60, y: -110 } },
  ],
};
