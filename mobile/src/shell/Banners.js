import CloudOff from "lucide-react-native/icons/cloud-off";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";
import RoundButton from "../components/controls/RoundButton";
import TextButton from "../components/controls/TextButton";
import Notice from "../components/Notice";
import { KIND_LABELS } from "../domain/records";
import { failureDismissed, selectCheck } from "../store/catalog";
import { saveChanges } from "../store/saving";
import { selectSaveFailure, selectTroubles, troubleDismissed } from "../store/storageHealth";
import { exportSetAside } from "../store/userData";
import { themedStyles } from "../theme/appearance";
import { column, SPACE } from "../theme/metrics";
import { offerFile } from "../screens/shared/handOff";
import { useChanges } from "../screens/shared/useChanges";

// The rest show as these are dismissed.
const MOST_TROUBLES = 2;

const TROUBLES = {
  damaged: (what) => `Some of your ${what} couldn't be read and was set aside.`,
  newer: (what) => `A newer Arrowroot saved your ${what}. Update the app to get that back.`,
  unreadable: (what) => `Your ${what} couldn't be read this time. Nothing was overwritten.`,
};

const SAVE_FAILURES = {
  full: (what) => `Couldn't save your ${what}. This device may be out of space.`,
  limit: (what) =>
    `Couldn't save your ${what}: it has reached its size limit. Back up, then delete some of it.`,
};

function Dismiss({ tone, onPress }) {
  return <RoundButton label="Dismiss" glyph={X} look="bare" tone={tone} onPress={onPress} />;
}

function TroubleBanner({ kind, trouble }) {
  const dispatch = useDispatch();
  const exportCopy = async () => offerFile(await dispatch(exportSetAside(kind)));
  return (
    <Notice role="alert" message={TROUBLES[trouble](KIND_LABELS[kind])}>
      {trouble === "damaged" && <TextButton label="Export" tone="amber" onPress={exportCopy} />}
      <Dismiss tone="amber" onPress={() => dispatch(troubleDismissed(kind))} />
    </Notice>
  );
}

function SaveFailureBanner({ kind, cause }) {
  const changes = useChanges();
  return (
    <Notice role="alert" tone="red" message={SAVE_FAILURES[cause](KIND_LABELS[kind])}>
      <TextButton label="Retry" tone="red" onPress={() => changes.save(saveChanges(), "Saved")} />
    </Notice>
  );
}

/** Puts news of failed updates and failing storage above every screen. */
export default function Banners({ children }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const updateFailed = useSelector((state) => selectCheck(state) === "failed");
  const saveFailure = useSelector(selectSaveFailure);
  const troubles = Object.entries(useSelector(selectTroubles));
  const hasNews = updateFailed || saveFailure !== null || troubles.length > 0;

  return (
    <View style={styles.app}>
      {hasNews && (
        <View style={[styles.banners, { marginTop: insets.top }]}>
          {saveFailure && <SaveFailureBanner {...saveFailure} />}
          {troubles.slice(0, MOST_TROUBLES).map(([kind, trouble]) => (
            <TroubleBanner key={kind} kind={kind} trouble={trouble} />
          ))}
          {updateFailed && (
            <Notice
              role="status"
              tone="brown"
              glyph={CloudOff}
              message="Update failed, using saved recipes"
            >
              <Dismiss tone="brown" onPress={() => dispatch(failureDismissed())} />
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
