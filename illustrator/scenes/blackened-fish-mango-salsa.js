const salsa = { x: 0.36, y: 0.5, width: 0.72, height: 0.44, turn: -35 };

export default {
  layout: { name: "plate", crop: "close", mirror: true },
  surface: { name: "planks", wood: "whitewashed" },
  vessel: { color: 0x58bcc0, rim: 0x1f7a84 },
  pieces: [
    {
      food: "blackened-fillet",
      size: 1.15,
      at: [
        { x: -0.24, y: -0.57, turn: -30, size: 0.92 },
        { x: -0.04, y: -0.02, turn: -33, size: 1.08 },
      ],
    },
    { food: "dice", of: "mango", color: 0xffbe1c, zone: salsa, place: "heap", count: 62, size: 1.15 },
  ],
  garnish: [
    { food: "scallion-ring", zone: salsa, count: 14 },
    { food: "chopped-herb", of: "cilantro", zone: salsa, count: 30 },
    { food: "cilantro", zone: salsa, count: 2, size: 1.5, spread: 0.6 },
    { food: "lime-wedge", at: { x: -0.4, y: 0.76, turn: 25 }, size: 1.25 },
  ],
  props: [{ prop: "napkin", color: 0xec7a50, accent: 0xf6efe0 }, { prop: "fork" }],
};
