export default {
  layout: { name: "plate", crop: { x: 620, zoom: 1.16 } },
  surface: "marble",
  vessel: { color: 0x1f4a44, rim: 0xc8a050 },
  base: [
    { food: "mash", of: "celery root", color: 0xf6e8c4, spread: 0.92, thickness: 26, sweeps: 3.2 },
    { food: "juices", of: "butter", color: 0xffbc50, spread: 0.76 },
  ],
  pieces: [{ food: "seared-scallop", place: "ring", count: 5, spread: 0.85, size: 1.42, jitter: 6 }],
  garnish: [
    { food: "caper", count: 22, spread: 0.85 },
    { food: "chopped-herb", of: "parsley", count: 55, spread: 0.9 },
    { food: "parsley", place: "ring", count: 2, spread: 0.02, size: 1.6 },
    { food: "lemon-wedge", at: { x: 0.72, y: 0.62, turn: -48 }, size: 1.25 },
  ],
  props: [{ prop: "fork" }],
};
