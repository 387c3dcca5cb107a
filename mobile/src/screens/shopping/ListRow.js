import { keepAmountsWhole } from "@arrowroot/recipe-rules/amountText";
import Check from "lucide-react-native/icons/check";
import { memo } from "react";
import { View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import Touchable from "../../components/controls/Touchable";
import Icon from "../../components/Icon";
import CardSlice from "../../components/layout/CardSlice";
import Text from "../../components/Text";
import { isRowChecked } from "../../domain/shopping/groups";
import { recipesNeeding, rowText } from "../../domain/shopping/rowText";
import { countOf } from "../../domain/wording";
import { selectCatalog } from "../../store/catalog";
import { selectUnits } from "../../store/settings";
import { themedStyles } from "../../theme/appearance";
import { disc, row, SPACE } from "../../theme/metrics";
import RowMenu from "./RowMenu";

const MOST_NAMED_RECIPES = 2;

function ListRow({ items, namesRecipes, isAtHome, isFirst, isLast, onCheck }) {
  const styles = useStyles();
  const units = useSelector(selectUnits);
  const catalog = useSelector(selectCatalog);
  const isChecked = isRowChecked({ items });
  const { amount, name, notes } = rowText({ items }, units);
  const recipes = recipesNeeding({ items }, catalog);
  const recipesText =
    recipes.length > MOST_NAMED_RECIPES ? countOf(recipes.length, "recipe") : recipes.join(" · ");
  const tone = isChecked ? "quiet" : "text";

  return (
    <CardSlice isFirst={isFirst} isLast={isLast} style={styles.slice}>
      <Touchable
        testID="list-row"
        role="checkbox"
        checked={isChecked}
        onPress={() => onCheck(items, !isChecked)}
        style={styles.target}
      >
        <View style={[styles.box, isChecked && styles.boxChecked]}>
          {isChecked && <Icon icon={Check} size={16} tone="onAccentFill" />}
        </View>
        <View style={styles.words}>
          <Text tone={tone} style={isChecked && styles.struck}>
            {amount ? (
              <Text type="bodyBold" tone={tone}>{`${keepAmountsWhole(amount)} `}</Text>
            ) : null}
            {name}
          </Text>
          {notes.length > 0 && (
            <Text type="small" tone={isChecked ? "quiet" : "secondary"}>
              {keepAmountsWhole(notes.join(" · "))}
            </Text>
          )}
          {namesRecipes && recipes.length > 0 && (
            <Text type="small" tone="quiet">
              {recipesText}
            </Text>
          )}
        </View>
      </Touchable>
      <RowMenu items={items} recipes={recipes} isAtHome={isAtHome} />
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
  box: { ...disc(26), borderWidth: 2, borderColor: palette.outline },
  boxChecked: { borderColor: palette.accentFill, backgroundColor: palette.accentFill },
  words: { flex: 1 },
  struck: { textDecorationLine: "line-through" },
}));
