import { keepAmountsWhole } from "@arrowroot/recipe-rules/amountText";
import { groupBy } from "@arrowroot/recipe-rules/collections";
import { Fragment } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "../../theme/metrics";
import { TYPE } from "../../theme/typography";
import Touchable from "../controls/Touchable";
import Card from "../layout/Card";
import { useBreakpoints } from "../layout/useBreakpoints";
import View from "../primitives/View";
import Text from "../Text";
import WarningLine from "./WarningLine";

const LEAST_AMOUNT_LETTERS = 8;
const LETTER_WIDTH_EM = 0.52;
const LEAST_FOOD_PERCENT = 50;

/** `lines` as markedLines gives them. `renderControl(line)` may put a control under a line's name. */
export default function IngredientList({ label, lines, renderControl }) {
  const { textScale } = useBreakpoints();
  const letters = Math.max(LEAST_AMOUNT_LETTERS, ...lines.map(({ amount }) => amount.length));
  const amountWidth = letters * LETTER_WIDTH_EM * TYPE.bodyBold.fontSize * textScale;
  const foodWidth = `${Math.min(100, LEAST_FOOD_PERCENT * textScale)}%`;
  return (
    <View style={styles.groups}>
      {[...groupBy(lines, ({ group }) => group)].map(([group, members]) => (
        <Fragment key={members[0].id}>
          {group && (
            <Text type="eyebrow" tone="secondary" heading={3} style={styles.heading}>
              {group}
            </Text>
          )}
          <Card role="list" aria-label={group ? `${label}: ${group}` : label}>
            {members.map((line) => (
              <IngredientRow
                key={line.id}
                line={line}
                amountWidth={amountWidth}
                foodWidth={foodWidth}
                control={renderControl?.(line)}
              />
            ))}
          </Card>
        </Fragment>
      ))}
    </View>
  );
}

/** A food that one of our recipes makes is a link, by the line's `openRecipe`. */
function Name({ line: { name, note, openRecipe } }) {
  const words = (
    <Text type={openRecipe ? "bodyBold" : "body"} tone={openRecipe ? "accent" : "text"}>
      {name}
      {note && <Text type="detail" tone="quiet">{`, ${keepAmountsWhole(note)}`}</Text>}
    </Text>
  );
  if (!openRecipe) return words;
  const label = `${[name, note].filter(Boolean).join(", ")}: open its recipe`;
  return (
    <Touchable label={label} onPress={openRecipe} style={styles.link}>
      {words}
    </Touchable>
  );
}

function IngredientRow({ line, amountWidth, foodWidth, control }) {
  const aside = (text, tone, style) =>
    text && (
      <Text type="small" tone={tone} style={style}>
        {keepAmountsWhole(text)}
      </Text>
    );
  return (
    // A phone's screen reader cannot reach a control inside a row that it reads as one.
    <View role="listitem" accessible={!control && !line.openRecipe} style={styles.row}>
      <View style={{ minWidth: amountWidth }}>
        {line.amount ? <Text type="bodyBold">{`${line.amount} `}</Text> : null}
        {aside(line.measure && `${line.measure} `, "quiet", { maxWidth: amountWidth })}
      </View>
      <View style={{ flexGrow: 1, flexBasis: foodWidth }}>
        <Name line={line} />
        {line.warning && <WarningLine message={line.warning} />}
        {aside(line.buyingNote, "secondary")}
        {aside(line.swapText, "secondary")}
        {line.swapWarning && <WarningLine message={line.swapWarning} />}
        {control}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACE.sm },
  heading: { marginTop: SPACE.sm },
  // An amount never shrinks or wraps. Beside a very wide one, the food moves to the next line.
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACE.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  link: { marginVertical: -11, paddingVertical: 11, zIndex: 1 },
});
