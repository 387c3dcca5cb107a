export default {
  layout: { name: "upright", crop: { x: 580, y: 470, zoom: 1.06 } },
  surface: { name: "wall", color: 0xb4c4a8, wood: "charred", horizon: 560 },
  vessel: "shallow-bowl",
  base: [{ food: "pool", of: "dried hibiscus", color: 0x9c1430 }],
  pieces: [
    {
      food: "poached-pear",
      nudge: { y: -205 },
      size: 1.4,
      at: [
        { x: -0.6, y: -0.05, turn: -6, size: 0.92 },
        { x: 0.6, y: -0.05, turn: 7, size: 0.9 },
        { y: 0.3, size: 1.08 },
      ],
    },
  ],
  garnish: [
    { food: "cinnamon-stick", at: { x: 0.6, y: 0.5, turn: -18 }, size: 1.1 },
    { food: "star-anise", at: { x: -0.55, y: 0.45 }, size: 1.25 },
  ],
};
