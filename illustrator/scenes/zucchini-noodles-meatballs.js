export default {
  layout: { name: "plate", crop: "close", mirror: true },
  surface: "plaster",
  vessel: { color: 0x34495e, rim: 0xa8906c },
  base: [{ food: "zucchini-noodles" }, { food: "sauce", of: "tomato purée", spooned: true, spread: 0.58, lumps: 0 }],
  pieces: [
    { food: "meatball", place: "ring", count: 5, spread: 0.78, size: 1.22, jitter: 12 },
    { food: "meatball", size: 1.22 },
  ],
  garnish: [
    { food: "basil", at: { x: 0.26, y: -0.22, turn: 23 }, size: 0.9 },
    { food: "chopped-herb", of: "oregano", count: 50, spread: 0.85, size: 0.8 },
  ],
  props: [
    { prop: "napkin", color: 0xb9432e, pattern: "gingham" },
    { prop: "fork" },
    { food: "basil", in: "lower", turn: 115, size: 0.9, nudge: { x: -25 } },
  ],
};
