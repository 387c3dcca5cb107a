export default {
  layout: { name: "small-bowl", crop: { x: 630, zoom: 1.2 } },
  surface: { name: "planks", wood: "ash" },
  vessel: { name: "open-jar", color: 0x6c2010, size: 1.06 },
  base: [{ food: "mash", of: "tomato paste", color: 0x84260e, gloss: 1, thickness: 20, sweeps: 2, spread: 1.02 }],
  garnish: [{ food: "black-pepper", count: 70 }],
  props: [
    { prop: "napkin", color: 0xc03028, pattern: "gingham" },
    { prop: "basting-brush", color: 0x84260e, size: 1.15, turn: -8, nudge: { x: 25, y: -130 } },
  ],
};
