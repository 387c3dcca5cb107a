import { countOf } from "@arrowroot/recipe-rules/wording";
import CalendarPlus from "@lucide/icons/icons/calendar-plus";
import EllipsisVertical from "@lucide/icons/icons/ellipsis-vertical";
import PencilLine from "@lucide/icons/icons/pencil-line";
import Trash from "@lucide/icons/icons/trash";
import { useSelector } from "react-redux";
import RoundButton from "../../components/controls/RoundButton";
import SwipeRow from "../../components/controls/SwipeRow";
import { usePresent } from "../../components/overlays/overlayContext";
import { showToast } from "../../components/overlays/showToast";
import { useMenu } from "../../components/overlays/useMenu";
import View from "../../components/primitives/View";
import { weekdayAndDateText } from "../../domain/calendar";
import { titleOf } from "../../domain/records/recipeSnapshot";
import { selectCatalog, selectRecipeSummary } from "../../store/catalog/catalog";
import { selectQueueItem } from "../../store/plan/queue";
import { removeMeal } from "../../store/records/history";
import { themedStyles } from "../../theme/appearance";
import WarnedRecipeLine from "../shared/household/WarnedRecipeLine";
import { useQueueing } from "../shared/plan/useQueueing";
import MealSheet from "../shared/records/MealSheet";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";
import { useGoTo } from "../shared/routing/useGoTo";
import MealComment from "./MealComment";

export default function MealRow({ entry }) {
  const styles = useStyles();
  const goTo = useGoTo();
  const showMenu = useMenu();
  const present = usePresent();
  const saveWithToast = useSaveWithToast();
  const { addToQueue } = useQueueing();
  const queued = useSelector((state) => selectQueueItem(state, entry.recipeId));
  const summary = useSelector((state) => selectRecipeSummary(state, entry.recipeId));
  const { title } = titleOf(entry, useSelector(selectCatalog));
  const date = weekdayAndDateText(entry.cookedOn);

  async function edit() {
    if (await present(MealSheet, { title: "Edit entry", meal: entry })) showToast("Entry saved");
  }

  function queueAgain() {
    if (queued) showToast(`Already in your queue, for ${countOf(queued.servings, "serving")}`);
    // Cooked as written, it takes the fat that suits the household now.
    else addToQueue(summary, { servings: entry.servings, fat: entry.fat ?? undefined });
  }

  const remove = {
    label: "Delete",
    icon: Trash,
    tone: "danger",
    onPress: () => saveWithToast(removeMeal(entry.id), "Entry deleted"),
  };
  const items = [
    { label: "Edit date or comment", icon: PencilLine, onPress: edit },
    summary && {
      label: "Queue it again",
      icon: CalendarPlus,
      onPress: queueAgain,
    },
    remove,
  ];

  return (
    <SwipeRow itemId={entry.id} testID={`swipe-${entry.id}`} actions={[remove]}>
      <View testID="history-entry" style={styles.row}>
        <WarnedRecipeLine
          record={entry}
          detail={[date, countOf(entry.servings, "serving"), entry.fatName]
            .filter(Boolean)
            .join(" · ")}
          onPress={() => goTo.recipe(entry.recipeId)}
        >
          <RoundButton
            label={`Actions for ${title}, ${date}`}
            icon={EllipsisVertical}
            look="bare"
            onPress={() => showMenu({ title, subtitle: date, items })}
          />
        </WarnedRecipeLine>
        {entry.comment ? <MealComment key={entry.id} comment={entry.comment} /> : null}
      </View>
    </SwipeRow>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { backgroundColor: palette.card },
}));
