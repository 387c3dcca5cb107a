// A sauce or dip in a small bowl or open jar, with room around it for what went in.
export default {
  vessel: "bowl",
  crops: {
    whole: { zoom: 1.1 },
    close: { x: 590, zoom: 1.32 },
    offset: { x: 680, y: 430, zoom: 1.26 },
  },
  areas: {
    dish: { x: 570, y: 450, radius: 310 },
    cloth: { x: 760, y: 680, radiusX: 260, radiusY: 380, turn: 62 },
    cutlery: { x: 965, y: 620, radius: 60, turn: 18 },
    side: { x: 985, y: 200, radius: 115 },
    upper: { x: 195, y: 190, radius: 135 },
    lower: { x: 190, y: 700, radius: 135 },
  },
};
