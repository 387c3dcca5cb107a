const wing = { food: "chicken-wing", skin: [0xfcac48, 0xf47c20, 0xe05014, 0xb0300c, 0x6c1c08], size: 1.62 };
const sticks = { food: "baton", place: "row", count: 5, length: 230, width: 36, jitter: 14 };

export default {
  layout: { name: "platter", crop: { zoom: 1.12 } },
  surface: { name: "plaster", color: 0x28405c },
  pieces: [
    { ...sticks, of: "celery", color: 0xa8d064, zone: { x: 0.72, y: -0.26, width: 0.2, turn: 20 } },
    { ...sticks, of: "carrots", color: 0xf8841c, zone: { x: 0.68, y: 0.4, width: 0.18, turn: 55 } },
    {
      mix: [
        { ...wing, share: 2 },
        { ...wing, flat: true },
      ],
      at: [
        { x: -0.8, y: -0.04, turn: -110 },
        { x: -0.42, y: -0.62, turn: -20 },
        { x: 0.14, y: -0.68, turn: -25 },
        { x: -0.56, y: 0.5, turn: 160 },
        { x: -0.06, y: 0.7, turn: 10 },
        { x: 0.26, y: 0.26, turn: 70 },
        { x: 0.18, y: -0.24, turn: -30 },
        { x: -0.38, y: -0.06, turn: 120 },
        { x: -0.08, y: 0.16, turn: -70 },
      ],
    },
  ],
};
