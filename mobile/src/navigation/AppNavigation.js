import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useDismissOverlays } from "../components/overlays/overlayContext";
import { usePalette } from "../theme/appearance";
import AppStack from "./AppStack";
import { linking } from "./linking";

const HOME = { routes: [{ name: "Tabs" }] };

const DOCUMENT_TITLE = {
  formatter: (options, route) =>
    [options?.title ?? route?.name, "Arrowroot"].filter(Boolean).join(" · "),
};

function navigationTheme(palette) {
  const base = palette.scheme === "dark" ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: palette.page } };
}

/** `startsAtHome` sets aside the address that the app was opened at. */
export default function AppNavigation({ startsAtHome, onReady }) {
  const palette = usePalette();
  const dismissOverlays = useDismissOverlays();
  return (
    <NavigationContainer
      linking={linking}
      initialState={startsAtHome ? HOME : undefined}
      theme={navigationTheme(palette)}
      documentTitle={DOCUMENT_TITLE}
      onReady={onReady}
      // The browser's Back or a link can leave a screen while its sheet is open.
      onStateChange={dismissOverlays}
    >
      <AppStack />
    </NavigationContainer>
  );
}
