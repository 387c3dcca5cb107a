export default {
  layout: { name: "platter", crop: { zoom: 1.12 } },
  surface: { name: "tiles", color: 0xe8a830 },
  vessel: { color: 0x1c6c84, rim: 0xf0e4c8 },
  pieces: [
    {
      food: "taco",
      size: 1.04,
      at: [
        { x: -0.44, y: 0.02, turn: 0 },
        { x: 0.46, y: 0.24, turn: 24 },
        { x: -0.12, y: 0.94, turn: 12, size: 1.12 },
      ],
    },
  ],
  props: [
    { food: "lime-slice", in: "side", size: 1.5, thickness: 26, nudge: { x: -40 } },
    { food: "lime-wedge", in: "upper", size: 1.6, turn: -30, nudge: { x: 30, y: 10 } },
  ],
};
