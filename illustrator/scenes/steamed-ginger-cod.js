const fillets = [-0.57, 0, 0.57].map((x) => ({ x, width: 0.13, height: 0.22 }));

export default {
  layout: { name: "platter", crop: { zoom: 1.05 } },
  surface: { name: "planks", wood: "charred" },
  vessel: { color: 0xa9cdbc, rim: 0x4f8672 },
  base: [{ food: "broth", of: ["fish sauce", "sesame oil"], color: 0xa05a16, fat: 0xe4a840, spread: 0.95 }],
  pieces: [{ food: "cod-fillet", place: "row", count: 3, spread: 0.86, size: 1.28, jitter: 12, turn: 6 }],
  garnish: [
    ...fillets.map((zone) => ({
      zone,
      count: 24,
      mix: [
        { food: "shred", of: "scallion greens", color: 0x48a02c, length: 150, width: 9, curl: 0.3, share: 2 },
        { food: "baton", of: "fresh ginger", color: 0xdcc078, length: 110, width: 6 },
      ],
    })),
    { food: "cilantro", place: "ring", count: 6, from: -58, spread: 1.35, size: 1.7, jitter: 14 },
  ],
  props: [
    { prop: "chopsticks", wood: "ash", nudge: { x: 130, y: -30 }, turn: -8 },
    { food: "ginger", in: "upper", turn: -35, nudge: { x: 15, y: 15 } },
  ],
};
