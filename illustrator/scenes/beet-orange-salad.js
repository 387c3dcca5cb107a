export default {
  layout: { name: "plate", crop: "close" },
  surface: "slate",
  base: [{ food: "beet-wedge", place: "ring", count: 9, spread: 0.75, size: 1.2, turn: 70 }],
  pieces: [
    { food: "peeled-orange-round", place: "ring", count: 7, spread: 1.18, size: 1.3, jitter: 14 },
    { food: "beet-wedge", place: "ring", count: 7, from: -54, spread: 1.24, size: 1.3, turn: 25, jitter: 18 },
    { food: "peeled-orange-round", size: 1.25 },
    { food: "beet-wedge", place: "ring", count: 4, spread: 0.58, size: 1.2, turn: -60, jitter: 16 },
  ],
  garnish: [
    { food: "ring", of: "shallot", color: 0xc4709c, radius: 26, thickness: 7, count: 8 },
    { food: "walnut", count: 11, size: 1.05, evenness: 14 },
    { food: "dill", count: 8, size: 0.75, evenness: 14 },
    { food: "black-pepper", count: 130 },
  ],
  props: [{ prop: "fork" }, { food: "walnut", in: "lower", count: 2, nudge: { x: 50 } }],
};
