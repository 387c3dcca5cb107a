export default {
  layout: { name: "bowl", crop: { x: 620, zoom: 1.12 } },
  surface: { name: "tiles", color: 0x48a088 },
  vessel: { color: 0xe8b030, rim: 0xb87818 },
  base: [{ food: "puree", of: "green plantains", color: 0xecd8b0, ripple: 4 }],
  garnish: [
    { food: "dusting", of: "cinnamon", color: 0x94501c, density: 0.45, zone: { x: -0.25, y: -0.15, width: 0.45, height: 0.6, turn: 25 } },
    {
      food: "strawberry-slice",
      place: "fan",
      count: 7,
      from: -70,
      to: 110,
      zone: { x: 0.46, y: 0.16, width: 0.54, height: 0.54 },
      size: 1.5,
    },
  ],
  props: [{ prop: "spoon" }, { food: "strawberry", in: "side", size: 1.5, turn: 120, nudge: { x: -20, y: 20 } }],
};
