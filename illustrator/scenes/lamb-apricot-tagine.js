const almonds = { food: "baton", of: "slivered almonds", color: 0xf8e2b0, length: 50, width: 12, browning: 0.4 };
const lamb = {
  food: "simmered-meat",
  of: "lamb shoulder",
  color: 0x965430,
  sauce: 0x6c3010,
  browning: 0.8,
  place: "ring",
  size: 1.25,
  turn: 30,
  jitter: 14,
};
const apricots = { food: "plumped-fruit", of: "dried apricots", color: 0xfa8410, place: "ring", size: 1.1, jitter: 8 };

export default {
  layout: { name: "plate", crop: { x: 620, zoom: 1.06 } },
  surface: { name: "tiles", color: 0x1f8a86, tileWidth: 96 },
  vessel: { name: "painted-bowl", rim: 0xc4622e, accent: 0x1e3468, motif: "teeth" },
  base: [{ food: "sauce", of: ["yellow onion", "saffron"], colors: [0xa05c14, 0xcc8c28, 0xe4b048], oil: 0xf0b828, lumps: 40 }],
  pieces: [
    { ...lamb, count: 8, spread: 1.1 },
    { ...lamb, count: 3, spread: 0.36 },
    { ...apricots, count: 8, from: -57, spread: 1.26 },
    { ...apricots, count: 3, from: -20, spread: 0.55 },
  ],
  garnish: [
    { ...almonds, count: 26, spread: 0.9 },
    { food: "chopped-herb", of: "cilantro", count: 60, size: 1.2 },
    { food: "cilantro", zone: "center", count: 3, size: 1.6 },
  ],
  props: [
    { vessel: "pinch-bowl", color: 0x1e3468, nudge: { y: 590, x: -20 } },
    { ...almonds, in: "side", place: "heap", count: 46 },
  ],
};
