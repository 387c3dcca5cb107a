const brine = { food: "liquid", of: "apple cider vinegar", colors: [0xa81850, 0xd0346c, 0xec6c94] };

export default {
  layout: { name: "upright", mirror: true },
  surface: { name: "wall", color: 0xd8c8a8, wood: "walnut", horizon: 590 },
  vessel: { fill: 0.97 },
  base: [brine],
  pieces: [
    { food: "pickled-onion-ring", count: 48, spread: 1.1, size: 1.1 },
    { food: "pickled-onion-ring", zone: "mouth", place: "row", count: 4, turn: 90, spread: 0.8, jitter: 12, nudge: { y: 35 } },
    { ...brine, opacity: 0.3 },
    { food: "bay-leaf", at: { x: 0.3, y: 0.35, turn: -65 }, size: 1.5 },
    { food: "pickled-onion-ring", count: 9, evenness: 20, size: 1.15 },
    { food: "seed", of: "black peppercorns", color: 0x30201c, length: 16, width: 16, count: 12, zone: "bottom", spread: 1.2 },
  ],
  props: [
    {
      food: "red-onion-half",
      in: "right",
      at: [
        { x: -0.15, y: -0.8, size: 0.9 },
        { x: 0.45, y: 0.1 },
      ],
      size: 1.25,
    },
    { food: "orange-slice", in: "left", thickness: 20, size: 1.45, nudge: { x: -20, y: -30 } },
    { food: "bay-leaf", in: "left", at: { x: -0.5, y: 0.75, turn: -15 }, size: 1.3 },
  ],
};
