import CalendarX from "@lucide/icons/icons/calendar-x";
import Ellipsis from "@lucide/icons/icons/ellipsis";
import Share from "@lucide/icons/icons/share";
import Trash from "@lucide/icons/icons/trash";
import { useSelector } from "react-redux";
import RoundButton from "../../components/controls/RoundButton";
import { useMenu } from "../../components/overlays/useMenu";
import { isToTry } from "../../domain/plan/entries";
import { weekAsText } from "../../domain/plan/planText";
import { selectCatalog } from "../../store/catalog/catalog";
import { selectShownEntries } from "../../store/plan/planSelectors";
import { offerText } from "../shared/externalActions";
import { useQueueing } from "../shared/plan/useQueueing";

export default function QueueMenu({ days, firstItem }) {
  const showMenu = useMenu();
  const { remove } = useQueueing();
  const entries = useSelector(selectShownEntries);
  const catalog = useSelector(selectCatalog);
  const hasEntries = entries.length > 0;
  if (!hasEntries && !firstItem) return null;

  function open() {
    const toTry = entries.filter(isToTry);
    const planned = entries.filter((entry) => !isToTry(entry));
    const clearing = (label, icon, part, message) => ({
      label,
      icon,
      tone: "danger",
      onPress: () => remove(part, message),
    });
    const share = planned.some(({ day }) => days.includes(day)) && {
      label: "Share the week",
      icon: Share,
      onPress: () => offerText({ name: "meal-plan.txt", text: weekAsText(entries, days, catalog) }),
    };
    const clearings =
      toTry.length > 0 && planned.length > 0
        ? [
            clearing("Clear planned days", CalendarX, planned, "Planned days cleared"),
            clearing("Clear To try", Trash, toTry, "To try cleared"),
          ]
        : [clearing("Clear queue", Trash, entries, "Queue cleared")];
    showMenu({
      title: "Cooking Queue",
      items: [firstItem, share, ...(hasEntries ? clearings : [])],
    });
  }

  return <RoundButton label="Queue menu" icon={Ellipsis} onPress={open} />;
}
