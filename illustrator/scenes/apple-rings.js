const rings = [
  { x: -0.66, y: -0.5 },
  { x: 0, y: -0.52, skin: 0x80b828 },
  { x: 0.66, y: -0.48 },
  { x: -0.62, y: 0.54, skin: 0x80b828 },
  { x: 0.03, y: 0.54 },
  { x: 0.68, y: 0.55, skin: 0x80b828 },
];

const toppedRing = ({ x, y, skin }) => {
  const zone = { x, y, width: 0.27, height: 0.48 };
  return [
    { food: "apple-ring", of: "sunflower seed butter", zone, skin, size: 1.18 },
    { food: "torn-raspberry", zone, place: "ring", count: 5, from: x * 100 + y * 50, jitter: 7, size: 1.4 },
    { food: "crumb", of: "shredded coconut", zone, place: "arc", from: 0, to: 360, band: 0.25, count: 170, color: 0xffffff, radius: 1.7 },
  ];
};

export default {
  layout: { name: "board", crop: { x: 590, y: 445, zoom: 1.1 } },
  surface: { name: "plaster", color: 0x8cbcd8 },
  vessel: { wood: "walnut" },
  pieces: rings.flatMap(toppedRing),
  props: [
    { prop: "napkin", color: 0xfaf4e8, accent: 0xe8b030, pattern: "gingham" },
    { food: "raspberry", in: "side", count: 3, size: 1.1 },
  ],
};
