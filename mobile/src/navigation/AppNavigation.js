import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { useState } from "react";
import { useBreakpoints } from "../components/layout/useBreakpoints";
import { useTabClearance } from "../components/layout/useTabClearance";
import { useDismissOverlays } from "../components/overlays/overlayContext";
import Toasts from "../components/overlays/Toasts";
import { usePalette } from "../theme/appearance";
import AppStack from "./AppStack";
import { linking } from "./linking";

const HOME = { routes: [{ name: "Tabs" }] };

// How far a screen's own buttons reach above where the tab bar would end. Large text multiplies
// that twice over, since their labels both grow and wrap.
const BUTTON_REACH = { Queue: 62, Recipe: 64, Cook: 28 };

const DOCUMENT_TITLE = {
  formatter: (options, route) =>
    [options?.title ?? route?.name, "Arrowroot"].filter(Boolean).join(" · "),
};

function navigationTheme(palette) {
  const base = palette.scheme === "dark" ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: palette.page } };
}

/** `startsAtHome` sets aside the address that the app was opened at. */
export default function AppNavigation({ startsAtHome }) {
  const palette = usePalette();
  const container = useNavigationContainerRef();
  const dismissOverlays = useDismissOverlays();
  const tabClearance = useTabClearance();
  const { textScale } = useBreakpoints();
  const [buttonReach, setButtonReach] = useState(0);

  function followRoute() {
    // The browser's Back or a link can leave a screen while its sheet is open.
    dismissOverlays();
    setButtonReach(BUTTON_REACH[container.getCurrentRoute()?.name] ?? 0);
  }

  return (
    <>
      <NavigationContainer
        ref={container}
        linking={linking}
        initialState={startsAtHome ? HOME : undefined}
        theme={navigationTheme(palette)}
        documentTitle={DOCUMENT_TITLE}
        onReady={followRoute}
        onStateChange={followRoute}
      >
        <AppStack />
      </NavigationContainer>
      <Toasts clearance={tabClearance + buttonReach * Math.min(textScale, 2) ** 2} />
    </>
  );
}
