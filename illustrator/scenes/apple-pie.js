const pie = { food: "covered-pie", of: "apples", colors: [0xfce8a0, 0xf4cc70, 0xe8ac48], juice: 0xa85a1c };

export default {
  layout: { name: "plate", crop: { x: 630, zoom: 1.06 } },
  surface: { name: "planks", wood: "whitewashed" },
  vessel: { color: 0x2c4c7c, rim: 0xe8e0cc },
  pieces: [{ ...pie, toward: 268, span: 276, nudge: { y: -40 } }],
  garnish: [{ food: "crumb", radius: 3.6, vary: 0.5, of: "cassava flour", count: 16, zone: { y: 0.8, width: 0.3, height: 0.2 } }],
  props: [
    { prop: "napkin", color: 0xc03430, pattern: "gingham" },
    { food: "apple-half", in: "side", size: 1.1, turn: 115, nudge: { x: -10, y: 40 } },
    { food: "apple-wedge", in: "cutlery", size: 1.2, at: [{ turn: -60 }, { x: -0.3, y: 2.4, turn: -35 }] },
  ],
};
