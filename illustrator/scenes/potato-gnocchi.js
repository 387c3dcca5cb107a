export default {
  layout: { name: "plate", crop: "close", mirror: true },
  surface: "marble",
  vessel: { color: 0x4c3c58, rim: 0xb89c6c },
  base: [
    { food: "pool", of: "butter", color: 0xdca038, spread: 0.9 },
    { food: "wilted-spinach", count: 22, spread: 0.95 },
  ],
  pieces: [
    { food: "gnocchi", place: "heap", count: 30, spread: 1.1, size: 1.22 },
    { food: "wilted-spinach", count: 4, size: 0.8, spread: 0.8 },
  ],
  garnish: [
    { food: "sage-leaf", count: 6, size: 1.15, spread: 0.75, evenness: 20 },
    { food: "black-pepper", count: 110 },
  ],
  props: [{ prop: "napkin", color: 0x9cb08c, pattern: "plain" }, { prop: "fork" }],
};
