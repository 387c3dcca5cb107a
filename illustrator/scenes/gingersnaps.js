export default {
  layout: { name: "plate", crop: "close" },
  surface: { name: "planks", color: 0x2c5440 },
  vessel: { rim: 0xb03028 },
  pieces: [
    { food: "gingersnap", place: "ring", count: 7, size: 0.86, spread: 1.16, jitter: 8 },
    { food: "gingersnap", size: 0.94 },
  ],
  props: [
    { prop: "napkin", color: 0xb03028, pattern: "windowpane" },
    { vessel: "pinch-bowl", nudge: { x: -40, y: 40 }, spread: 0.85 },
    { food: "powder-heap", of: "ground ginger", in: "side", color: 0xd8a858 },
  ],
};
