export default {
  layout: { name: "sheet-pan", crop: { zoom: 1.04 } },
  surface: { name: "plaster", color: 0xe09434 },
  vessel: { color: 0x54504c, turn: -9 },
  base: [{ vessel: "parchment" }],
  pieces: [
    { food: "kale-chip", place: "grid", count: 15, columns: 5, spread: 0.94, size: 1.35, turn: 60, jitter: 36 },
    { food: "kale-chip", count: 7, spread: 0.74, size: 1.5, evenness: 30 },
  ],
  garnish: [
    { food: "sesame-seed", count: 300, color: 0xecd098, size: 1.05 },
    { food: "salt-flake", count: 40 },
  ],
};
