import { keepAmountsWhole } from "@arrowroot/recipe-rules/amountText";
import CheckCheck from "@lucide/icons/icons/check-check";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../components/controls/Button";
import CheckRow from "../../components/controls/CheckRow";
import Card from "../../components/layout/Card";
import Labeled from "../../components/layout/Labeled";
import { useClose } from "../../components/overlays/overlayContext";
import Sheet from "../../components/overlays/Sheet";
import { keptAs } from "../../domain/shopping/pantry";
import { amountWithNeed, rowText } from "../../domain/shopping/rowText";
import { keepAtHome, selectPantry, selectUnits } from "../../store/settings";
import { selectStapleGroups, staplesReviewed } from "../../store/shopping/shopping";

const productOf = ({ items }) => items[0].product;

/** Ticks the list's staples into the pantry. */
export default function StaplesSheet() {
  const dispatch = useDispatch();
  const close = useClose();
  const units = useSelector(selectUnits);
  const pantry = useSelector(selectPantry);
  const groups = useSelector(selectStapleGroups);
  const staples = groups.flatMap(({ rows }) => rows.map(productOf));
  const isKept = (product) => Boolean(keptAs(product, pantry));

  function finish() {
    dispatch(staplesReviewed());
    close();
  }

  function renderRow(row) {
    const { label, notes, ...text } = rowText(row, units);
    const product = productOf(row);
    return (
      <CheckRow
        key={row.key}
        label={label}
        detail={keepAmountsWhole([amountWithNeed(text), ...notes].filter(Boolean).join(" · "))}
        checked={isKept(product)}
        onPress={() => dispatch(keepAtHome([product], !isKept(product)))}
      />
    );
  }

  return (
    <Sheet
      title="Already have?"
      subtitle="What you tick waits under “Check your pantry”, now and next time."
      footer={<Button label="Done" onPress={finish} />}
    >
      <Button
        look="soft"
        icon={CheckCheck}
        label="I have all of these"
        onPress={() => dispatch(keepAtHome(staples))}
      />
      {groups.map(({ key, title, rows }) => (
        <Labeled key={key} label={title}>
          <Card>{rows.map(renderRow)}</Card>
        </Labeled>
      ))}
    </Sheet>
  );
}
