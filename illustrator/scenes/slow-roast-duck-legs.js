export default {
  layout: { name: "baking-dish", crop: { zoom: 1.08 }, mirror: true },
  surface: { name: "linen", color: 0x5a2c44 },
  vessel: { corner: 375, handles: true, rim: 0xe8dcc4 },
  base: [
    { food: "pool", of: "oranges", color: 0xe8a030, spread: 0.92 },
    {
      mix: [
        { food: "chunk", of: "turnips", color: 0xf0c870, browning: 0.35, size: 1.15 },
        { food: "chunk", of: "carrots", color: 0xf07414, width: 58, size: 1.15 },
      ],
      place: "heap",
      count: 76,
      spread: 1.18,
    },
  ],
  pieces: [
    {
      food: "duck-leg",
      size: 1.2,
      at: [
        { x: -0.48, y: -0.22, turn: -128 },
        { x: 0.1, y: -0.36, turn: -24 },
        { x: 0.48, y: 0.24, turn: 52 },
        { x: -0.1, y: 0.38, turn: 156 },
      ],
    },
  ],
  garnish: [
    { food: "thyme", size: 1.2, at: [{ turn: -30 }, { x: 0.72, y: -0.2, turn: 60 }, { x: -0.72, y: 0.24, turn: 230 }] },
    { food: "salt-flake", count: 36, spread: 0.6 },
  ],
  props: [
    {
      food: "orange-slice",
      in: "table",
      size: 1.2,
      thickness: 30,
      at: [
        { x: -0.78, y: -0.74 },
        { x: 0.78, y: 0.74 },
      ],
    },
  ],
};
