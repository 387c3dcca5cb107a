const bread = { food: "sandwich-loaf", of: "almond flour", size: 1.2, nudge: { y: 30 } };

export default {
  layout: { name: "baking-dish", crop: { zoom: 1.08 } },
  surface: { name: "plaster", color: 0x8cb4c8 },
  vessel: { name: "board", wood: "walnut", turn: -14 },
  pieces: [
    { ...bread, length: 290, at: { x: 0.02, y: -0.1, turn: 9 } },
    {
      ...bread,
      at: [
        { x: -0.22, y: 0.04, turn: 6 },
        { x: -0.48, y: 0.2, turn: 0 },
      ],
    },
  ],
  garnish: [
    {
      food: "crumb",
      radius: 3.6,
      vary: 0.5,
      of: "almond flour",
      color: 0xf4d898,
      count: 30,
      zone: { x: 0.4, y: 0.65, width: 0.4, height: 0.25 },
    },
  ],
  props: [
    { prop: "napkin", color: 0xf6f0e2, accent: 0xc04830 },
    { prop: "knife", in: "dish", wood: "oak", at: { x: 0.5, y: 0.8, turn: -102 } },
  ],
};
