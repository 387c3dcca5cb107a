const strips = [
  {
    food: "seared-strip",
    of: "chicken thighs",
    colors: [0xf8d490, 0xeaa040, 0xc8641c, 0x7c300e, 0x38160a],
    length: 210,
    width: 66,
    char: 0.45,
    share: 3,
  },
  { food: "blistered-pepper-strip", share: 2 },
  { food: "shred", of: "red onion", color: 0xe4b8ac, edge: 0x80284c, length: 190, width: 20, curl: 0.3, share: 2 },
];

export default {
  layout: { name: "skillet", mirror: true, crop: { x: 620, zoom: 1.1 } },
  surface: { name: "tiles", color: 0x58b0b8 },
  base: [{ mix: strips, place: "heap", count: 84, spread: 0.98 }],
  pieces: [
    { mix: strips, place: "heap", count: 24 },
    { food: "blistered-pepper-strip", count: 6, spread: 0.8 },
  ],
  garnish: [
    { food: "avocado-slice", place: "row", count: 4, zone: { x: 0.42, y: 0.42, width: 0.24, turn: 40 }, size: 1.15 },
    { food: "lime-slice", size: 1.3, thickness: 26, at: { x: -0.5, y: -0.52 } },
    { food: "cilantro", count: 7, size: 1.4, spread: 0.8 },
  ],
  props: [{ prop: "napkin", color: 0xf0b428, accent: 0xc8321e }],
};
