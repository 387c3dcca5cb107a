export default {
  layout: { name: "bowl", crop: { x: 630, zoom: 1.14 } },
  surface: { name: "linen", color: 0x30486c },
  vessel: { color: 0xe4ece4, rim: 0x6c8c84 },
  base: [{ food: "pool", of: "coconut aminos", color: 0x74300e, spread: 0.85 }],
  pieces: [
    {
      food: "seared-broccoli",
      char: 0,
      size: 1.15,
      at: [
        { x: -0.2, y: -0.68, turn: -100 },
        { x: -0.62, y: -0.36, turn: -170 },
        { x: -0.68, y: 0.16, turn: -140 },
        { x: -0.34, y: 0.64, turn: 130 },
        { x: -0.34, y: -0.16, turn: -110 },
        { x: -0.32, y: 0.28, turn: 200 },
      ],
    },
    {
      food: "seared-strip",
      of: "chicken thighs",
      colors: [0xf8c470, 0xdc8830, 0xac5418, 0x70280c, 0x401408],
      length: 104,
      width: 76,
      size: 1.25,
      place: "heap",
      count: 30,
      zone: { x: 0.3, width: 0.7, height: 1 },
    },
  ],
  props: [{ prop: "chopsticks", color: 0xb83024 }],
};
