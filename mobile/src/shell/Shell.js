import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { useSelector } from "react-redux";
import CrashGuard from "../components/CrashGuard";
import OverlayHost from "../components/overlays/OverlayHost";
import AppNavigation from "../navigation/AppNavigation";
import FirstLaunchScreen from "../screens/start/FirstLaunchScreen";
import { selectCatalog } from "../store/catalog";
import { selectIsLoaded } from "../store/storageHealth";
import { FONT_FILES } from "../theme/typography";
import Banners from "./Banners";
import PicturePrefetch from "./PicturePrefetch";
import { useLifecycle } from "./useLifecycle";

/** Waits for storage and fonts, then shows the app or, with no catalog yet, its download. */
export default function Shell() {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isLoaded = useSelector(selectIsLoaded);
  const hasCatalog = useSelector((state) => selectCatalog(state) !== null);
  const isReady = isLoaded && (hasFonts || fontError !== null);
  useLifecycle(isLoaded);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (!hasCatalog) return <FirstLaunchScreen />;
  return (
    <CrashGuard>
      {(isRestart) => (
        <OverlayHost>
          <Banners>
            <AppNavigation startsAtHome={isRestart} />
          </Banners>
          <PicturePrefetch />
        </OverlayHost>
      )}
    </CrashGuard>
  );
}
