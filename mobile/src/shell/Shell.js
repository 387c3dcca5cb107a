import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import CrashGuard from "../components/CrashGuard";
import { LaterPartsContext } from "../components/Later";
import OverlayHost from "../components/overlays/OverlayHost";
import AppNavigation from "../navigation/AppNavigation";
import TimerWatch from "../screens/shared/cooking/TimerWatch";
import DownloadScreen from "../screens/start/DownloadScreen";
import { selectCatalog } from "../store/catalog/catalog";
import { reportError } from "../store/errors";
import { selectIsLoaded } from "../store/records/storageHealth";
import { selectHasRecords } from "../store/records/userData";
import { FONT_FILES } from "../theme/typography";
import Banners from "./Banners";
import OfflinePictures from "./OfflinePictures";
import { useLaterParts } from "./useLaterParts";
import { useLifecycle } from "./useLifecycle";

/** Waits for storage and fonts, then shows the app or, with nothing to show yet, the download. */
export default function Shell() {
  const dispatch = useDispatch();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isLoaded = useSelector(selectIsLoaded);
  const isEmpty = useSelector(
    (state) => selectCatalog(state).isMissing && !selectHasRecords(state),
  );
  const isReady = isLoaded && (hasFonts || fontError !== null);
  const [isFirstScreenUp, setFirstScreenUp] = useState(false);
  // The first download promises that the app works offline afterwards, so it brings these too.
  const later = useLaterParts(isFirstScreenUp || (isReady && isEmpty));
  useLifecycle(isLoaded);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (isEmpty) return <DownloadScreen />;
  return (
    <CrashGuard onError={(error) => dispatch(reportError(error))}>
      {(isRestart) => (
        <LaterPartsContext value={later.parts}>
          <OfflinePictures>
            <OverlayHost>
              <TimerWatch />
              <Banners lacksScreens={later.hasFailed}>
                <AppNavigation startsAtHome={isRestart} onReady={() => setFirstScreenUp(true)} />
              </Banners>
            </OverlayHost>
          </OfflinePictures>
        </LaterPartsContext>
      )}
    </CrashGuard>
  );
}
