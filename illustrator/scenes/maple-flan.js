export default {
  layout: { name: "plate", crop: { x: 615, zoom: 1.1 } },
  surface: { name: "slate", color: 0x4c3c5c },
  vessel: { name: "plate", color: 0xfaf8f2, rim: 0xc8a050 },
  pieces: [{ food: "flan", size: 1.1, nudge: { y: -20 } }],
  props: [{ prop: "spoon" }],
};
