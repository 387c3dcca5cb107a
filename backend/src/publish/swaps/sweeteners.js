// The allowed sweeteners, and what each can do in a dish.

/**
 * By food id. `tsp` of each are as sweet as 50 g of table sugar. Stevia powder is never offered,
 * as no spoon measures so little of it.
 */
export const SWEETENERS = new Map(
  Object.entries({
    "maple-syrup": { form: "syrup", tsp: 12 },
    honey: { form: "syrup", tsp: 9, ovenNote: "Honey browns sooner, so check it early." },
    "coconut-nectar": { form: "syrup", tsp: 12 },
    "coconut-crystals": {
      form: "crystals",
      tsp: 15,
      note: "Stir until dissolved. They darken a pale dish.",
    },
    "liquid-stevia": {
      form: "stevia",
      tsp: 0.25,
      dropsPerTsp: 96,
      note: "Brands differ, so start with less.",
    },
    stevia: { form: "stevia", tsp: 0.25, isNeverOffered: true },
  }),
);

/**
 * What a sweetener may be doing in a recipe. Those of its `forms` stand in at equal sweetness. With
 * no `forms`, the dish depends on how wet it is, so only its own form does, spoon for spoon.
 */
export const ROLES = {
  taste: { forms: ["syrup", "crystals", "stevia"] },
  body: { forms: ["syrup", "crystals"], note: "Stevia would leave this thin and watery." },
  texture: { note: "Stevia has no bulk, and would ruin the texture." },
  crumb: { browns: true, note: "Stevia would ruin this bake, leaving it dry and pale." },
  binder: { browns: true, note: "With stevia this would fall apart." },
  glaze: { browns: true, note: "Stevia cannot make a glaze: it neither clings nor browns." },
  topping: { note: "Stevia is far too strong to use as a topping." },
  ferment: { note: "Stevia cannot feed yeast or a culture." },
  caramel: { forms: [], note: "The others boil down differently, and stevia makes no caramel." },
};

export const UNSTATED_ROLE = { note: "Stevia has no bulk, and may ruin this dish." };

export const NO_SYRUP_NOTE = "Keep to the crystals, as a syrup is too wet here.";
