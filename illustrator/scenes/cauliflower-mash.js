export default {
  layout: { name: "bowl", mirror: true, crop: { x: 650, zoom: 1.1 } },
  surface: { name: "slate", color: 0x34484c },
  vessel: { color: 0x4c9490, rim: 0xd8c8a0 },
  base: [{ food: "whipped-swirl", of: "cauliflower", color: 0xf8f2dc, gloss: 0.3, spread: 0.94 }],
  pieces: [
    { food: "swirl", of: "butter", color: 0xf8cc48, spread: 0.7 },
    { food: "butter-pat", turn: 25 },
  ],
  garnish: [{ food: "chive", count: 50, spread: 0.85, size: 1.4 }],
  props: [
    {
      food: "cauliflower-floret",
      in: "cutlery",
      size: 1.6,
      at: [
        { y: -1.6, turn: -110 },
        { x: 0.4, y: 2, turn: -40 },
      ],
    },
    { food: "garlic-clove", in: "side", count: 2, size: 1.6 },
  ],
};
