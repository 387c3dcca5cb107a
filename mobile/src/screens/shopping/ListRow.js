import { keepAmountsWhole } from "@arrowroot/recipe-rules/amountText";
import EllipsisVertical from "@lucide/icons/icons/ellipsis-vertical";
import { memo } from "react";
import { shallowEqual, useSelector } from "react-redux";
import RoundButton from "../../components/controls/RoundButton";
import TickBox from "../../components/controls/TickBox";
import Touchable from "../../components/controls/Touchable";
import CardSlice from "../../components/layout/CardSlice";
import View from "../../components/primitives/View";
import Text from "../../components/Text";
import { recipesText, rowText } from "../../domain/shopping/rowText";
import { selectCatalog } from "../../store/catalog/catalog";
import { selectUnits } from "../../store/settings";
import { selectAreChecked } from "../../store/shopping/shopping";
import { themedStyles } from "../../theme/appearance";
import { row, SPACE } from "../../theme/metrics";
import { useRowMenu } from "./useRowMenu";

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

function ListRow({ items, shows, namesRecipes, isAtHome, isFirst, isLast, onCheck }) {
  const styles = useStyles();
  const openRow = useRowMenu();
  const units = useSelector(selectUnits);
  const catalog = useSelector(selectCatalog);
  const isChecked = useSelector((state) => selectAreChecked(state, items));
  const text = rowText({ items, shows }, units);
  const { name, label, amount, need, notes } = text;
  const details = [need, namesRecipes && recipesText({ items }, catalog)];
  const tone = isChecked ? "quiet" : "text";

  return (
    <CardSlice isFirst={isFirst} isLast={isLast} style={styles.slice}>
      <Touchable
        testID="list-row"
        role="checkbox"
        label={joined([joined([amount, name], " "), ...notes, ...details], "; ")}
        checked={isChecked}
        onPress={() => onCheck(items, !isChecked)}
        style={styles.target}
      >
        <TickBox isTicked={isChecked} />
        <View style={styles.words}>
          <View style={styles.headline}>
            <Text type="bodyBold" tone={tone} style={isChecked && styles.struck}>
              {label}
            </Text>
            {amount !== "" && (
              <Text type="bodyBold" tone={tone} style={[styles.amount, isChecked && styles.struck]}>
                {keepAmountsWhole(amount)}
              </Text>
            )}
          </View>
          {notes.length > 0 && (
            <Text type="small" tone={isChecked ? "quiet" : "secondary"}>
              {keepAmountsWhole(notes.join(" · "))}
            </Text>
          )}
          {details.some(Boolean) && (
            <Text type="small" tone="quiet">
              {keepAmountsWhole(joined(details, " · "))}
            </Text>
          )}
        </View>
      </Touchable>
      <RoundButton
        label={`Actions for ${name}`}
        icon={EllipsisVertical}
        look="bare"
        onPress={() => openRow({ items, shows, isAtHome }, text)}
      />
    </CardSlice>
  );
}

// Every check regroups the list into new arrays, though only one row's items have changed.
const isSameRow = ({ items: itemsBefore, ...before }, { items, ...after }) =>
  shallowEqual(itemsBefore, items) && shallowEqual(before, after);

export default memo(ListRow, isSameRow);

const useStyles = themedStyles((palette) => ({
  slice: row(0),
  target: {
    ...row(SPACE.snug),
    flex: 1,
    minHeight: 54,
    paddingVertical: SPACE.sm,
    paddingLeft: 14,
  },
  words: { flex: 1 },
  headline: { flexDirection: "row", justifyContent: "space-between", gap: SPACE.snug },
  amount: { maxWidth: "60%", flexShrink: 0, textAlign: "right" },
  struck: { textDecorationLine: "line-through" },
}));
