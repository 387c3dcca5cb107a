export default {
  layout: { name: "plate", crop: { x: 660, zoom: 1.08 }, mirror: true },
  surface: "marble",
  vessel: { color: 0x2c5644 },
  base: [{ food: "squash-strands" }],
  pieces: [
    { food: "sauce", of: "crushed tomatoes", spooned: true, spread: 0.6, lumps: 30 },
    {
      mix: [
        { food: "ground-meat", of: "ground beef", color: 0xa45424, share: 6 },
        { food: "ground-meat", of: "ground beef", color: 0x88441c, share: 3 },
        { food: "chunk", of: "crushed tomatoes", color: 0xcc3814, size: 0.42, browning: 0, share: 3 },
      ],
      place: "heap",
      count: 150,
      spread: 0.7,
    },
    { food: "dice", of: "carrot", color: 0xee7c1c, count: 18, size: 0.42, spread: 0.52 },
    { food: "dice", of: "celery", color: 0xa8ac44, count: 12, size: 0.38, spread: 0.52 },
  ],
  props: [
    { prop: "napkin", color: 0xb84a2c, pattern: "windowpane" },
    { prop: "fork", metal: "steel", nudge: { y: 130 } },
    { food: "spaghetti-squash-half", in: "side", nudge: { x: -20, y: 70 } },
  ],
};
