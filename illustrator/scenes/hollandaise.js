const sauce = { of: ["butter", "egg yolks"], color: 0xfcdc6c };

export default {
  layout: { name: "upright", crop: { x: 620 } },
  surface: { name: "wall", color: 0xc4b8dc, horizon: 580 },
  vessel: { name: "sauce-boat", color: 0x30588c, nudge: { y: 15 } },
  base: [{ food: "pool", ...sauce, spread: 1.3 }],
  garnish: [
    { food: "dusting", of: "cayenne pepper", color: 0xc83c14, zone: { x: 0.45, y: 0.15, width: 0.3, height: 0.4 }, density: 0.4 },
    { food: "pouring-spoonful", ...sauce, drop: 210, size: 1.25, nudge: { x: 10, y: 15 } },
  ],
  props: [
    { food: "lemon-slice", in: "left", thickness: 20, size: 1.6, nudge: { x: 10, y: -50 } },
    { food: "yolk-in-shell", in: "left", size: 1.15, nudge: { x: 150, y: 70 } },
    {
      food: "butter-pat",
      in: "right",
      at: [
        { x: 0.3, turn: 15 },
        { x: -0.3, y: 0.4, turn: -12 },
      ],
      size: 1.4,
    },
  ],
};
