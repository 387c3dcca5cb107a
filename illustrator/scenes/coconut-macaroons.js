export default {
  layout: { name: "plate", crop: "close", mirror: true },
  surface: { name: "tiles", color: 0xf2c8c4 },
  vessel: { color: 0x1f6f86, rim: 0x164c5c },
  pieces: [
    {
      food: "macaroon",
      size: 1.15,
      at: [
        { x: -0.36, y: -0.6 },
        { x: 0.36, y: -0.62 },
        { x: -0.7, y: -0.02 },
        { x: 0.7, y: -0.04 },
        { y: -0.04 },
        { x: -0.36, y: 0.58 },
        { x: 0.38, y: 0.56 },
      ],
    },
  ],
  props: [
    { vessel: "pinch-bowl", color: 0x8a5a34, nudge: { x: 20, y: 50 } },
    { food: "shred", of: "shredded coconut", in: "side", color: 0xfffcf2, length: 40, width: 4, count: 420 },
    { prop: "honey-dipper", nudge: { x: 10, y: 40 } },
  ],
};
