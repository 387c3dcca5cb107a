import AlarmClock from "@lucide/icons/icons/alarm-clock";
import { useSelector } from "react-redux";
import Notice from "../../../components/Notice";
import { dayPhrase } from "../../../domain/plan/dayText";
import { entryTitle } from "../../../domain/plan/planText";
import { selectCatalog } from "../../../store/catalog/catalog";
import { selectOutline } from "../../../store/plan/planSelectors";
import { selectToday } from "../../../store/today";

/** The later days' meals that have to be started on `day`. */
export default function HeadStarts({ day }) {
  const catalog = useSelector(selectCatalog);
  const today = useSelector(selectToday);
  return useSelector(selectOutline)
    .filter((row) => row.kind === "reminder" && row.day === day)
    .map(({ key, entry }) => (
      <Notice
        key={key}
        icon={AlarmClock}
        message={`Start ${entryTitle(entry, catalog)}, for ${dayPhrase(entry.day, today)}`}
      />
    ));
}
