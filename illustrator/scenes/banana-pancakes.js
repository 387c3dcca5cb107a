const top = { x: -15, y: -72 };

export default {
  layout: { name: "plate", crop: "close", mirror: true },
  surface: { name: "planks", color: 0xf0d068 },
  vessel: { color: 0x2c7478, rim: 0xf0e8d4 },
  base: [{ food: "pancake-stack", of: "cassava flour", nudge: top }],
  garnish: [
    { food: "banana-slice", place: "ring", count: 6, spread: 0.52, size: 1.45, jitter: 8, nudge: top },
    { food: "banana-slice", size: 1.45, nudge: top },
    {
      food: "banana-slice",
      size: 1.35,
      at: [
        { x: 0.84, y: 0.42 },
        { x: 0.68, y: 0.66 },
        { x: -0.72, y: 0.62 },
      ],
    },
    { food: "dusting", of: "cinnamon", color: 0x8c4418, density: 0.22, spread: 0.6, nudge: top },
  ],
  props: [
    { prop: "napkin", color: 0xf8f2e4, accent: 0x2c7478, pattern: "dots" },
    { prop: "fork", metal: "steel" },
  ],
};
