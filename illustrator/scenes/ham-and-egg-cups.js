export default {
  layout: { name: "batch", crop: { zoom: 1.08 } },
  surface: { name: "plaster", color: 0x58b0b0 },
  vessel: { name: "muffin-tin", color: 0x4a4e56 },
  pieces: [{ food: "ham-cup" }],
  garnish: [
    { food: "dice", of: "red bell pepper", color: 0xe0301c, size: 0.42, count: 9, spread: 0.7 },
    { food: "chive", count: 12, spread: 0.7 },
  ],
  props: [{ prop: "napkin", color: 0xfaf4ea, accent: 0xe8b030, pattern: "gingham" }],
};
