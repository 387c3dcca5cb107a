const drumsticks = {
  food: "chicken-leg",
  thigh: false,
  skin: [0xf0a838, 0xd06c18, 0xa43c0e, 0x6a200a, 0x381006],
  size: 1.42,
  place: "row",
  count: 3,
  jitter: 10,
};

export default {
  layout: { name: "sheet-pan", crop: { zoom: 1.06 }, mirror: true },
  surface: { name: "planks", color: 0x7cb4a0 },
  base: [
    { vessel: "parchment", turn: -1 },
    { food: "juices", of: "honey", color: 0xeeb04c, spread: 0.92 },
  ],
  pieces: [
    { ...drumsticks, zone: { x: -0.14, y: 0.18, width: 0.9 }, turn: 10 },
    { ...drumsticks, zone: { x: 0.17, y: -0.18, width: 0.9 }, turn: 190 },
  ],
  garnish: [
    {
      food: "orange-wedge",
      size: 1.15,
      at: [
        { x: -0.78, y: -0.74, turn: 160 },
        { x: 0.78, y: 0.78, turn: -20 },
      ],
    },
  ],
};
