const loaf = { x: -0.5, width: 0.48, height: 0.62 };

export default {
  layout: "board",
  surface: { name: "plaster", color: 0x5f7f78 },
  base: [{ vessel: "parchment", zone: { height: 0.88, turn: -2 } }],
  pieces: [
    { food: "banana-loaf", zone: loaf, size: 1.04 },
    {
      food: "walnut-loaf-slice",
      size: 1.08,
      at: [
        { x: 0.8, y: 0.2, turn: 16 },
        { x: 0.58, y: -0.08, turn: 7 },
        { x: 0.36, y: 0.06 },
      ],
    },
  ],
  garnish: [
    { food: "walnut", place: "grid", count: 10, columns: 5, zone: { ...loaf, height: 0.8 }, jitter: 14, turn: 50 },
    { food: "crumb", of: "almond flour", count: 50, zone: { x: 0.3, y: 0.9, width: 0.65, height: 0.25 } },
  ],
  props: [
    { prop: "napkin", color: 0xf3ecdd, accent: 0x7b4626 },
    { food: "banana-slice", in: "upper", place: "row", count: 3, spread: 0.85, size: 1.1, jitter: 10 },
    { food: "walnut", in: "lower", count: 3, size: 1.2 },
  ],
};
