import { countOf } from "@arrowroot/recipe-rules/wording";
import BookOpen from "@lucide/icons/icons/book-open";
import RefreshCw from "@lucide/icons/icons/refresh-cw";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import MenuRow from "../../components/controls/MenuRow";
import Card from "../../components/layout/Card";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { useAnnouncement } from "../../components/useAnnouncement";
import { useOnForeground } from "../../components/useOnForeground";
import { publicationText, lastCheckLines } from "../../domain/catalog/updates";
import { selectCatalog, selectCheck, selectProgress } from "../../store/catalog/catalog";
import { checkForUpdates } from "../../store/catalog/catalogUpdate";
import { selectSettings } from "../../store/settings";
import { SPACE } from "../../theme/metrics";

function selectActivity(state) {
  if (selectCheck(state) !== "running") return null;
  return selectProgress(state) ? "Downloading the recipes…" : "Checking…";
}

export default function CatalogRows() {
  const dispatch = useDispatch();
  const { meta, isMissing } = useSelector(selectCatalog);
  const { lastCheckedAt, failedCheck } = useSelector(selectSettings);
  const activity = useSelector(selectActivity);
  const [outcome, setOutcome] = useState(null);
  useOnForeground(() => setOutcome(null));

  const goodNews = {
    current: "Your recipes are up to date.",
    updated: `Updated. You now have ${countOf(meta.recipeCount, "recipe")}.`,
  };
  const result = [
    !failedCheck && goodNews[outcome],
    ...lastCheckLines(lastCheckedAt, failedCheck),
  ].filter(Boolean);
  const [headline, detail] = activity ? [activity] : result;
  useAnnouncement(activity ?? (outcome && result.join("\n")));

  return (
    <View>
      <Card>
        <MenuRow
          testID="catalog-version"
          icon={BookOpen}
          label={isMissing ? "No recipes downloaded" : publicationText(meta)}
          detail={!isMissing && `Catalog version ${meta.version}`}
        />
        <MenuRow
          icon={RefreshCw}
          label="Check for updates"
          onPress={async () => setOutcome(await dispatch(checkForUpdates({ asked: true })))}
        />
      </Card>
      <View testID="last-check" aria-live="polite" style={styles.status}>
        <Text type="small" tone={failedCheck && !activity ? "danger" : "quiet"}>
          {headline}
        </Text>
        {detail && (
          <Text type="small" tone="quiet">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Room for two lines, so that what is below seldom moves.
  status: { minHeight: 44, paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
});
