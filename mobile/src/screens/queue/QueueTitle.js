import ArrowDownWideNarrow from "lucide-react-native/icons/arrow-down-wide-narrow";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Trash from "lucide-react-native/icons/trash";
import { useSelector } from "react-redux";
import RoundButton from "../../components/controls/RoundButton";
import PageTitle from "../../components/layout/PageTitle";
import { useMenu } from "../../components/overlays/useMenu";
import { emptyDays } from "../../domain/plan/queue";
import { countOf } from "../../domain/wording";
import { clearQueue, queueSortedByDay, selectQueue, selectWeek } from "../../store/queue";
import { dispatchAndSave } from "../../store/saving";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";

export default function QueueTitle() {
  const showMenu = useMenu();
  const saveWithToast = useSaveWithToast();
  const queue = useSelector(selectQueue);
  const week = useSelector(selectWeek);
  if (queue.length === 0) return <PageTitle eyebrow="This week" title="Cooking Queue" />;

  const plannedDays = week.length - emptyDays(queue, week).length;
  const items = [
    {
      label: "Sort by day",
      icon: ArrowDownWideNarrow,
      onPress: () => saveWithToast(dispatchAndSave(queueSortedByDay(week)), "Sorted by day"),
    },
    {
      label: "Clear queue",
      icon: Trash,
      tone: "danger",
      onPress: () => saveWithToast(clearQueue(), "Queue cleared"),
    },
  ];

  return (
    <PageTitle
      eyebrow={`${countOf(queue.length, "recipe")} · ${plannedDays} of 7 days planned`}
      title="Cooking Queue"
    >
      <RoundButton
        label="Queue menu"
        icon={Ellipsis}
        onPress={() => showMenu({ title: "Cooking Queue", items })}
      />
    </PageTitle>
  );
}
