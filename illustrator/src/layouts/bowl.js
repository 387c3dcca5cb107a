export default {
  vessel: "bowl",
  crops: {
    whole: { x: 610, zoom: 1.06 },
    close: { x: 630, zoom: 1.24 },
    offset: { x: 700, y: 410, zoom: 1.22 },
  },
  areas: {
    dish: { x: 560, y: 450, radius: 400 },
    cloth: { x: 1030, y: 600, radiusX: 250, radiusY: 330, turn: 14 },
    cutlery: { x: 1040, y: 600, radius: 60, turn: 8 },
    side: { x: 1050, y: 150, radius: 100 },
    upper: { x: 110, y: 160, radiusX: 75, radiusY: 125 },
    lower: { x: 135, y: 760, radius: 95 },
  },
};
