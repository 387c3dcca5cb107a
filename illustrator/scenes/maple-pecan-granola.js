export default {
  layout: { name: "sheet-pan", crop: { zoom: 1.02 } },
  surface: { name: "plaster", color: 0xe8c060 },
  vessel: { color: 0x3c4c5c },
  pieces: [
    { food: "crumb", of: "pecan", color: 0xc88438, count: 600, size: 1.5, evenness: 1 },
    { food: "granola-cluster", place: "grid", count: 48, columns: 8, size: 1.35, spread: 0.98, jitter: 26, turn: 40 },
    { food: "granola-cluster", count: 13, size: 1.5, spread: 0.9, evenness: 20 },
    {
      mix: [
        { food: "pecan", size: 1.3 },
        { food: "coconut-flake", size: 1.15, browning: 0.85 },
      ],
      count: 34,
      evenness: 14,
      spread: 0.97,
    },
  ],
  props: [{ prop: "wooden-spoon", in: "dish", at: { x: 0.72, y: 0.6, turn: -48 }, size: 1.15 }],
};
