// Cookies, bars and other small bakes, on parchment or a cooling rack.
export default {
  vessel: "parchment",
  crops: { whole: { zoom: 1.05 }, close: { zoom: 1.3 }, offset: { x: 760, y: 480, zoom: 1.04 } },
  areas: {
    dish: { x: 600, y: 450, radiusX: 505, radiusY: 370, turn: 4 },
    cloth: { x: 1090, y: 690, radiusX: 250, radiusY: 330, turn: -16 },
    cutlery: { x: 1200, y: 620, radius: 60, turn: 8 },
    side: { x: 1230, y: 190, radius: 92 },
    upper: { x: 1220, y: 180, radius: 85 },
    lower: { x: 1130, y: 830, radius: 55 },
  },
};
