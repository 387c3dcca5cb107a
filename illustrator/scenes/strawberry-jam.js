const jam = { food: "liquid", of: "strawberries", colors: [0x780814, 0xb41424, 0xdc3c3c], specks: 0xf0b860 };

export default {
  layout: { name: "upright", crop: { x: 590, y: 500, zoom: 1.16 } },
  surface: { name: "wall", color: 0xb8d8e0, wood: "whitewashed", horizon: 560 },
  vessel: { short: true, fill: 0.95 },
  base: [jam],
  pieces: [
    { food: "strawberry-slice", count: 22, size: 1.1, spread: 1.1, evenness: 14 },
    { ...jam, opacity: 0.68 },
  ],
  props: [
    {
      food: "strawberry",
      in: "right",
      size: 1.9,
      at: [
        { x: -0.5, y: -0.9, turn: 70 },
        { x: -0.7, y: 0.3, turn: 160 },
      ],
    },
    { food: "strawberry", in: "left", size: 2.1, at: { x: 0.5, y: 0.1, turn: 50 } },
  ],
};
