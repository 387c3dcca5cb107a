import RefreshCw from "@lucide/icons/icons/refresh-cw";
import { ScrollView, StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import BrandMark from "../../components/BrandMark";
import Button from "../../components/controls/Button";
import Page from "../../components/layout/Page";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { useAnnouncement } from "../../components/useAnnouncement";
import { FAILURE_CAUSES } from "../../domain/catalog/updates";
import { selectCheck, selectFailure } from "../../store/catalog/catalog";
import { checkForUpdates } from "../../store/catalog/catalogUpdate";
import { column, SPACE } from "../../theme/metrics";
import DownloadProgress from "./DownloadProgress";

/** Shown until there is a catalog: at first launch, or in place of Browse if the stored one is lost. */
export default function DownloadScreen() {
  const dispatch = useDispatch();
  const hasFailed = useSelector((state) => selectCheck(state) === "failed");
  const failure = useSelector(selectFailure);
  useAnnouncement(hasFailed && FAILURE_CAUSES[failure]);

  return (
    <Page>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <BrandMark size={120} />
          <Text type="title" heading={1}>
            Arrowroot
          </Text>
          <Text type="eyebrow" tone="secondary" centered>
            Grain-free recipes
          </Text>
        </View>
        <View aria-live="polite" style={styles.status}>
          {hasFailed ? (
            <>
              <Text type="subtitle" centered>
                Connect to the internet to download recipes
              </Text>
              <Text type="detail" tone="quiet" centered>
                {FAILURE_CAUSES[failure]}
              </Text>
              <Button
                label="Retry"
                icon={RefreshCw}
                onPress={() => dispatch(checkForUpdates({ asked: true }))}
              />
            </>
          ) : (
            <>
              <DownloadProgress />
              <Text type="detail" tone="quiet" centered>
                Downloading the recipes. After this, Arrowroot works offline.
              </Text>
            </>
          )}
        </View>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {
    ...column(330),
    flexGrow: 1,
    justifyContent: "center",
    gap: 48,
    paddingVertical: SPACE.xl,
  },
  brand: { alignItems: "center", gap: SPACE.sm },
  status: { gap: SPACE.snug, minHeight: 170 },
});
