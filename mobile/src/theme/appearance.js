import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { PALETTES } from "./palettes";

export const PaletteContext = createContext(PALETTES.light);

export const usePalette = () => useContext(PaletteContext);

/** Turns `(palette) => styles` into a hook. Each palette's sheet is built once. */
export function themedStyles(describe) {
  const sheets = new Map();
  function sheetFor(palette) {
    if (!sheets.has(palette)) sheets.set(palette, StyleSheet.create(describe(palette)));
    return sheets.get(palette);
  }
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
