export default {
  layout: { name: "plate", crop: { x: 640, zoom: 1.06 } },
  surface: { name: "plaster", color: 0xd4587c },
  vessel: { name: "board", wood: "walnut" },
  base: [
    { food: "plantain-chip", place: "ring", count: 17, spread: 1.36, turn: 50, jitter: 18 },
    { food: "plantain-chip", place: "ring", count: 9, spread: 1.26, turn: -35, jitter: 26 },
    { vessel: "bowl", as: "dip", spread: 0.6, color: 0x30343a, rim: 0x54585e },
  ],
  pieces: [
    { food: "guacamole", in: "dip", spread: 0.96 },
    { food: "chunk", of: "avocado", in: "dip", color: 0xbcd458, browning: 0, gloss: 0.4, count: 14, size: 0.48, spread: 0.9 },
  ],
  garnish: [
    { food: "dice", of: "shallot", in: "dip", color: 0xf2e0e4, skin: 0xa84478, count: 20, size: 0.36 },
    { food: "chopped-herb", of: "cilantro", in: "dip", count: 44 },
    { food: "cilantro", in: "dip", count: 3, spread: 0.4, size: 1.4 },
  ],
  props: [
    { food: "avocado-half", in: "side", turn: -60, nudge: { x: 10, y: 60 } },
    { food: "lime-slice", in: "cutlery", thickness: 30, size: 1.4, nudge: { y: 170 } },
  ],
};
