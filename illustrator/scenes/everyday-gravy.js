const gravy = { of: "chicken bone broth", color: 0xa06834 };

export default {
  layout: { name: "upright", crop: { x: 620 } },
  surface: { name: "wall", color: 0x3c5c50, wood: "oak", horizon: 570 },
  vessel: { name: "sauce-boat", color: 0xf2ead8, nudge: { y: 15 } },
  base: [{ food: "pool", ...gravy, spread: 1.3 }],
  garnish: [
    { food: "pouring-spoonful", ...gravy, drop: 210, size: 1.25, nudge: { x: 10, y: 15 } },
    { food: "chopped-herb", of: "thyme", count: 22, size: 0.8, zone: { x: 0.2, y: 0.1, width: 0.7, height: 0.5 } },
    { food: "black-pepper", count: 50, zone: { x: 0.2, y: 0.1, width: 0.7, height: 0.5 } },
  ],
  props: [
    {
      food: "thyme",
      in: "left",
      size: 1.7,
      at: [
        { x: 0.2, turn: -30 },
        { x: 0.5, y: 0.5, turn: -8 },
      ],
    },
    { food: "thyme", in: "right", size: 1.5, turn: 200, nudge: { y: 50 } },
  ],
};
