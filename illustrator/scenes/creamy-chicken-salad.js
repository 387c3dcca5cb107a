const cups = [
  { x: -0.44, y: -0.3, turn: -145 },
  { x: 0.46, y: -0.28, turn: -30 },
  { y: 0.5, turn: 90 },
];
const fillings = cups.map((cup) => ({ ...cup, width: 0.44, height: 0.36 }));
const salad = [
  { food: "chunk", of: "cooked chicken", color: 0xf4d8a8, fiber: 0.7, browning: 0.2, size: 0.9, share: 2 },
  { food: "dice", of: "apple", color: 0xfbf1cc, skin: 0xd02828, size: 1.2 },
  { food: "celery-crescent", size: 0.9 },
];

export default {
  layout: { name: "plate", crop: { x: 600, zoom: 1.08 } },
  surface: { name: "linen", color: 0xe8b8b0 },
  vessel: { color: 0x54385c, rim: 0xe8dcc4 },
  base: [{ food: "lettuce-cup", size: 1.2, at: cups }],
  pieces: fillings.flatMap((zone) => [
    { food: "pool", of: "mayonnaise", color: 0xf8ecc4, zone, spread: 0.85 },
    { mix: salad, place: "heap", count: 30, zone },
  ]),
  garnish: fillings.flatMap((zone) => [
    { food: "scallion-ring", count: 6, zone },
    { food: "black-pepper", count: 30, zone },
  ]),
  props: [{ food: "apple-half", in: "cutlery", turn: 110, nudge: { x: -20, y: 150 } }],
};
