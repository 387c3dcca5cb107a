export default {
  layout: { name: "platter", crop: { y: 440, zoom: 1.24 }, mirror: true },
  surface: { name: "plaster", color: 0x28385c },
  vessel: { rim: 0xc8a04c },
  pieces: [
    {
      food: "bacon-wrapped-date",
      size: 1.24,
      jitter: 10,
      turn: -14,
      at: [
        { x: -0.32, y: -0.52 },
        { x: 0.26, y: -0.54 },
        { x: -0.62, y: 0.04, turn: -16 },
        { turn: 10 },
        { x: 0.62, y: -0.04, turn: -20 },
        { x: -0.26, y: 0.56 },
        { x: 0.32, y: 0.54 },
      ],
    },
  ],
  garnish: [
    {
      food: "almond",
      size: 1.1,
      at: [
        { x: -0.03, y: -0.84, turn: 30 },
        { x: 0.03, y: 0.86, turn: 130 },
        { x: 0.68, y: 0.5, turn: -30 },
        { x: -0.64, y: 0.56, turn: 170 },
      ],
    },
    { food: "shred", of: "orange zest", color: 0xf8901c, length: 30, width: 5, count: 34 },
  ],
};
