// Two drinks or jars from the side. The far one is painted first.
export default {
  vessel: "glass",
  crops: {
    whole: {},
    close: { x: 630, y: 430, zoom: 1.1 },
    offset: { x: 530, y: 440, zoom: 1.08 },
  },
  areas: {
    dish: [
      { x: 845, y: 410, radiusX: 145, radiusY: 233 },
      { x: 470, y: 510, radiusX: 190, radiusY: 305 },
    ],
    left: { x: 150, y: 720, radiusX: 135, radiusY: 160 },
    right: { x: 920, y: 770, radiusX: 260, radiusY: 105 },
  },
};
