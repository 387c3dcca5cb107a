const tossed = [
  { food: "seared-strip", of: "flank steak", size: 1.15, share: 4 },
  { food: "bok-choy-piece", share: 2 },
  { food: "bok-choy-piece", stem: true, share: 2 },
  { food: "round-slice", of: "carrots", color: 0xf4801c, thickness: 6, share: 2 },
];

export default {
  layout: { name: "skillet", crop: "close" },
  surface: { name: "planks", color: 0xa83028 },
  vessel: "wok",
  base: [{ mix: tossed, place: "heap", count: 70, spread: 1.26 }],
  pieces: [{ mix: tossed, place: "heap", count: 40, spread: 1.12 }],
  garnish: [
    { food: "baton", of: "scallion greens", color: 0x58a830, length: 64, width: 13, count: 12 },
    { food: "baton", of: "ginger", color: 0xf4dc8c, length: 64, width: 6, count: 16, spread: 0.7 },
    { food: "black-pepper", count: 130, size: 1.2 },
  ],
  props: [{ prop: "chopsticks", color: 0x22201e, nudge: { x: -30 } }],
};
