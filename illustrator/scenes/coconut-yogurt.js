export default {
  layout: { name: "trio", mirror: true, crop: { x: 610, zoom: 1.05 } },
  surface: { name: "planks", color: 0x4c88a8 },
  vessel: { name: "open-jar", color: 0xc4dce0 },
  base: [{ food: "whipped-swirl", of: "coconut milk", color: 0xfaf6ec }],
  props: [
    { prop: "napkin", color: 0xf0c850, pattern: "gingham" },
    { prop: "spoon", size: 0.85, nudge: { x: 15, y: 30 } },
  ],
};
