export default {
  layout: { name: "two-bowls", crop: { x: 615, y: 466, zoom: 1.08 } },
  surface: { name: "planks", wood: "charred" },
  vessel: { name: "plate", color: 0xe8eef0, rim: 0x6a8ca4 },
  pieces: [
    { food: "pumpkin-pie", only: 0, toward: 235, span: 306, size: 0.85, nudge: { y: -22 } },
    { food: "pumpkin-pie", only: 1, toward: -35, span: 52, size: 0.85, nudge: { x: -165, y: 105 } },
  ],
  garnish: [
    { food: "dusting", of: "cinnamon", only: 0, color: 0x8a4014, density: 0.42, zone: { x: -0.15, y: -0.3, width: 0.6, height: 0.45 } },
    { food: "crumb", of: "cassava flour", only: 0, count: 14, zone: { x: 0.4, y: 0.65, width: 0.25, height: 0.25 } },
  ],
  props: [
    { prop: "napkin", color: 0xe8dcc4, accent: 0xa8401c, pattern: "windowpane" },
    { prop: "fork", turn: 25, nudge: { x: 10, y: 0 } },
  ],
};
