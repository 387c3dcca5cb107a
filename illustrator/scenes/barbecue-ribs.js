export default {
  layout: { name: "board", crop: { x: 590, zoom: 1.1 } },
  surface: { name: "planks", wood: "charred" },
  vessel: { wood: "ash" },
  base: [{ food: "juices", of: "barbecue sauce", color: 0xe09050, spread: 0.9 }],
  pieces: [
    { food: "rib-rack", bones: 5, size: 1.3, at: { x: -0.36 } },
    {
      food: "rib-rack",
      bones: 1,
      size: 1.3,
      at: [
        { x: 0.46, y: 0.04, turn: -5 },
        { x: 0.82, y: -0.08, turn: -13 },
      ],
    },
  ],
  garnish: [{ food: "black-pepper", count: 120 }],
  props: [
    { prop: "napkin", color: 0xc03028, pattern: "gingham" },
    { vessel: "pinch-bowl", nudge: { x: -50, y: -20 } },
    { food: "puree", of: "barbecue sauce", in: "side", color: 0x84260e, gloss: 1 },
  ],
};
