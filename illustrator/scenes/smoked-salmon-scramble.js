const eggs = { x: 0.2, y: 0.06, width: 0.76, height: 0.86 };

export default {
  layout: { name: "plate", crop: "close" },
  surface: { name: "planks", color: 0x3c5870 },
  vessel: { rim: 0x2c4068 },
  base: [
    { food: "arugula", place: "heap", count: 34, zone: { x: -0.56, y: -0.1, width: 0.4, height: 0.8 } },
    { food: "scrambled-egg", place: "heap", count: 22, zone: eggs, size: 1.15 },
  ],
  pieces: [{ food: "smoked-salmon", place: "heap", count: 6, zone: eggs, spread: 0.92, size: 0.8 }],
  garnish: [
    { food: "chive", count: 44, size: 1.25, zone: eggs },
    { food: "black-pepper", count: 80 },
  ],
  props: [
    { prop: "napkin", color: 0xf0a888, pattern: "plain" },
    { prop: "fork", metal: "steel" },
  ],
};
