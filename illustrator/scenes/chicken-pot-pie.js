const filling = [
  { food: "chunk", of: "chicken thighs", color: 0xecc898, size: 0.95, fiber: 0.7, browning: 0.2 },
  { food: "dice", of: "carrots", color: 0xf4841c, size: 1.25 },
  { food: "dice", of: "celery", color: 0x9cc050, size: 1 },
];

export default {
  layout: { name: "plate", mirror: true, crop: { x: 610, zoom: 1.06 } },
  surface: { name: "planks", color: 0x486c8c },
  vessel: "pie-dish",
  base: [
    { food: "puree", of: "coconut milk", color: 0xfcecc0 },
    { mix: filling, count: 26, zone: { x: 0.2, y: 0.58, width: 0.55, height: 0.42 } },
  ],
  pieces: [
    {
      food: "covered-pie",
      of: "cassava flour",
      colors: [0xf4841c, 0xf4dcb4, 0xecc898, 0x9cc050],
      juice: 0xfcecc0,
      toward: 250,
      span: 280,
      depth: 44,
      size: 1.06,
      nudge: { y: -12 },
    },
  ],
  garnish: [{ food: "chopped-herb", of: "thyme", count: 50, size: 0.6, spread: 0.85 }],
  props: [{ prop: "napkin", color: 0xf4ecd8, accent: 0xd88c28 }, { prop: "wooden-spoon" }],
};
