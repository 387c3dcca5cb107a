const roots = [
  { food: "chunk", of: "carrots", color: 0xf07818, length: 150, width: 68 },
  { food: "chunk", of: "potatoes", color: 0xf4d484, length: 118, width: 98, browning: 0.4 },
];

export default {
  layout: { name: "pot", mirror: true, crop: { zoom: 1.12 } },
  surface: { name: "linen", color: 0xd8d0b8 },
  vessel: { color: 0xa82820 },
  base: [
    { food: "broth", of: "beef bone broth", color: 0x94481a, fat: 0xd08428 },
    { food: "softened-onion", count: 20 },
  ],
  pieces: [
    { mix: roots, place: "ring", count: 17, spread: 1.3, turn: 50, jitter: 18 },
    { food: "braised-beef", of: "beef chuck", length: 340, width: 260, depth: 76, size: 1.34, turn: -14, nudge: { x: -10, y: -44 } },
  ],
  garnish: [
    { food: "thyme", size: 1.3, at: { y: -0.2, turn: -35 } },
    { food: "chopped-herb", of: "thyme", count: 60, size: 0.8 },
    { food: "black-pepper", count: 100 },
  ],
  props: [{ prop: "napkin", color: 0x3c5c48, pattern: "windowpane" }],
};
