export default {
  layout: { name: "plate", crop: "close", mirror: true },
  surface: { name: "plaster", color: 0xe8bc48 },
  vessel: { rim: 0x2c5490 },
  pieces: [
    { food: "sloppy-joe", of: ["ground turkey", "ketchup"], size: 1.8, nudge: { y: 44 } },
    { food: "ground-meat", of: "ground turkey", color: 0xa83c18, place: "arc", from: 20, to: 70, band: 0.05, count: 8, spread: 1.7 },
  ],
  props: [{ prop: "napkin", color: 0x2c5490, pattern: "gingham" }],
};
