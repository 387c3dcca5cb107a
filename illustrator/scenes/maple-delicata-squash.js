export default {
  layout: { name: "platter", crop: { zoom: 1.1 } },
  surface: { name: "linen", color: 0xe4d8c4 },
  vessel: { color: 0x2c4654, rim: 0xb89a68 },
  pieces: [
    { food: "delicata-slice", place: "ring", count: 12, spread: 1.36, size: 1.25, turn: -65, jitter: 16 },
    { food: "delicata-slice", place: "row", count: 7, spread: 0.7, size: 1.4, jitter: 26 },
  ],
  garnish: [
    { food: "pomegranate-seed", count: 70, size: 1.1 },
    { food: "leaf", of: "fresh mint", toothed: true, count: 10, size: 0.68 },
  ],
  props: [
    { prop: "napkin", color: 0x9c2c40, pattern: "plain" },
    { vessel: "pinch-bowl", nudge: { x: -30 } },
    { food: "pomegranate-seed", in: "side", place: "heap", count: 40 },
  ],
};
