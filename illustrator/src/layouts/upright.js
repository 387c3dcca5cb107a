/** One jar, bottle or mug from the side. `side` holds a second, smaller vessel. */
export const upright = {
  vessel: "jar",
  crops: { whole: {}, close: { y: 440, zoom: 1.12 }, offset: { x: 700, zoom: 1.04 } },
  areas: {
    dish: { x: 580, y: 455, radiusX: 260, radiusY: 375 },
    side: { x: 1020, y: 590, radiusX: 140, radiusY: 220 },
    left: { x: 160, y: 720, radiusX: 145, radiusY: 150 },
    right: { x: 1020, y: 750, radiusX: 165, radiusY: 125 },
  },
};

/** Two drinks or jars from the side. The far one is painted first. */
export const uprightPair = {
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
