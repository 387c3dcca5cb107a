const served = { x: 0.58, y: 0.5, width: 0.42, height: 0.5 };

export default {
  layout: { name: "baking-dish", crop: { zoom: 1.05 } },
  surface: { name: "planks", wood: "charred" },
  vessel: { rim: 0x2e6c50, corner: 110, handles: true },
  base: [
    { food: "sauce", of: "beef broth", color: 0x7c3a16, oil: 0xa85418, lumps: 0 },
    {
      mix: [
        { food: "ground-meat", of: "ground lamb", color: 0x8a4a24, size: 1.2, share: 4 },
        { food: "dice", of: "carrots", color: 0xf08020, size: 0.7 },
      ],
      count: 100,
      zone: served,
    },
  ],
  pieces: [{ food: "forked-potato" }],
  garnish: [
    { food: "rosemary", size: 1.4, at: { x: -0.15, y: -0.1, turn: -30 } },
    { food: "black-pepper", count: 100 },
  ],
  props: [{ prop: "napkin", accent: 0x2e6c50 }],
};
