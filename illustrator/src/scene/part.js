/**
 * A food, prop, vessel or surface.
 * @typedef {object} Part
 * @property {string[]} [depicts] The ingredients of which a recipe must hold one to show this food.
 * @property {object} defaults The settings that a scene's layer may override.
 * @property {(brush: object, settings?: object) => unknown} draw A vessel returns its inside.
 */

/** @returns {Part} */
export const part = ({ depicts, ...defaults }, paint) => ({
  depicts,
  defaults,
  draw: (brush, settings) => paint(brush, { ...defaults, ...settings }),
});
