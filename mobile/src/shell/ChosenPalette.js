import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { Appearance, Platform, useColorScheme } from "react-native";
import { useSelector } from "react-redux";
import { selectAppearance } from "../store/settings";
import { PaletteContext } from "../theme/appearance";
import { PALETTES } from "../theme/palettes";

/** Provides the light or dark palette, and has the system's own parts match it. */
export default function ChosenPalette({ children }) {
  const appearance = useSelector(selectAppearance);
  const systemScheme = useColorScheme();
  const palette = PALETTES[appearance] ?? PALETTES[systemScheme] ?? PALETTES.light;

  useEffect(() => {
    if (Platform.OS === "web") document.documentElement.style.colorScheme = palette.scheme;
    else Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
    setBackgroundColorAsync(palette.page);
  }, [appearance, palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.scheme === "dark" ? "light" : "dark"} />
      {children}
    </PaletteContext>
  );
}
