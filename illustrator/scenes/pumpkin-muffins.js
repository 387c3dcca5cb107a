export default {
  layout: { name: "platter", crop: { zoom: 1.14 } },
  surface: { name: "linen", color: 0xd8c4a0 },
  vessel: { color: 0x2c4858, rim: 0xc8a45c },
  pieces: [
    {
      food: "muffin",
      of: "pumpkin purée",
      colors: [0xfcc058, 0xf09830, 0xd0701c, 0x9c4814, 0x64280c],
      turn: 17,
      size: 1.08,
      at: [
        { x: 0.58, y: -0.3 },
        { x: 0.02, y: -0.66 },
        { x: -0.56, y: -0.5 },
        { x: 0.26, y: 0.46, size: 1.1 },
        { x: -0.44, y: 0.3, size: 1.1 },
      ],
    },
  ],
  props: [{ prop: "napkin", color: 0xb85424, pattern: "gingham" }],
};
