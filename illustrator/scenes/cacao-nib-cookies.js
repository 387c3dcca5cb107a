export default {
  layout: { name: "batch", crop: { zoom: 1.07 } },
  surface: { name: "plaster", color: 0x7fb0c4 },
  vessel: "cooling-rack",
  pieces: [
    {
      food: "cacao-nib-cookie",
      size: 1.06,
      at: [
        { x: -0.68, y: -0.5 },
        { x: 0.02, y: -0.58, turn: 70 },
        { x: 0.72, y: -0.44, turn: 140 },
        { x: -0.7, y: 0.5, turn: 200 },
        { x: 0.66, y: 0.56, turn: 20 },
        { x: 0.02, y: 0.6, turn: 300 },
        { x: -0.08, y: 0.04, turn: 100, size: 1.08 },
      ],
    },
  ],
  garnish: [{ food: "crumb", of: "cacao nibs", color: 0x4a2616, count: 36, in: "table", size: 1.2 }],
};
