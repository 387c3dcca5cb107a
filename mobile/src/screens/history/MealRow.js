import { countOf } from "@arrowroot/recipe-rules/wording";
import EllipsisVertical from "@lucide/icons/icons/ellipsis-vertical";
import { useSelector } from "react-redux";
import RoundButton from "../../components/controls/RoundButton";
import SwipeRow from "../../components/controls/SwipeRow";
import View from "../../components/primitives/View";
import { weekdayAndDateText } from "../../domain/calendar";
import { titleOf } from "../../domain/records/recipeSnapshot";
import { selectCatalog } from "../../store/catalog/catalog";
import { themedStyles } from "../../theme/appearance";
import WarnedRecipeLine from "../shared/household/WarnedRecipeLine";
import MealComment from "./MealComment";

export default function MealRow({ entry, actions }) {
  const styles = useStyles();
  const { title } = titleOf(entry, useSelector(selectCatalog));
  const date = weekdayAndDateText(entry.cookedOn);

  return (
    <SwipeRow itemId={entry.id} actions={[actions.removalOf(entry)]}>
      <View testID="history-entry" style={styles.row}>
        <WarnedRecipeLine
          record={entry}
          detail={[date, countOf(entry.servings, "serving"), entry.fatName]
            .filter(Boolean)
            .join(" · ")}
          onPress={() => actions.open(entry)}
        >
          <RoundButton
            label={`Actions for ${title}, ${date}`}
            icon={EllipsisVertical}
            look="bare"
            onPress={() => actions.openMenu(entry, { title, subtitle: date })}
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
