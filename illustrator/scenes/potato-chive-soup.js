const soup = { food: "broth", of: "potatoes", color: 0xf6e2a8, fat: 0xf0c050, beads: 0.15 };

export default {
  layout: { name: "bowl", mirror: true, crop: { x: 620, zoom: 1.14 } },
  surface: { name: "planks", wood: "oak" },
  vessel: { color: 0x3c6c48, rim: 0x284c34 },
  base: [soup],
  pieces: [
    { food: "chunk", of: "potatoes", color: 0xf6d87c, length: 72, width: 64, browning: 0, gloss: 0.4, count: 30, evenness: 14 },
    { ...soup, depth: 14 },
  ],
  garnish: [
    { food: "bacon", length: 60, width: 38, place: "heap", count: 14, spread: 0.56 },
    { food: "chive", count: 80, size: 1.35, spread: 0.8 },
    { food: "black-pepper", count: 80 },
  ],
  props: [
    { prop: "napkin", color: 0xf4eee0, accent: 0x3c6c48, pattern: "windowpane" },
    { prop: "spoon", metal: "steel" },
  ],
};
