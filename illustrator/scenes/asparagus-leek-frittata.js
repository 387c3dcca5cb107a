export default {
  layout: { name: "skillet", mirror: true },
  surface: { name: "plaster", color: 0xc4b4d4 },
  base: [{ food: "baked-custard" }],
  pieces: [
    { mix: [{ food: "baked-leek" }, { food: "baked-asparagus" }], place: "heap", count: 46, spread: 1.14 },
    { food: "asparagus", length: 70, size: 1.35, place: "ring", count: 6, from: 42, spread: 0.85, jitter: 20 },
  ],
  garnish: [
    { food: "chopped-herb", of: "tarragon", count: 60 },
    { food: "black-pepper", count: 70 },
  ],
  props: [
    { prop: "napkin", color: 0xf8f4ea, accent: 0x6c9444, pattern: "windowpane" },
    { food: "asparagus", in: "cutlery", place: "row", count: 3, length: 400 },
  ],
};
