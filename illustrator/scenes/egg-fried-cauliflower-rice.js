export default {
  layout: { name: "bowl", mirror: true, crop: { x: 630, zoom: 1.12 } },
  surface: { name: "planks", wood: "charred" },
  vessel: { color: 0xb02c24, rim: 0x2c2420 },
  base: [{ food: "riced-cauliflower", color: 0xf0dca4, browning: 0.4, spread: 0.94 }],
  pieces: [
    { food: "shred", of: "carrots", color: 0xf27c18, count: 70, length: 58 },
    { food: "scrambled-egg", count: 17, size: 0.66, spread: 0.92, evenness: 16 },
  ],
  garnish: [{ food: "scallion-ring", count: 36, size: 1.3, spread: 0.9 }],
  props: [
    { prop: "napkin", color: 0xe8dcc0, accent: 0x30486c },
    { prop: "chopsticks", color: 0x22262c },
  ],
};
