export default {
  layout: { name: "plate", crop: { x: 620, zoom: 1.08 } },
  surface: { name: "linen", color: 0x9cb4d8 },
  vessel: "pie-dish",
  base: [{ food: "baked-custard", colors: [0xfff2c4, 0xf9dc90, 0xeab254, 0xc87c30, 0x96501c] }],
  pieces: [{ food: "cherry", baked: true, place: "heap", count: 27, spread: 1.1, size: 1.12 }],
  garnish: [{ food: "almond", sliced: true, count: 22, size: 0.85 }],
  props: [
    { prop: "napkin", color: 0xfaf4ea, accent: 0xb42438 },
    {
      food: "cherry",
      in: "cutlery",
      size: 1.2,
      at: [
        { x: -0.3, y: 0.6, turn: -65 },
        { x: 1.2, y: 0.9, turn: -105 },
        { x: -1.4, y: 3.4, turn: -20 },
      ],
    },
    { food: "cherry", in: "upper", size: 1.2, turn: -30 },
  ],
};
