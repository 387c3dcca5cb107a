import BookOpen from "lucide-react-native/icons/book-open";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import MenuRow from "../../components/controls/MenuRow";
import Card from "../../components/layout/Card";
import { useAnnouncement } from "../../components/useAnnouncement";
import { momentText } from "../../domain/calendar";
import { FAILURE_CAUSES } from "../../domain/catalog/updates";
import { countOf } from "../../domain/wording";
import { selectCatalog, selectCheck, selectFailure } from "../../store/catalog";
import { checkForUpdates } from "../../store/catalogUpdate";
import { selectSettings } from "../../store/settings";

export default function CatalogRows() {
  const dispatch = useDispatch();
  const { meta } = useSelector(selectCatalog);
  const { lastCheckedAt } = useSelector(selectSettings);
  const isChecking = useSelector((state) => selectCheck(state) === "running");
  const failure = useSelector(selectFailure);
  const [outcome, setOutcome] = useState(null);

  const results = {
    current: "Your recipes are up to date.",
    updated: `Updated to version ${meta.version}, with ${countOf(meta.recipeCount, "recipe")}.`,
    failed: FAILURE_CAUSES[failure],
  };
  const result = isChecking ? "Checking…" : results[outcome];
  useAnnouncement(result);

  return (
    <Card>
      <MenuRow
        testID="catalog-version"
        icon={BookOpen}
        label={`Catalog version ${meta.version}`}
        detail={lastCheckedAt ? `Last checked ${momentText(lastCheckedAt)}` : "Not checked yet"}
      />
      <MenuRow
        aria-live="polite"
        icon={RefreshCw}
        label="Check for updates"
        detail={result}
        onPress={async () => setOutcome(await dispatch(checkForUpdates({ asked: true })))}
      />
    </Card>
  );
}
