export default {
  layout: { name: "bowl", crop: { x: 630, zoom: 1.12 } },
  surface: { name: "plaster", color: 0xd85a72 },
  vessel: { color: 0xf6eedc, rim: 0x2860a8 },
  base: [{ food: "carnitas", place: "heap", count: 38, spread: 1.1, size: 1.2 }],
  pieces: [{ food: "carnitas", place: "heap", count: 15, spread: 0.95, size: 1.35 }],
  garnish: [
    { food: "chopped-herb", of: "cilantro", count: 60, size: 1.3, spread: 0.8 },
    { food: "cilantro", count: 6, size: 1.6, spread: 0.7 },
    {
      food: "lime-wedge",
      size: 1.7,
      at: [
        { x: 0.74, y: 0.3, turn: -65 },
        { x: 0.46, y: 0.66, turn: -25 },
      ],
    },
  ],
  props: [
    { food: "orange-slice", in: "cutlery", size: 1.3, thickness: 34, nudge: { y: 110 } },
    { food: "lime-slice", in: "side", size: 1.4, thickness: 30, nudge: { y: 60 } },
    { food: "cilantro", in: "lower", count: 2, size: 1.8 },
  ],
};
