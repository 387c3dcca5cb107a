const dressing = { food: "liquid", of: "mayonnaise", color: 0xf2e2b4, specks: 0x54402c };

export default {
  layout: { name: "upright", crop: { y: 470, zoom: 1.08 } },
  surface: { name: "wall", color: 0x38587c, horizon: 590 },
  vessel: { name: "pitcher", size: 0.95, nudge: { x: 20, y: 10 } },
  base: [dressing],
  pieces: [{ food: "black-pepper", count: 150, size: 1.3, spread: 1.2 }],
  props: [
    { food: "lemon-slice", in: "right", thickness: 20, size: 1.9, nudge: { x: -30, y: -70 } },
    { food: "lemon-wedge", in: "right", size: 1.6, turn: -15, nudge: { x: -110, y: 50 } },
    {
      food: "anchovy",
      in: "left",
      size: 1.7,
      at: [
        { x: 0.5, y: -0.3, turn: -20 },
        { x: 0.6, y: 0.1, turn: -12 },
      ],
    },
    { food: "garlic-clove", in: "left", size: 1.7, nudge: { x: 130, y: 90 } },
  ],
};
