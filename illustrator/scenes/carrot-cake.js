export default {
  layout: { name: "plate", crop: { x: 620, zoom: 1.06 } },
  surface: { name: "plaster", color: 0xf0c4a4 },
  vessel: { color: 0x4c8a86, rim: 0x2e5c5a },
  pieces: [{ food: "carrot-cake", toward: 262, span: 292, size: 1.18, nudge: { x: -4, y: -80 } }],
  garnish: [
    {
      food: "cashew",
      size: 1.15,
      at: [
        { x: -0.56, y: 0.18, turn: 40 },
        { x: -0.8, y: -0.2, turn: 90 },
        { x: -0.58, y: -0.64, turn: 140 },
        { x: -0.18, y: -0.82, turn: 170 },
        { x: 0.26, y: -0.79, turn: 200 },
        { x: 0.66, y: -0.52, turn: 230 },
        { x: 0.74, y: -0.04, turn: 290 },
      ],
    },
    { food: "shred", of: "carrot", color: 0xf6801a, length: 80, count: 14, zone: { x: -0.03, y: -0.47, width: 0.2, height: 0.09 } },
  ],
  props: [{ prop: "napkin", color: 0xf8f2e6, accent: 0xe07a2c, pattern: "dots" }, { prop: "knife" }],
};
