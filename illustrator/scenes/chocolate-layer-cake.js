export default {
  layout: { name: "plate", mirror: true, crop: { x: 610, zoom: 1.06 } },
  surface: { name: "plaster", color: 0x88c0bc },
  vessel: { color: 0xfaf4ea, rim: 0xc8a050 },
  pieces: [{ food: "chocolate-cake", toward: 276, span: 284, size: 1.16, nudge: { y: -112 } }],
  garnish: [
    {
      food: "crumb",
      radius: 3.6,
      vary: 0.5,
      of: "cocoa powder",
      color: 0x44200f,
      count: 26,
      zone: { x: -0.06, y: 0.74, width: 0.36, height: 0.2 },
    },
  ],
  props: [{ prop: "napkin", color: 0xe8849c, pattern: "dots" }, { prop: "fork" }],
};
