const parsnips = { food: "dice", of: "parsnips", color: 0xf6dc9c, browning: 0.7, size: 1.35 };
const hash = [
  { ...parsnips, share: 2 },
  { ...parsnips, of: "carrots", color: 0xf4841c, browning: 0.4 },
  { food: "ground-meat", of: "ground turkey", color: 0xc08c50, size: 1.4, share: 2 },
];

export default {
  layout: { name: "skillet", crop: { x: 620, zoom: 1.1 } },
  surface: { name: "planks", color: 0xb85c40 },
  base: [{ mix: hash, place: "heap", count: 170, spread: 1.22 }],
  pieces: [
    { food: "wilted-spinach", count: 15, size: 0.95 },
    { mix: hash, count: 40 },
  ],
  garnish: [
    { food: "chive", count: 50, size: 1.2 },
    { food: "black-pepper", count: 80 },
  ],
  props: [
    { prop: "napkin", color: 0xf0e8d4, accent: 0x486c48 },
    { prop: "wooden-spoon", wood: "ash" },
  ],
};
