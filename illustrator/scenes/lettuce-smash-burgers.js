export default {
  layout: { name: "plate", crop: { x: 570, zoom: 1.1 } },
  surface: { name: "planks", wood: "ash" },
  vessel: { color: 0x22344c, rim: 0xf2ead8 },
  pieces: [{ food: "lettuce-burger", size: 1.2, turn: -5 }],
  props: [{ prop: "napkin", color: 0xcc3428, pattern: "gingham" }],
};
