export default {
  layout: { name: "plate", crop: { x: 600, zoom: 1.06 }, mirror: true },
  surface: { name: "tiles", color: 0xcc6a40 },
  vessel: { color: 0x24448c, rim: 0xf0e4c8 },
  pieces: [
    {
      food: "griddled-tortilla",
      size: 1.12,
      at: [
        { x: 0.16, y: 0.12 },
        { x: -0.2, y: 0.06 },
        { x: 0.12, y: -0.16 },
        { x: -0.1, y: -0.14 },
      ],
    },
    { food: "griddled-tortilla", folded: true, at: [{ x: 0.36, y: 0.62, turn: -32 }], size: 1.08 },
  ],
  props: [{ prop: "napkin", color: 0xf6eedc, accent: 0x1f8a80 }],
};
