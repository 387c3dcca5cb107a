export default {
  layout: { name: "skillet", crop: { x: 610, zoom: 1.14 }, mirror: true },
  surface: { name: "plaster", color: 0xe8dcc6 },
  pieces: [
    { food: "brussels-sprout", place: "ring", count: 15, spread: 1.38, size: 1.22, turn: 40, jitter: 8 },
    { food: "brussels-sprout", place: "heap", count: 19, spread: 0.86, size: 1.3 },
    { food: "ring", of: "shallot", color: 0xa8586c, inner: 0xecc8a8, radius: 24, thickness: 7, count: 12 },
    { food: "bacon", length: 80, width: 46, count: 14, evenness: 12 },
  ],
  garnish: [{ food: "black-pepper", count: 120 }],
  props: [{ prop: "napkin", color: 0xa82c28 }],
};
