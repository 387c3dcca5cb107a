const romaine = { food: "lettuce-cup", colors: [0xf0f6cc, 0xb0d868, 0x5ca834, 0x2c7820], width: 190, frill: 0.45 };

export default {
  layout: { name: "platter", mirror: true, crop: { zoom: 1.1 } },
  surface: { name: "slate" },
  base: [
    { ...romaine, place: "ring", count: 14, spread: 1.3, size: 0.9, turn: 65, jitter: 20 },
    { ...romaine, count: 18, spread: 0.8, size: 0.75 },
  ],
  pieces: [
    { food: "chicken-slice", place: "row", count: 7, zone: { width: 0.6, turn: 180 }, turn: 190, jitter: 7, size: 1.4 },
    { food: "bacon", of: "prosciutto", length: 84, width: 50, place: "ring", count: 10, spread: 1.22, jitter: 30, turn: 40 },
  ],
  garnish: [
    { food: "drizzle", of: "Caesar dressing", color: 0xfaf0d0, zone: { width: 0.66, height: 0.5, turn: -14 } },
    { food: "black-pepper", count: 140 },
    { food: "lemon-wedge", size: 1.4, at: { x: 0.88, y: 0.1, turn: -70 } },
  ],
  props: [{ food: "lemon-wedge", in: "side", size: 1.4, turn: 30, nudge: { x: 40 } }],
};
