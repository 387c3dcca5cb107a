import CloudOff from "@lucide/icons/icons/cloud-off";
import X from "@lucide/icons/icons/x";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";
import RoundButton from "../components/controls/RoundButton";
import TextButton from "../components/controls/TextButton";
import Notice from "../components/Notice";
import View from "../components/primitives/View";
import { KINDS } from "../domain/records/recordKinds";
import { offerFile } from "../screens/shared/externalActions";
import { useSaveWithToast } from "../screens/shared/records/useSaveWithToast";
import { failureDismissed, selectHasUpdateBanner } from "../store/catalog/catalog";
import { saveChanges } from "../store/records/saving";
import {
  dismissReadError,
  exportSetAside,
  selectReadErrors,
  selectSaveProblem,
} from "../store/records/storageHealth";
import { themedStyles } from "../theme/appearance";
import { column, SPACE } from "../theme/metrics";

// The rest show as these are dismissed.
const MOST_READ_ERRORS = 2;

const READ_ERRORS = {
  damaged: (what) => `Part of your ${what} couldn't be read and was set aside.`,
  newer: (what) => `A newer Arrowroot saved your ${what}. Update the app to get that back.`,
  unreadable: (what) => `Your ${what} couldn't be read this time. Nothing was overwritten.`,
};

function Dismiss({ tone, onPress }) {
  return <RoundButton label="Dismiss" icon={X} look="bare" tone={tone} onPress={onPress} />;
}

function ReadErrorBanner({ kind, readError }) {
  const dispatch = useDispatch();
  const exportCopy = async () => offerFile(await dispatch(exportSetAside()));
  return (
    <Notice role="alert" message={READ_ERRORS[readError](KINDS[kind].label)}>
      {readError === "damaged" && <TextButton label="Export" tone="warning" onPress={exportCopy} />}
      <Dismiss tone="warning" onPress={() => dispatch(dismissReadError(kind))} />
    </Notice>
  );
}

function SaveFailureBanner({ problem }) {
  const saveWithToast = useSaveWithToast();
  return (
    <Notice role="alert" tone="danger" message={problem}>
      <TextButton
        label="Retry"
        tone="danger"
        onPress={() => saveWithToast(saveChanges(), "Saved")}
      />
    </Notice>
  );
}

/** Only in a browser. Reloading also helps when the host has moved on to a newer release. */
function MissingScreensBanner() {
  return (
    <Notice role="alert" icon={CloudOff} message="The rest of Arrowroot hasn't downloaded yet.">
      <TextButton label="Reload" tone="warning" onPress={() => window.location.reload()} />
    </Notice>
  );
}

/** Puts news of failed downloads and failing storage above every screen. */
export default function Banners({ lacksScreens, children }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const updateFailed = useSelector(selectHasUpdateBanner);
  const saveProblem = useSelector(selectSaveProblem);
  const readErrors = Object.entries(useSelector(selectReadErrors));
  const hasNews = lacksScreens || updateFailed || saveProblem !== null || readErrors.length > 0;

  return (
    <View style={styles.app}>
      {hasNews && (
        <View style={[styles.banners, { marginTop: insets.top }]}>
          {saveProblem && <SaveFailureBanner problem={saveProblem} />}
          {readErrors.slice(0, MOST_READ_ERRORS).map(([kind, readError]) => (
            <ReadErrorBanner key={kind} kind={kind} readError={readError} />
          ))}
          {lacksScreens && <MissingScreensBanner />}
          {updateFailed && (
            <Notice
              role="status"
              tone="secondary"
              icon={CloudOff}
              message="Update failed, using saved recipes"
            >
              <Dismiss tone="secondary" onPress={() => dispatch(failureDismissed())} />
            </Notice>
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={hasNews ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  app: { flex: 1, backgroundColor: palette.page },
  banners: { ...column(), gap: SPACE.xs, paddingVertical: SPACE.sm },
}));
