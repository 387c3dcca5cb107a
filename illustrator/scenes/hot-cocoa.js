export default {
  layout: { name: "upright-pair", crop: { x: 630, y: 465, zoom: 1.16 } },
  surface: { name: "wall", color: 0xc8584c, wood: "ash", horizon: 450 },
  vessel: { name: "mug", size: 1.04, nudge: { x: 20 } },
  base: [
    { food: "liquid", of: "cocoa powder", colors: [0x583020, 0x7c4830, 0x8c5438] },
    { food: "froth", of: "coconut milk", color: 0xc89868 },
  ],
  garnish: [{ food: "dusting", of: "ground cinnamon", color: 0x8c4418, zone: "mouth", spread: 0.5 }, { prop: "steam" }],
  props: [
    { food: "dusting", of: "cocoa powder", in: "right", color: 0x5c2c14, spread: 0.7, density: 0.6, nudge: { x: -60, y: 10 } },
    { prop: "spoon", in: "right", metal: "steel", turn: -104, nudge: { x: 90, y: -50 } },
    { food: "powder-heap", of: "cocoa powder", in: "right", zone: { x: -0.3, y: -0.1, width: 0.26, height: 0.44 }, color: 0x74401f },
  ],
};
