export default {
  layout: { name: "baking-dish", crop: { x: 720, y: 460, zoom: 0.96 } },
  surface: { name: "planks", wood: "whitewashed" },
  vessel: { color: 0xf6c232, rim: 0xe8a418, corner: 110 },
  base: [{ vessel: "paper-cup", place: "grid", count: 6, columns: 3, spread: 0.96, jitter: 6 }],
  pieces: [{ food: "cocoa-bite", size: 1.12 }],
  props: [
    { vessel: "pinch-bowl", color: 0x3a78a8, nudge: { x: -20, y: 60 } },
    { food: "powder-heap", of: "cocoa powder", in: "side", color: 0x70401f },
    {
      food: "medjool-date",
      in: "cutlery",
      size: 1.2,
      at: [
        { x: -0.5, y: -1.4, turn: 50 },
        { x: -0.8, y: 1.3, turn: -40 },
      ],
    },
  ],
};
