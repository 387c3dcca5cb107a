export default {
  layout: { name: "skillet", crop: { x: 610, zoom: 1.14 }, mirror: true },
  surface: { name: "plaster", color: 0xe8dcc6 },
  pieces: [
    { food: "brussels-sprout", place: "ring", count: 15, spread: 1.38, size: 1.22, turn: 40, jitter: 8 },
    { food: "brussels-sprout", place: "heap", count: 19, spread: 0.86, size: 1.3 },
    { food: "shred", of: "shallot", color: 0xe8c484, edge: 0x8c4428, count: 14, length: 64, width: 14, curl: 0.45 },
    { food: "bacon", length: 80, width: 46, count: 14, evenness: 12 },
  ],
  garnish: [{ food: "black-pepper", count: 120 }],
  props: [{ prop: "napkin", color: 0xa82c28 }],
};
