export default {
  layout: { name: "plate", crop: "close" },
  surface: { name: "tiles", color: 0xe8e4d8, grout: 0xa8b8c8 },
  vessel: { color: 0x2c3c44, rim: 0xf0e8d4 },
  base: [
    { food: "pool", of: "cherry tomatoes", color: 0xe06424, spread: 0.8 },
    { food: "tagliatelle", of: "cassava flour" },
    { food: "tagliatelle", of: "cassava flour", strands: 12, spread: 0.6 },
    { food: "juices", of: "cherry tomatoes", color: 0xffd0a0, spread: 0.75 },
  ],
  pieces: [{ food: "tomato-half", count: 15, spread: 0.85, evenness: 14 }],
  garnish: [
    { food: "basil", size: 1.05 },
    { food: "leaf", of: "fresh basil", place: "ring", count: 4, size: 0.6, jitter: 40 },
  ],
  props: [
    { prop: "fork" },
    {
      food: "whole-tomato",
      in: "side",
      size: 0.55,
      at: [
        { x: -0.5, y: 0.1 },
        { x: 0.2, y: 0.7, turn: 40 },
      ],
    },
  ],
};
