import { useDispatch, useSelector } from "react-redux";
import Button from "../../components/controls/Button";
import ChipChoices from "../../components/controls/ChipChoices";
import { useClose } from "../../components/overlays/overlayContext";
import Sheet from "../../components/overlays/Sheet";
import Text from "../../components/Text";
import { queueItemEdited, selectQueueItem, selectWeek } from "../../store/queue";

/** The weekdays of one queued recipe. */
export default function RecipeDaysSheet({ summary }) {
  const dispatch = useDispatch();
  const close = useClose();
  const week = useSelector(selectWeek);
  const item = useSelector((state) => selectQueueItem(state, summary.id));
  return (
    <Sheet title="Days" subtitle={summary.title} footer={<Button label="Done" onPress={close} />}>
      <ChipChoices
        values={week}
        chosen={item?.days ?? []}
        onChange={(days) => dispatch(queueItemEdited({ recipeId: summary.id, days }))}
      />
      <Text type="small" tone="quiet">
        Pick a second day for leftovers. Days never change the amounts.
      </Text>
    </Sheet>
  );
}
