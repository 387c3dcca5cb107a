export default {
  layout: { name: "plate", crop: { x: 600, zoom: 1.16 } },
  surface: { name: "planks", wood: "walnut" },
  vessel: { color: 0x2c5c50, rim: 0xe0d0a8 },
  base: [{ food: "sauce", of: "crushed tomatoes", spooned: true, lumps: 30, zone: { y: 0.36, width: 0.86, height: 0.54 } }],
  pieces: [{ food: "lasagna", of: ["ground beef", "cashews"], size: 1.12, nudge: { y: -110 } }],
  garnish: [
    { food: "basil", size: 1.05, nudge: { y: -125 } },
    { food: "chopped-herb", of: "oregano", count: 40, size: 0.7, zone: { y: -0.3, width: 0.7, height: 0.4 } },
  ],
  props: [
    { prop: "napkin", color: 0xc03828, pattern: "gingham" },
    { prop: "fork", metal: "steel", nudge: { x: -20 } },
  ],
};
